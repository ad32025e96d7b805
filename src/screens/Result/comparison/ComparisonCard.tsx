import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DividedCard } from '../../../components/DividedCard';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import type { EmployerComparison } from '../../../domain/summary/employerComparison';
import { useTheme } from '../../../hooks/useTheme';
import { LabelledValue } from '../LabelledValue';

interface ComparisonCardProps extends Pick<EmployerComparison, 'rows' | 'findings'> {
  onEdit: () => void;
}

export function ComparisonCard({ rows, findings, onEdit }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <DividedCard>
      {rows.map(({ id, label, estimate, employer, difference, tone }) => (
        <View key={id} style={tw`gap-3 px-4 py-3`}>
          <View accessible style={tw`gap-1`}>
            <Text weight="medium">{label}</Text>
            <LabelledValue
              label={t('results.comparison.estimate')}
              value={estimate}
              emphasis="muted"
            />
            <LabelledValue
              label={t('results.comparison.employer')}
              value={employer}
              emphasis="muted"
            />
            <View style={tw`mt-1 items-start`}>
              <Badge label={difference} tone={tone} />
            </View>
          </View>
          {id === 'gratuity' &&
            findings.map((finding) => <Notice key={finding.title} {...finding} />)}
        </View>
      ))}
      <Button label={t('results.comparison.edit')} icon={Pencil} variant="plain" onPress={onEdit} />
    </DividedCard>
  );
}
