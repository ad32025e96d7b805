import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface DatePickerDialogProps {
  title: string;
  initialDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export function DatePickerDialog({
  title,
  initialDate,
  onSelect,
  onDismiss,
}: DatePickerDialogProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const language = useLanguage();
  const { datePicker } = useServices();
  const [date, setDate] = useState(initialDate);
  const pickerProps = { date, language, accentColor: colors.primary, onDismiss };

  if (datePicker.presentation === 'dialog') {
    return <datePicker.View {...pickerProps} onSelect={onSelect} />;
  }
  // An inline picker also reports a change of month or year, so the choice needs confirming.
  return (
    <Sheet title={title} onClose={onDismiss}>
      <View style={tw`items-center`}>
        <datePicker.View {...pickerProps} onSelect={setDate} />
      </View>
      <Button label={t('common.done')} onPress={() => onSelect(date)} />
    </Sheet>
  );
}
