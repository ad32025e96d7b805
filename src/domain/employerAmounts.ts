import type { Calculation, EmployerAmounts, Estimate, LineItem } from './calculation';

type Settlement = Extract<Estimate, { type: 'settlement' }>;
type LineIdPair = [previousId: string, id: string];

/** The lines that either side can pay, and the id of each in the direction opposite the estimate. */
export const OPPOSITE_LINE_IDS = {
  noticePay: 'oppositeNoticePay',
  total: 'oppositeTotal',
} as const;

export type ReversibleLineId = keyof typeof OPPOSITE_LINE_IDS;

export function isOwedByEmployee(
  id: ReversibleLineId,
  { inputs, result }: Pick<Settlement, 'inputs' | 'result'>,
): boolean {
  return id === 'noticePay' ? inputs.noticePayer === 'employee' : result.total < 0;
}

/** The index in `items` of `previousItems[previousIndex]`. Null when it is gone or ambiguous. */
function findItemIndex(
  previousItems: LineItem[],
  previousIndex: number,
  items: LineItem[],
): number | null {
  const isRestUnchanged =
    items.length === previousItems.length &&
    items.every(
      ({ name, amount }, index) =>
        name === previousItems[index]?.name &&
        (index === previousIndex || amount === previousItems[index]?.amount),
    );
  if (isRestUnchanged) return previousIndex;

  const previousItem = previousItems[previousIndex];
  const hasSameName = ({ name }: LineItem): boolean => name === previousItem?.name;
  const isEqual = (item: LineItem): boolean =>
    hasSameName(item) && item.amount === previousItem?.amount;
  const isMatch = [isEqual, hasSameName].find((predicate) =>
    [previousItems, items].every((list) => list.filter(predicate).length === 1),
  );
  return isMatch ? items.findIndex(isMatch) : null;
}

function pairItemIds(
  kind: 'addition' | 'deduction',
  previous: Settlement,
  next: Settlement,
): LineIdPair[] {
  const previousItems = previous.inputs[`${kind}s`];
  return previousItems.flatMap((_, previousIndex): LineIdPair[] => {
    const index = findItemIndex(previousItems, previousIndex, next.inputs[`${kind}s`]);
    return index === null ? [] : [[`${kind}:${previousIndex}`, `${kind}:${index}`]];
  });
}

/** When the estimate changes direction the two ids swap, so that each amount keeps its payer. */
function pairReversibleIds(
  id: ReversibleLineId,
  previous: Settlement,
  next: Settlement,
): LineIdPair[] {
  const oppositeId = OPPOSITE_LINE_IDS[id];
  const isReversed = isOwedByEmployee(id, previous) !== isOwedByEmployee(id, next);
  return [
    [id, isReversed ? oppositeId : id],
    [oppositeId, isReversed ? id : oppositeId],
  ];
}

function pairLineIds(previous: Estimate, next: Estimate): LineIdPair[] {
  if (previous.type !== 'settlement' || next.type !== 'settlement') {
    return [['gratuity', 'gratuity']];
  }
  return [
    ...['gratuity', 'leaveEncashment', 'unpaidSalary'].map((id): LineIdPair => [id, id]),
    ...pairReversibleIds('noticePay', previous, next),
    ...pairItemIds('addition', previous, next),
    ...pairItemIds('deduction', previous, next),
    ...pairReversibleIds('total', previous, next),
  ];
}

/** The employer's amounts of `previous`, keyed by the lines of `next`. Undefined if none apply. */
export function carryEmployerAmounts(
  previous: Calculation,
  next: Estimate,
): EmployerAmounts | undefined {
  const entries = pairLineIds(previous, next).flatMap(([previousId, id]) => {
    const amount = previous.employerAmounts?.[previousId];
    return amount === undefined ? [] : [[id, amount] as const];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
