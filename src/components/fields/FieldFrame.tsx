import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { keepNumbersWithUnits } from '../../domain/keepNumbersWithUnits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';
import { ScrollToFieldContext } from './ScrollToFieldContext';

interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Replaces the hint. */
  errorMessage?: string;
  /** For a control that cannot take focus: pass `field.ref`, and `focus` scrolls to the frame. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  isOptional = false,
  hint,
  errorMessage,
  ref,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const scrollToField = useContext(ScrollToFieldContext);
  const frameRef = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        if (frameRef.current) scrollToField?.(frameRef.current);
      },
    }),
    [scrollToField],
  );
  useAnnouncement(errorMessage);
  const message = errorMessage ?? hint;
  return (
    <View ref={frameRef} collapsable={false} style={tw`gap-1.5`}>
      <Text variant="label">
        {keepNumbersWithUnits(label)}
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
