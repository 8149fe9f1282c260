import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. FlashList 2.0 throws when a
 * layout event arrives for an index that has been removed since, so such an event is dropped.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const currentIndexRef = useRef<number>(undefined);
  useLayoutEffect(() => {
    currentIndexRef.current = index;
    return () => {
      currentIndexRef.current = undefined;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (currentIndexRef.current === index) {
      onLayout?.(event);
    }
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}
