import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { MARK } from '../constants/mark';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.viewBoxSize} ${MARK.viewBoxSize}`}>
        <Rect
          width={MARK.viewBoxSize}
          height={MARK.viewBoxSize}
          rx={MARK.cornerRadius}
          fill={MARK.backgroundColor}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={MARK.ringPath} stroke={MARK.ringColor} strokeWidth={MARK.ringStrokeWidth} />
          <Path d={MARK.checkPath} stroke={MARK.checkColor} strokeWidth={MARK.checkStrokeWidth} />
        </G>
      </Svg>
    </View>
  );
}
