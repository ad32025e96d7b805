import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { Button } from '../Button';
import { revealErrors } from './revealErrors';

interface SubmitButtonProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  label: string;
  onSubmit: (values: Values) => void | Promise<void>;
}

const STYLES = StyleSheet.create({ touchTarget: { pointerEvents: 'box-only' } });

/** Disabled while `onSubmit` runs, and until the form is valid. A touch then shows the errors. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  onSubmit,
}: SubmitButtonProps<Values>): ReactElement {
  const { isValid, isSubmitting } = useFormState({ control: form.control });

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(onSubmit)();
  }

  // The wrapper takes the touches that the disabled button ignores.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isValid ? undefined : () => revealErrors(form)}
      style={isValid ? undefined : STYLES.touchTarget}
    >
      <Button
        label={label}
        isDisabled={!isValid}
        isBusy={isValid && isSubmitting}
        onPress={submitForm}
      />
    </Pressable>
  );
}
