import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { DeleteCalculationSheet } from '../../components/DeleteCalculationSheet';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TabHeader } from '../../components/TabHeader';
import type { Calculation } from '../../domain/calculation';
import { useCalculations } from '../../hooks/storeSelectors';
import { useTheme } from '../../hooks/useTheme';
import { CalculationItem } from './CalculationItem';
import { SavedEmptyState } from './SavedEmptyState';

/** One screenful on a regular phone. The list renders the rest after it has appeared. */
const INITIAL_ROW_COUNT = 8;

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const calculations = useCalculations((state) => state.calculations);
  const unreadableCount = useCalculations((state) => state.unreadableCount);
  const [calculationToDelete, setCalculationToDelete] = useState<Calculation | null>(null);

  const renderRow = useCallback<ListRenderItem<Calculation>>(
    ({ item }) => (
      <CalculationItem calculation={item} onDelete={() => setCalculationToDelete(item)} />
    ),
    [],
  );

  return (
    <ScreenFrame>
      <TabHeader title={t('tabs.Saved')} />
      <FlatList
        data={calculations}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={tw`grow gap-3 px-5 pb-5 pt-1`}
        ListHeaderComponent={
          unreadableCount > 0 ? (
            <Notice
              tone="warning"
              title={t('saved.unreadableTitle', { count: unreadableCount })}
              message={t('saved.unreadableMessage')}
            />
          ) : null
        }
        ListEmptyComponent={SavedEmptyState}
      />
      {calculationToDelete && (
        <DeleteCalculationSheet
          calculation={calculationToDelete}
          onClose={() => setCalculationToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}
