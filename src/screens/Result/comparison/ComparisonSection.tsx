import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../../components/ListItem';
import { Section } from '../../../components/Section';
import type { EmployerAmounts } from '../../../domain/calculation';
import type { EmployerComparison } from '../../../domain/summary/employerComparison';
import { ComparisonCard } from './ComparisonCard';
import { EmployerAmountsSheet } from './EmployerAmountsSheet';

interface ComparisonSectionProps {
  comparison: EmployerComparison;
  employerAmounts?: EmployerAmounts;
  /** Resolves to whether the amounts took effect. */
  onApply: (employerAmounts: EmployerAmounts) => Promise<boolean>;
}

export function ComparisonSection({
  comparison: { lines, rows, findings },
  employerAmounts = {},
  onApply,
}: ComparisonSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {rows.length === 0 ? (
        <ListItem
          icon={ArrowLeftRight}
          title={t('results.comparison.open')}
          subtitle={t('results.comparison.openSubtitle')}
          onPress={() => setIsEditing(true)}
        />
      ) : (
        <Section title={t('results.comparison.title')}>
          <ComparisonCard rows={rows} findings={findings} onEdit={() => setIsEditing(true)} />
        </Section>
      )}
      {isEditing && (
        <EmployerAmountsSheet
          lines={lines}
          employerAmounts={employerAmounts}
          onApply={onApply}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
