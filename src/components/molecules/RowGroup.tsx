import type { ReactElement, ReactNode } from 'react';

import { Children, createContext, isValidElement } from 'react';
import { View } from 'react-native';

export const RowPositionContext = createContext({ isFirst: true, isLast: true });

/** Joins its direct children, which are rows, into one card. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowPositionContext
          key={row.key}
          value={{ isFirst: index === 0, isLast: index === rows.length - 1 }}
        >
          {row}
        </RowPositionContext>
      ))}
    </View>
  );
}
