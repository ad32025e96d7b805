import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { getDayDifference } from '../../domain/calendarDate';
import { isDocumentType, type ReminderType } from '../../domain/reminder';
import { describeDaysLeft } from '../../domain/reminderText';
import { useIsPremium, useToday } from '../../hooks/storeSelectors';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';
import type { ReminderFormValues } from './reminderFormSchema';
import { RenewalCard } from './RenewalCard';

interface DueDateFieldsProps {
  form: UseFormReturn<ReminderFormValues>;
  type: ReminderType;
  /** The date that a renewal extends. Null for a new reminder. */
  storedDueDate: string | null;
}

/** The date field and the two other ways to fill it: a renewal period and the Scanner. */
export function DueDateFields({ form, type, storedDueDate }: DueDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const isStacked = useIsStacked();
  const [isRenewing, setIsRenewing] = useState(false);
  const canScan = useIsPremium() && isDocumentType(type);
  const canRenew = storedDueDate !== null && !isRenewing;

  function openScanner(): void {
    Keyboard.dismiss();
    navigation.navigate('Scanner');
  }

  return (
    <>
      <DateField
        form={form}
        name="dueDate"
        label={t(isDocumentType(type) ? 'reminders.editor.expiryDate' : 'reminders.editor.dueDate')}
        describeDate={(date) => describeDaysLeft(type, getDayDifference(today, date), t)}
        isLast
      />
      {isRenewing && storedDueDate !== null && <RenewalCard form={form} baseDate={storedDueDate} />}
      {(canRenew || canScan) && (
        <View style={tw.style('gap-3', !isStacked && 'flex-row')}>
          {canRenew && (
            <Button
              variant="secondary"
              icon={RefreshCw}
              label={t('reminders.renewal.action')}
              onPress={() => setIsRenewing(true)}
              style={!isStacked && tw`flex-1`}
            />
          )}
          {canScan && (
            <Button
              variant="secondary"
              icon={ScanLine}
              label={t('reminders.scanId')}
              onPress={openScanner}
              style={!isStacked && !canRenew && tw`flex-1`}
            />
          )}
        </View>
      )}
    </>
  );
}
