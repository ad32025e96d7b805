import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { DividedCard } from '../../../components/DividedCard';
import { Text } from '../../../components/Text';
import type { ComparisonRow } from '../../../domain/summary/employerComparison';
import { useTheme } from '../../../hooks/useTheme';
import { LabelledValue } from '../LabelledValue';

interface ComparisonCardProps {
  rows: ComparisonRow[];
  onEdit: () => void;
}

export function ComparisonCard({ rows, onEdit }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <DividedCard>
      {rows.map(({ id, label, estimate, employer, difference, tone }) => (
        <View key={id} accessible style={tw`gap-1 px-4 py-3`}>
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
      ))}
      <Button label={t('results.comparison.edit')} icon={Pencil} variant="plain" onPress={onEdit} />
    </DividedCard>
  );
}
