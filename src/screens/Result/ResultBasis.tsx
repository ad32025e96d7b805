import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Section } from '../../components/Section';
import type { ResultSummary } from '../../domain/resultSummary';
import { CitationList } from './CitationList';
import { LabelledValue } from './LabelledValue';

/** The inputs, the law and the coverage on which a result rests. */
export function ResultBasis({ summary }: { summary: ResultSummary }): ReactElement {
  const { t } = useTranslation();
  const { inputs, citations, coverage } = summary;
  return (
    <>
      <Section title={t('results.inputsTitle')}>
        <Card>
          {inputs.map(({ label, value }) => (
            <View key={label} accessible>
              <LabelledValue label={label} value={value} emphasis="muted" />
            </View>
          ))}
        </Card>
      </Section>
      {citations.length > 0 && <CitationList citations={citations} />}
      <Footnote icon={Users} title={t('coverage.title')} message={coverage} />
    </>
  );
}
