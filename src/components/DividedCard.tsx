import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';

/** A card with a line between its children. Each child supplies its own padding. */
export function DividedCard({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={tw`overflow-hidden rounded-card bg-surface`}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={tw`mx-4 h-px bg-border`} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
