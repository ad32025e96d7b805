import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { FONT_FAMILIES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { PlatformPickerProps } from './platformPickerProps';

/** The iOS wheel reports every row that it stops on, so the choice is confirmed with Done. */
export function WheelPicker({
  title,
  accessibilityLabel,
  optionLabels,
  selectedIndex,
  onSelect,
  children,
}: PlatformPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Null while the sheet is closed.
  const [wheelIndex, setWheelIndex] = useState<number | null>(null);

  function openSheet(): void {
    Keyboard.dismiss();
    setWheelIndex(selectedIndex);
  }

  function confirmIndex(index: number): void {
    setWheelIndex(null);
    onSelect(index);
  }

  return (
    <>
      <Touchable aria-label={accessibilityLabel} onPress={openSheet}>
        {children}
      </Touchable>
      {wheelIndex !== null && (
        <Sheet title={title} onClose={() => setWheelIndex(null)}>
          <Picker
            accessibilityLabel={title}
            selectedValue={wheelIndex}
            onValueChange={(_value, index) => setWheelIndex(index)}
            itemStyle={{ color: colors.text, fontFamily: FONT_FAMILIES.regular }}
          >
            {optionLabels.map((label, index) => (
              <Picker.Item key={label} label={label} value={index} color={colors.text} />
            ))}
          </Picker>
          <Button label={t('common.done')} onPress={() => confirmIndex(wheelIndex)} />
        </Sheet>
      )}
    </>
  );
}
