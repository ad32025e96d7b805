import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Explanation } from '../../components/Explanation';
import type { SummaryNotice } from '../../domain/summary/summaryTypes';
import { useTheme } from '../../hooks/useTheme';
import { usePaymentReminder } from './usePaymentReminder';

interface PaymentDueCardProps {
  notice: SummaryNotice;
  dueDate: string;
}

export function PaymentDueCard({ notice, dueDate }: PaymentDueCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { hasReminder, addReminder } = usePaymentReminder(dueDate);
  return (
    <View style={tw`rounded-card bg-surface`}>
      <Explanation icon={CalendarClock} title={notice.title} message={notice.message} />
      <Button
        label={t(hasReminder ? 'results.payment.reminderSet' : 'results.payment.remindMe')}
        icon={hasReminder ? Check : Bell}
        variant="secondary"
        isDisabled={hasReminder}
        onPress={addReminder}
        style={tw`mx-4 mb-4`}
      />
    </View>
  );
}
