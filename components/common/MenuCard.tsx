import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A raised card of MenuRows or SwitchRows, with a divider between them. */
export function MenuCard({ children }: { children: ReactNode }): ReactElement {
  const visibleRows = Children.toArray(children);
  return (
    <Card variant="raised">
      <View className="-my-3">
        {Children.map(visibleRows, (row, index) => (
          <View className={index > 0 ? 'border-t border-border' : undefined}>{row}</View>
        ))}
      </View>
    </Card>
  );
}
