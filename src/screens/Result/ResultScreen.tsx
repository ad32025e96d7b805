import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { ListItem } from '../../components/ListItem';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { CALCULATION_APPEARANCES } from '../../constants/calculationAppearances';
import { buildResultSummary } from '../../domain/resultSummary';
import { useLanguage } from '../../hooks/useLanguage';
import type { RootScreenProps } from '../../navigation/routes';
import { BreakdownCard } from './BreakdownCard';
import { ComparisonSection } from './comparison/ComparisonSection';
import { DeleteButton } from './DeleteButton';
import { FigureCard } from './FigureCard';
import { GratuityProjectionCard } from './GratuityProjectionCard';
import { PaymentDueCard } from './PaymentDueCard';
import { ResultBasis } from './ResultBasis';
import { ResultFooter } from './ResultFooter';
import { SavedHeading } from './SavedHeading';
import { useResultCalculation } from './useResultCalculation';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isReadOnly } = route.params;
  const { calculation, isSaved, updateEmployerAmounts } = useResultCalculation(
    route.params.calculation,
  );
  const summary = useMemo(
    () => buildResultSummary(calculation, t, language),
    [calculation, t, language],
  );
  const { type, inputs, result, label } = calculation;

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
      <BreakdownCard rows={summary.rows} />
      <Footnote message={summary.disclaimer} />
      {type === 'gratuity' && <GratuityProjectionCard inputs={inputs} />}
      {type === 'settlement' && summary.paymentNotice && (
        <PaymentDueCard notice={summary.paymentNotice} dueDate={result.paymentDueDate} />
      )}
      {summary.comparison && (
        <ComparisonSection
          comparison={summary.comparison}
          employerAmounts={calculation.employerAmounts}
          onApply={updateEmployerAmounts}
        />
      )}
      {type === 'gratuity' && (
        <ListItem
          {...CALCULATION_APPEARANCES.settlement}
          title={t('results.settlementLinkTitle')}
          subtitle={t('results.settlementLinkSubtitle')}
          onPress={() =>
            navigation.navigate('SettlementForm', {
              inputs,
              label,
              comparedCalculation: calculation,
            })
          }
        />
      )}
      {summary.gratuityRows && (
        <Section title={t('results.settlement.gratuityTitle')}>
          <BreakdownCard rows={summary.gratuityRows} />
        </Section>
      )}
      <ResultBasis summary={summary} />
    </Screen>
  );
}
