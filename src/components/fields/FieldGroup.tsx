import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';

interface FieldGroupProps {
  title?: string;
  description?: string;
  /** Leaves out the line that separates a group from what precedes it. */
  isFirst?: boolean;
  children: ReactNode;
}

export function FieldGroup({
  title,
  description,
  isFirst = false,
  children,
}: FieldGroupProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw.style('gap-4', !isFirst && 'mt-1 border-t border-border pt-4')}>
      {title !== undefined && (
        <View>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description !== undefined && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
      )}
      {children}
    </View>
  );
}
