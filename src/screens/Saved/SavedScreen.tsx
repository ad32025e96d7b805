import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { DeleteCalculationSheet } from '../../components/DeleteCalculationSheet';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TabHeader } from '../../components/TabHeader';
import { LIST_RENDERING } from '../../constants/listRendering';
import type { Calculation } from '../../domain/calculation';
import { useCalculations, useIsPremium } from '../../hooks/storeSelectors';
import { useTheme } from '../../hooks/useTheme';
import { CalculationRow } from './CalculationRow';
import { FreeCalculationCount } from './FreeCalculationCount';
import { SavedEmptyState } from './SavedEmptyState';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isPremium = useIsPremium();
  // Deferred, so that saving on the Result screen does not wait for this hidden list.
  const calculations = useDeferredValue(useCalculations((state) => state.calculations));
  const unreadableCount = useCalculations((state) => state.unreadableCount);
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const [calculationToDelete, setCalculationToDelete] = useState<Calculation | null>(null);

  const renderRow = useCallback<ListRenderItem<Calculation>>(
    ({ item }) => (
      <CalculationRow
        calculation={item}
        isOpen={item.id === openRowId}
        onOpenRowChange={setOpenRowId}
        onDelete={setCalculationToDelete}
      />
    ),
    [openRowId],
  );

  return (
    <ScreenFrame>
      <TabHeader title={t('tabs.Saved')} />
      <FlatList
        data={calculations}
        renderItem={renderRow}
        {...LIST_RENDERING}
        onScrollBeginDrag={() => setOpenRowId(null)}
        contentContainerStyle={tw`grow px-5 pb-2 pt-1`}
        ListHeaderComponentStyle={tw`pb-3`}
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
        ListFooterComponent={
          !isPremium && calculations.length > 0 ? (
            <FreeCalculationCount usedCount={calculations.length} />
          ) : null
        }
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
