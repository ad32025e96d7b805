import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';

interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  isOptional = false,
  hint,
  errorMessage,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  useAnnouncement(errorMessage);
  const message = errorMessage ?? hint;
  return (
    <View style={tw`gap-1.5`}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="label" weight="regular" color="textMuted">
            {` ${t('common.optional')}`}
          </Text>
        )}
      </Text>
      {children}
      {message !== undefined && (
        <Text
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'error' : 'textMuted'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}
