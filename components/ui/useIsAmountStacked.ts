import { useWindowDimensions } from 'react-native';

/** In points at the default font scale: a row's margins, its icon or button, and a short title. */
const MIN_WIDTH_WITHOUT_AMOUNT = 228;
const DIGIT_WIDTH = 9.5;

/** Whether a full-width row must draw `amount` below its title, because both do not fit a line. */
export function useIsAmountStacked(amount: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_WITHOUT_AMOUNT + amount.length * DIGIT_WIDTH;
}
