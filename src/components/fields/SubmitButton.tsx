import { useDeferredValue, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import { listFieldErrors } from '../../domain/fieldErrors';
import { useFormSelector } from '../../hooks/useFormSelector';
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
  const { isSubmitting } = useFormState({ control: form.control });
  // Deferred, so that a submission that ends at once renders no spinner.
  const isBusy = useDeferredValue(isSubmitting);
  const isValid = useFormSelector(form, () => listFieldErrors(form.getErrors()).length === 0);

  function submitForm(): void {
    if (isSubmitting) return;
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
      <Button label={label} isDisabled={!isValid} isBusy={isValid && isBusy} onPress={submitForm} />
    </Pressable>
  );
}
