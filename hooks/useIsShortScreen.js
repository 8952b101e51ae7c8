import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT_POINTS = 830;

/** Whether a small phone or large text leaves no room for a notice below a screen's content. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_HEIGHT_POINTS;
}
