import { useWindowDimensions } from 'react-native';

/** Returns how many card columns fit the window, or `maximumWidth` if that is less. At least 2. */
export function useColumnCount(minimumColumnWidth: number, maximumWidth = Infinity): number {
  const { width } = useWindowDimensions();
  return Math.max(2, Math.floor(Math.min(width, maximumWidth) / minimumColumnWidth));
}
