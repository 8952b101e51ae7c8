import { View } from 'react-native';

/** Sets the layout direction of its subtree. Pictures use 'ltr', so they are never mirrored. */
export default function DirectionView({ direction, style, ...viewProps }) {
  return <View dir={direction} style={[{ direction }, style]} {...viewProps} />;
}
