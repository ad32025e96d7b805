import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { IllustrationBadge } from '../../components/IllustrationBadge';
import { useDirection } from '../../hooks/useDirection';
import { useTheme } from '../../hooks/useTheme';

/** A result card with a bookmark. */
export function SavedIllustration(): ReactElement {
  const { colors } = useTheme();
  const scaleX = useDirection() === 'rtl' ? -1 : 1;
  return (
    <View>
      <View style={{ transform: [{ scaleX }] }}>
        <Svg width={220} height={150}>
          <Defs>
            <LinearGradient id="savedCard" x1={0} y1={0} x2={1} y2={1}>
              <Stop offset={0} stopColor={colors.summaryStart} />
              <Stop offset={1} stopColor={colors.summaryEnd} />
            </LinearGradient>
          </Defs>
          <G transform="rotate(-9 96 68)">
            <Rect x={10} y={15} width={172} height={106} rx={18} fill={colors.primaryContainer} />
          </G>
          <G transform="rotate(4 116 85)">
            <Rect x={28} y={30} width={176} height={110} rx={18} fill="url(#savedCard)" />
            <G fill={colors.onSummary}>
              <Rect x={46} y={52} width={58} height={7} rx={3.5} opacity={0.3} />
              <Rect x={46} y={74} width={22} height={12} rx={6} opacity={0.45} />
              <Rect x={74} y={70} width={84} height={18} rx={9} />
              <Rect x={140} y={112} width={46} height={8} rx={4} opacity={0.3} />
            </G>
            <Rect x={46} y={112} width={90} height={8} rx={4} fill={colors.summaryAccent} />
          </G>
        </Svg>
      </View>
      <IllustrationBadge icon={Bookmark} />
    </View>
  );
}
