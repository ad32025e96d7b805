import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { listFieldErrors } from '../../domain/fieldErrors';
import { MISSING_ANSWER_ERROR_TYPE } from '../../domain/fieldSchemas';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../Text';

/** Says why the button is disabled when the cause is a question, which may be out of view. */
export function MissingAnswerMessage(): ReactElement | null {
  const { errors } = useFormState();
  const message = listFieldErrors(errors).find(
    ({ type }) => type === MISSING_ANSWER_ERROR_TYPE,
  )?.message;
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="caption" weight="medium" color="warning" align="center">
      {message}
    </Text>
  );
}
