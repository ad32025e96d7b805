import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { PlatformPickerProps } from './platformPickerProps';

// TalkBack skips a view whose opacity is 0.
const TRANSPARENT_STYLE = { opacity: 0.01, color: 'transparent' };

/** Android's closed picker cannot take the app's style, so it lies transparent over the field. */
export function DialogPicker({
  title,
  accessibilityLabel,
  optionLabels,
  selectedIndex,
  onSelect,
  children,
}: PlatformPickerProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        mode="dialog"
        prompt={title}
        accessibilityLabel={accessibilityLabel}
        selectedValue={selectedIndex}
        onValueChange={(_value, index) => onSelect(index)}
        onFocus={() => Keyboard.dismiss()}
        style={[tw`absolute h-full w-full bg-surface`, TRANSPARENT_STYLE]}
      >
        {optionLabels.map((label, index) => (
          <Picker.Item
            key={label}
            label={label}
            value={index}
            color={colors.text}
            style={tw`bg-surface`}
          />
        ))}
      </Picker>
    </View>
  );
}
