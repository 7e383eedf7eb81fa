import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 390;

/** Tells whether a line holds less text than usual, because of the screen or of the text size. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
