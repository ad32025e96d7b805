import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SCREEN_PADDING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Dims the camera around the frame, enough for white text to stay readable over a white scene. */
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.72)';

// An ID-1 card is 85.6 × 54 mm. The paths are in tenths of a millimetre.
const CARD_WIDTH = 856;
const CARD_HEIGHT = 540;
const SCRIM_PATH =
  'M-9-9H865V549H-9Z M56 6H800A50 50 0 0 1 850 56V484A50 50 0 0 1 800 534H56A50 50 0 0 1 6 484V56A50 50 0 0 1 56 6Z';
const CORNERS_PATH =
  'M6 120V56A50 50 0 0 1 56 6H120 M736 6H800A50 50 0 0 1 850 56V120 M850 420V484A50 50 0 0 1 800 534H736 M120 534H56A50 50 0 0 1 6 484V420';
const MAX_FRAME_WIDTH = 420;

/** A full-width band of scrim with a card-shaped opening. */
export function CardFrame(): ReactElement {
  const { tw, colors } = useTheme();
  const width = Math.min(useWindowDimensions().width - 2 * SCREEN_PADDING, MAX_FRAME_WIDTH);
  const height = Math.round((width * CARD_HEIGHT) / CARD_WIDTH);
  const sideStyle = [tw`flex-1`, { backgroundColor: SCRIM_COLOR }];
  return (
    <View aria-hidden style={tw`flex-row`}>
      <View style={sideStyle} />
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={SCRIM_PATH} fill={SCRIM_COLOR} fillRule="evenodd" />
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.summaryAccent}
          strokeWidth={10}
          strokeLinecap="round"
        />
      </Svg>
      <View style={sideStyle} />
    </View>
  );
}
