import { useState, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type UseFormReturn,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View, type KeyboardTypeOptions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FONT_FAMILIES, TYPOGRAPHY, type FontWeight } from '../../constants/theme';
import { useDirection } from '../../hooks/useDirection';
import { useFormSelector } from '../../hooks/useFormSelector';
import { useTheme } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

export interface FieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Replaces the label for screen readers, where several fields share one label. */
  accessibilityLabel?: string;
  hint?: string;
  placeholder?: string;
  isOptional?: boolean;
  /** The return key closes the keyboard instead of moving to the next field. */
  isLast?: boolean;
}

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  keyboardType?: KeyboardTypeOptions;
  weight?: FontWeight;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Whether an error in `text` shows while the field still has focus. */
  isComplete?: (text: string) => boolean;
  transformEdit?: (previousText: string, text: string) => string;
  formatOnBlur?: (text: string) => string;
}

const MIN_INPUT_HEIGHT = 50;
/** Room above and below the line, so that Arabic ascenders and descenders are not clipped. */
const LINE_CLEARANCE = 16;

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  accessibilityLabel = label,
  hint,
  placeholder,
  isOptional,
  isLast = false,
  keyboardType = 'default',
  weight = 'regular',
  leading,
  trailing,
  isComplete,
  transformEdit,
  formatOnBlur,
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { tw, colors, colorScheme } = useTheme();
  const direction = useDirection();
  const { fontScale } = useWindowDimensions();
  const [isEditing, setIsEditing] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const { ref, value, onChange, onBlur } = useController({ control: form.control, name }).field;
  const text: string = value;

  const errorMessage = useFormSelector(form, () => {
    const { error, isTouched } = form.getFieldState(name);
    const isErrorVisible = isEditing
      ? (isComplete?.(text) ?? text !== '')
      : isTouched || text !== '';
    return isErrorVisible ? error?.message : undefined;
  });
  const boxState = isFocused ? 'focused' : 'resting';
  const isNumeric = keyboardType !== 'default';
  const returnKey = isLast ? 'done' : 'next';
  const { fontSize, lineHeight, maxScale } = TYPOGRAPHY.input;
  const minHeight = Math.max(
    MIN_INPUT_HEIGHT,
    lineHeight * Math.min(fontScale, maxScale) + LINE_CLEARANCE,
  );

  function changeText(editedText: string): void {
    setIsEditing(true);
    onChange(transformEdit?.(text, editedText) ?? editedText);
  }

  function finishEditing(): void {
    const formattedText = formatOnBlur?.(text) ?? text;
    if (formattedText !== text) onChange(formattedText);
    setIsEditing(false);
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <InputBox state={errorMessage ? 'invalid' : boxState}>
        {leading}
        {/* The padding is here, because a numeric input has its own start and end. */}
        <View
          style={tw.style(
            'min-w-0 flex-1',
            leading ? 'ps-2' : 'ps-3.5',
            trailing ? 'pe-1' : 'pe-3.5',
          )}
        >
          <TextInput
            ref={ref}
            aria-label={accessibilityLabel}
            accessibilityHint={errorMessage ?? hint}
            value={text}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={finishEditing}
            autoComplete="off"
            autoCorrect={false}
            placeholder={placeholder}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            keyboardAppearance={colorScheme}
            keyboardType={keyboardType}
            returnKeyType={returnKey}
            // The iOS number pads have no return key. This label adds a toolbar that stands in for it.
            inputAccessoryViewButtonLabel={t(`common.${returnKey}`)}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={isLast ? undefined : () => KeyboardController.setFocusTo('next')}
            maxFontSizeMultiplier={maxScale}
            style={[
              tw`p-0`,
              {
                color: colors.text,
                fontFamily: FONT_FAMILIES[text === '' ? 'regular' : weight],
                fontSize,
                minHeight,
                // Unlike Text, a TextInput's left and right are physical.
                textAlign: direction === 'rtl' ? 'right' : 'left',
                // Android ignores writingDirection, and would show "12500." as ".12500" in Arabic.
                direction: isNumeric ? 'ltr' : direction,
                writingDirection: isNumeric && text !== '' ? 'ltr' : direction,
              },
            ]}
          />
        </View>
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}
