import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * A layout event can arrive after its row was removed or recycled. FlashList's handler would then
 * throw "index out of bounds", so the event goes to the cell's current handler, if it still has one.
 */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const layoutHandlerRef = useRef(onLayout);

  useLayoutEffect(() => {
    layoutHandlerRef.current = onLayout;
    return () => {
      layoutHandlerRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => layoutHandlerRef.current?.(event)} />;
}

/** A FlashList that is safe to shrink at any time. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <FlashList {...props} CellRendererComponent={ListCell} />;
}
