import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';

import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  ref?: Ref<FlashListRef<Item>>;
}

// Anchoring would leave a new first row, or the first result of a search, above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };

const ItemCountContext = createContext({ current: 0 });

/** FlashList throws when the layout of a row arrives after the list has shrunk below its index. */
function Cell({ index, onLayout, ...viewProps }: { index: number } & ViewProps): ReactElement {
  const itemCount = useContext(ItemCountContext);

  function reportLayout(event: LayoutChangeEvent): void {
    if (index < itemCount.current) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}

/** The base of every long list. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const { length } = props.data;
  const itemCount = useRef(length);

  useLayoutEffect(() => {
    itemCount.current = length;
  }, [length]);

  return (
    <ItemCountContext value={itemCount}>
      <FlashList
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        {...props}
      />
    </ItemCountContext>
  );
}
