import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { DividedCard } from '../../components/DividedCard';
import { ListItem } from '../../components/ListItem';
import { formatNumber } from '../../domain/formatNumber';
import type { RestorePlan } from '../../domain/restorePlan';

interface RestoreChangesProps {
  plan: RestorePlan;
  hasInputsInBackup: boolean;
}

const LISTS = [
  { name: 'calculations', icon: Bookmark, tone: 'primary' },
  { name: 'reminders', icon: Bell, tone: 'warning' },
] as const;

export function RestoreChanges({ plan, hasInputsInBackup }: RestoreChangesProps): ReactElement {
  const { t } = useTranslation();

  function describeCount(name: 'added' | 'existing' | 'excluded', count: number): string | null {
    return count > 0 ? t(`backup.preview.${name}Count`, { number: formatNumber(count) }) : null;
  }

  function renderBadge(addition: string | null): ReactElement {
    return (
      <Badge
        label={addition ?? t('backup.preview.nothingAdded')}
        tone={addition === null ? 'neutral' : 'primary'}
      />
    );
  }

  return (
    <DividedCard>
      {LISTS.map(({ name, icon, tone }) => {
        const { recordsToAdd, existingCount, excludedCount } = plan[name];
        const details = [
          describeCount('existing', existingCount),
          describeCount('excluded', excludedCount),
        ].filter((detail) => detail !== null);
        return (
          <ListItem
            key={name}
            icon={icon}
            tone={tone}
            title={t(`backup.${name}`)}
            subtitle={details.length > 0 ? details.join('\n') : undefined}
            trailing={renderBadge(describeCount('added', recordsToAdd.length))}
          />
        );
      })}
      {hasInputsInBackup && (
        <ListItem
          icon={Wallet}
          tone="salary"
          title={t('backup.rememberedInputs')}
          subtitle={t(`backup.preview.inputs${plan.rememberedInputs ? 'Added' : 'Kept'}Message`)}
          trailing={renderBadge(plan.rememberedInputs && t('backup.preview.inputsAdded'))}
        />
      )}
    </DividedCard>
  );
}
