import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { FieldFrame } from '../../components/fields/FieldFrame';
import { InputBox } from '../../components/fields/InputBox';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { DialogPicker } from './DialogPicker';
import { WheelPicker } from './WheelPicker';

const PlatformPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;

interface PickerFieldProps<Value> {
  label: string;
  icon: LucideIcon;
  hint?: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function PickerField<Value>({
  label,
  icon,
  hint,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: PickerFieldProps<Value>): ReactElement {
  const { tw } = useTheme();
  const selectedText = formatValue(selectedValue);

  function selectIndex(index: number): void {
    const value = values[index];
    if (value !== undefined && value !== selectedValue) onSelect(value);
  }

  return (
    <FieldFrame label={label} hint={hint}>
      <PlatformPicker
        title={label}
        accessibilityLabel={`${label}: ${selectedText}`}
        optionLabels={values.map(formatValue)}
        selectedIndex={values.indexOf(selectedValue)}
        onSelect={selectIndex}
      >
        <InputBox>
          <View style={tw`flex-1 flex-row items-center gap-2.5 px-3.5 py-2`}>
            <Icon icon={icon} color="primary" />
            <Text style={tw`flex-1`}>{selectedText}</Text>
            <Icon icon={ChevronDown} size={20} color="textMuted" />
          </View>
        </InputBox>
      </PlatformPicker>
    </FieldFrame>
  );
}
