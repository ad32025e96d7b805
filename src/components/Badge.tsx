import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** `summary` is for use inside a SummaryCard. */
  tone?: Tone | 'summary';
}

const SUMMARY_TONE = { foreground: 'onSummary', container: 'white/15' } as const;

export function Badge({ label, tone = 'primary' }: BadgeProps): ReactElement {
  const { tw } = useTheme();
  const { foreground, container } = tone === 'summary' ? SUMMARY_TONE : TONES[tone];
  return (
    <View style={tw.style('max-w-full rounded-field px-2.5 py-1', `bg-${container}`)}>
      <Text variant="caption" weight="medium" color={foreground} align="center">
        {label}
      </Text>
    </View>
  );
}
