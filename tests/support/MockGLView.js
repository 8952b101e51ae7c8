import { useEffect } from 'react';
import { View } from 'react-native';

/** Reports an empty context on mount. Fire 'contextCreate' on it to replace that, as Android does. */
export default function MockGLView({ onContextCreate }) {
  useEffect(() => {
    onContextCreate(MockGLView.createContext());
  }, [onContextCreate]);
  return <View testID="gl-view" />;
}

MockGLView.createContext = () => ({});
