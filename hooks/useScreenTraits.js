import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_POINTS = 740;
const MIN_NOTICE_HEIGHT_POINTS = 830;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** The breakpoints by which screens adapt to a small phone and to the system's text size. */
export function useScreenTraits() {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_REGULAR_HEIGHT_POINTS;
  const hasLargeText = fontScale > MAX_REGULAR_FONT_SCALE;
  return {
    isCompact,
    hasLargeText,
    /** Labels beside their controls leave more height for the picture. */
    hasInlineLabels: isCompact && fontScale <= 1,
    /** Whether a notice fits below a screen's content without scrolling. */
    hasNoticeSpace: height / fontScale >= MIN_NOTICE_HEIGHT_POINTS,
  };
}
