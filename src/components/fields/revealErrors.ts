import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

/**
 * Attempts a submission that does nothing. It raises `submitCount`, which makes every field show
 * its error, and react-hook-form then calls `focus` on the first invalid field.
 */
export function revealErrors<Values extends FieldValues>({
  handleSubmit,
}: Pick<UseFormReturn<Values>, 'handleSubmit'>): void {
  // A field hides the error of incomplete text until it loses focus.
  Keyboard.dismiss();
  void handleSubmit(() => undefined)();
}
