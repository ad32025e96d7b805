import { memo, useCallback, type ReactElement } from 'react';

import type { Calculation } from '../../domain/calculation';
import { CalculationItem } from './CalculationItem';
import { SwipeableRow } from './SwipeableRow';

interface CalculationRowProps {
  calculation: Calculation;
  isOpen: boolean;
  /** Receives the id of the one row that shows its Delete button, or null. */
  onOpenRowChange: (id: string | null) => void;
  onDelete: (calculation: Calculation) => void;
}

export const CalculationRow = memo(function CalculationRow({
  calculation,
  isOpen,
  onOpenRowChange,
  onDelete,
}: CalculationRowProps): ReactElement {
  const { id } = calculation;
  const changeOpenState = useCallback(
    (shouldOpen: boolean) => onOpenRowChange(shouldOpen ? id : null),
    [id, onOpenRowChange],
  );

  function requestDeletion(): void {
    onOpenRowChange(null);
    onDelete(calculation);
  }

  return (
    <SwipeableRow
      testId={id}
      isOpen={isOpen}
      onOpenChange={changeOpenState}
      onDelete={requestDeletion}
    >
      <CalculationItem calculation={calculation} isDisabled={isOpen} onDelete={requestDeletion} />
    </SwipeableRow>
  );
});
