import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonProps['variant'];
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onCancel} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}
