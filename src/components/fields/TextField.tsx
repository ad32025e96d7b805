import { useState, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type KeyboardTypeOptions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FONT_FAMILIES, TYPOGRAPHY, type FontWeight } from '../../constants/theme';
import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Replaces the label for screen readers, where several fields share one label. */
  accessibilityLabel?: string;
  hint?: string;
  placeholder?: string;
  isOptional?: boolean;
  /** The return key closes the keyboard instead of moving to the next field. */
  isLast?: boolean;
  autoFocus?: boolean;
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

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  accessibilityLabel = label,
  hint,
  placeholder,
  isOptional,
  isLast = false,
  autoFocus,
  keyboardType = 'default',
  weight = 'regular',
  leading,
  trailing,
  isComplete = (text) => text !== '',
  transformEdit = (_previousText, text) => text,
  formatOnBlur = (text) => text,
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { tw, colors, colorScheme } = useTheme();
  const direction = useDirection();
  const [isEditing, setIsEditing] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isTouched },
  } = useController({ control, name });
  const text: string = value;

  const isErrorVisible = isEditing ? isComplete(text) : isTouched || text !== '';
  const errorMessage = isErrorVisible ? error?.message : undefined;
  const boxState = isFocused ? 'focused' : 'resting';
  const isNumeric = keyboardType !== 'default';
  const returnKey = isLast ? 'done' : 'next';

  function changeText(editedText: string): void {
    setIsEditing(true);
    onChange(transformEdit(text, editedText));
  }

  function finishEditing(): void {
    const formattedText = formatOnBlur(text);
    if (formattedText !== text) onChange(formattedText);
    setIsEditing(false);
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <InputBox state={errorMessage ? 'invalid' : boxState}>
        {leading}
        <TextInput
          ref={ref}
          aria-label={accessibilityLabel}
          accessibilityHint={errorMessage ?? hint}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={finishEditing}
          autoFocus={autoFocus}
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
          maxFontSizeMultiplier={TYPOGRAPHY.body.maxScale}
          style={[
            tw.style(
              'min-h-12.5 min-w-0 flex-1 py-2',
              leading ? 'ps-2' : 'ps-3.5',
              trailing ? 'pe-1' : 'pe-3.5',
            ),
            {
              color: colors.text,
              fontFamily: FONT_FAMILIES[text === '' ? 'regular' : weight],
              fontSize: TYPOGRAPHY.body.fontSize,
              // Unlike Text, a TextInput's left and right are physical.
              textAlign: direction === 'rtl' ? 'right' : 'left',
              writingDirection: isNumeric && text !== '' ? 'ltr' : direction,
            },
          ]}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}
