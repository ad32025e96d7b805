import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../hooks/useTheme';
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
  const { tw } = useTheme();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textMuted" style={tw`mb-2`}>
        {message}
      </Text>
      <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onCancel} />
    </Sheet>
  );
}
