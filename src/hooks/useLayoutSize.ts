import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface LayoutSize {
  readonly width: number;
  readonly height: number;
}

/** Returns a view's size and its `onLayout` handler. A hidden view keeps its last visible size. */
export function useLayoutSize(): [LayoutSize | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize>();
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && (layout.width !== size?.width || layout.height !== size.height)) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size, handleLayout];
}
