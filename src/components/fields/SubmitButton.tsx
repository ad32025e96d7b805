import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button } from '../Button';

interface SubmitButtonProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  label: string;
  onSubmit: (values: Values) => void | Promise<void>;
}

/** Disabled until the form is valid, and while `onSubmit` runs. */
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

  // A touch on the disabled button blurs the focused field, which then shows its error.
  return (
    <View onTouchEnd={Keyboard.dismiss}>
      <Button label={label} isDisabled={!isValid} isBusy={isSubmitting} onPress={submitForm} />
    </View>
  );
}
