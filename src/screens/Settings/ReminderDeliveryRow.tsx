import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListItem } from '../../components/ListItem';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useExternalLinks } from '../../hooks/useExternalLinks';

interface ReminderDeliveryRowProps {
  topic: 'hibernation' | 'exactAlarms';
  icon: LucideIcon;
  footnote: string;
}

export function ReminderDeliveryRow({
  topic,
  icon,
  footnote,
}: ReminderDeliveryRowProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useExternalLinks();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`reminders.delivery.${topic}.title`);
  return (
    <>
      <ListItem
        icon={icon}
        title={title}
        subtitle={t(`reminders.delivery.${topic}.subtitle`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={title}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label={t('common.openSettings')} onPress={openSystemSettings} />}
        >
          <Text color="textMuted">{t(`reminders.delivery.${topic}.message`)}</Text>
          <Card>
            <Text weight="medium">{t(`reminders.delivery.${topic}.instruction`)}</Text>
          </Card>
          <Footnote message={footnote} />
        </Sheet>
      )}
    </>
  );
}
