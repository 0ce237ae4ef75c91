import { useWindowDimensions } from 'react-native';

/** A 360 dp screen falls below this from a text size of about 125%. */
const MIN_WIDTH_PER_FONT_SCALE = 290;

/** Whether the system's text size leaves no width for two labels, or a label and an image, in a row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_PER_FONT_SCALE;
}
