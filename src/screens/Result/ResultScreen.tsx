import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { IncrementalMount } from '../../components/IncrementalMount';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { buildResultSummary } from '../../domain/resultSummary';
import { useLanguage } from '../../hooks/useLanguage';
import type { RootScreenProps } from '../../navigation/routes';
import { BreakdownCard } from './BreakdownCard';
import { DeleteButton } from './DeleteButton';
import { FigureCard } from './FigureCard';
import { ResultDetails } from './ResultDetails';
import { ResultFooter } from './ResultFooter';
import { SavedHeading } from './SavedHeading';
import { useResultCalculation } from './useResultCalculation';

export function ResultScreen({ route }: RootScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isReadOnly } = route.params;
  const { calculation, isSaved, updateEmployerAmounts } = useResultCalculation(
    route.params.calculation,
  );
  // Deferred, so that Save answers before the cards are rebuilt from the stored record.
  const shownCalculation = useDeferredValue(calculation);
  const summary = useMemo(
    () => buildResultSummary(shownCalculation, t, language),
    [shownCalculation, t, language],
  );

  return (
    <Screen
      header={
        <Header
          title={summary.title}
          trailing={isReadOnly && <DeleteButton calculation={calculation} />}
        />
      }
      footer={<ResultFooter calculation={calculation} isSaved={isSaved} isReadOnly={isReadOnly} />}
    >
      {isReadOnly && <SavedHeading calculation={calculation} />}
      <FigureCard summary={summary} />
      {summary.notices.map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      <IncrementalMount initialCount={0} batchSize={2}>
        <BreakdownCard rows={summary.rows} />
        <Footnote message={summary.disclaimer} />
        <ResultDetails
          calculation={shownCalculation}
          summary={summary}
          onApplyEmployerAmounts={updateEmployerAmounts}
        />
      </IncrementalMount>
    </Screen>
  );
}
