import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDirection } from '../../hooks/useDirection';
import { useIsStacked } from '../../hooks/useIsStacked';
import { useTheme } from '../../hooks/useTheme';

interface SwipeableRowProps {
  /** Identifies the pan gesture to tests. */
  testId: string;
  isOpen: boolean;
  /** Reports true as soon as a swipe starts. Must be memoised. */
  onOpenChange: (isOpen: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

const ACTION_WIDTHS = { regular: 88, stacked: 120 };
const ACTION_GAP = 8;
/** The distance after which a drag counts as a swipe or, if vertical, as scrolling. */
const DRAG_THRESHOLD = 10;
/** A release is judged by where its velocity would carry the row in this time. */
const PROJECTION_SECONDS = 0.05;
const TIMING = { duration: 180 };

/**
 * Reveals a Delete button at the row's end. gesture-handler's Swipeable does not fit: it lays out
 * by I18nManager.isRTL, which is stale after a language switch, and its empty right action layer
 * covers the left actions that Arabic needs.
 */
export function SwipeableRow({
  testId,
  isOpen,
  onOpenChange,
  onDelete,
  children,
}: SwipeableRowProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const actionWidth = ACTION_WIDTHS[useIsStacked() ? 'stacked' : 'regular'];
  // Translations are physical in both directions.
  const openingSign = useDirection() === 'rtl' ? 1 : -1;
  const openWidth = useSharedValue(0);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(() => scheduleOnRN(onOpenChange, true))
        .onChange(({ changeX }) => {
          openWidth.set(clamp(openWidth.get() + changeX * openingSign, 0, actionWidth));
        })
        .onEnd(({ velocityX }) => {
          const projectedWidth = openWidth.get() + velocityX * openingSign * PROJECTION_SECONDS;
          const shouldOpen = projectedWidth > actionWidth / 2;
          openWidth.set(withTiming(shouldOpen ? actionWidth : 0, TIMING));
          scheduleOnRN(onOpenChange, shouldOpen);
        }),
    [actionWidth, onOpenChange, openWidth, openingSign, testId],
  );

  useEffect(() => {
    if (!isOpen) return undefined;
    return () => openWidth.set(withTiming(0, TIMING));
  }, [isOpen, openWidth]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: openWidth.get() * openingSign }],
  }));

  return (
    <View style={tw`mb-3`}>
      {isOpen && (
        <Touchable
          onPress={() => onDelete()}
          style={[
            tw`absolute bottom-0 end-0 top-0 items-center justify-center gap-0.5 rounded-card bg-errorContainer`,
            { width: actionWidth - ACTION_GAP },
          ]}
        >
          <Icon icon={Trash} color="error" />
          <Text variant="caption" weight="medium" color="error">
            {t('common.delete')}
          </Text>
        </Touchable>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        {/* The background keeps the button from showing through a pressed, translucent row. */}
        <Animated.View style={[tw`rounded-card bg-background`, slideStyle]}>
          {children}
          {isOpen && (
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={() => onOpenChange(false)}
              style={tw`absolute inset-0`}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
