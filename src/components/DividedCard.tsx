import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { IncrementalMount } from './IncrementalMount';

/** About one viewport. A settlement's breakdown can have over 100 rows. */
const ROW_BATCH_SIZE = 12;

/** A card with a line between its children. Each child supplies its own padding. */
export function DividedCard({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={tw`overflow-hidden rounded-card bg-surface`}>
      <IncrementalMount initialCount={ROW_BATCH_SIZE} batchSize={ROW_BATCH_SIZE}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={tw`mx-4 h-px bg-border`} />}
            {row}
          </Fragment>
        ))}
      </IncrementalMount>
    </View>
  );
}
