import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { listFieldErrors } from '../../domain/fieldErrors';
import { MISSING_ANSWER_ERROR_TYPE } from '../../domain/fieldSchemas';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormSelector } from '../../hooks/useFormSelector';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { revealErrors } from './revealErrors';

/** Says why the button is disabled when the cause is a question, which may be out of view. */
export function MissingAnswerMessage(): ReactElement | null {
  const { tw } = useTheme();
  const form = useFormContext();
  const message = useFormSelector(
    form,
    () =>
      listFieldErrors(form.getErrors()).find(({ type }) => type === MISSING_ANSWER_ERROR_TYPE)
        ?.message,
  );
  useAnnouncement(message);
  if (message === undefined) return null;
  // The negative margins extend the touch target into the footer's padding and gap.
  return (
    <Touchable onPress={() => revealErrors(form)} style={tw`-mb-2 -mt-3 min-h-12 justify-center`}>
      <Text variant="caption" weight="medium" color="warning" align="center">
        {message}
      </Text>
    </Touchable>
  );
}
