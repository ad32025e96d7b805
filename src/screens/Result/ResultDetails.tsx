import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components/ListItem';
import { Section } from '../../components/Section';
import { CALCULATION_APPEARANCES } from '../../constants/calculationAppearances';
import type { Calculation, EmployerAmounts } from '../../domain/calculation';
import type { ResultSummary } from '../../domain/resultSummary';
import { BreakdownCard } from './BreakdownCard';
import { ComparisonSection } from './comparison/ComparisonSection';
import { GratuityProjectionCard } from './GratuityProjectionCard';
import { PaymentDueCard } from './PaymentDueCard';
import { ResultBasis } from './ResultBasis';

interface ResultDetailsProps {
  calculation: Calculation;
  summary: ResultSummary;
  onApplyEmployerAmounts: (employerAmounts: EmployerAmounts) => Promise<boolean>;
}

/** Everything below a result's disclaimer. */
export function ResultDetails({
  calculation,
  summary,
  onApplyEmployerAmounts,
}: ResultDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, inputs, result, label } = calculation;
  return (
    <>
      {type === 'gratuity' && <GratuityProjectionCard inputs={inputs} />}
      {type === 'settlement' && summary.paymentNotice && (
        <PaymentDueCard notice={summary.paymentNotice} dueDate={result.paymentDueDate} />
      )}
      {summary.comparison && (
        <ComparisonSection
          comparison={summary.comparison}
          employerAmounts={calculation.employerAmounts}
          onApply={onApplyEmployerAmounts}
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
    </>
  );
}
