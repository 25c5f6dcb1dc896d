import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../theme/ThemeProvider';
import { OVERLAY_SHADOW, radius, spacing } from '../tokens/layout';

const DRAG_ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 96;
/** Points per second. */
const DISMISS_VELOCITY = 800;

interface SheetProps {
  children: ReactNode;
  onDismiss: () => void;
}

/**
 * A bottom sheet that a downward swipe or a tap outside dismisses. Screen readers skip both, so
 * `children` must include a close button. Reanimated skips its animations under reduced motion.
 */
export function Sheet({ children, onDismiss }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const scrollOffset = useSharedValue(0);
  const isScrollGesture = useSharedValue(false);

  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const scrollGesture = Gesture.Native();
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .simultaneousWithExternalGesture(scrollGesture)
    .onBegin(() => isScrollGesture.set(scrollOffset.get() > 0))
    .onUpdate(({ translationY }) => {
      if (!isScrollGesture.get()) dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isSwipe = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isCompleted && isSwipe && !isScrollGesture.get()) scheduleOnRN(onDismiss);
      else dragOffset.set(withTiming(0));
    });

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View entering={SlideInDown} style={styles.container}>
        <GestureDetector gesture={dragGesture}>
          <Animated.View style={[styles.sheet, dragStyle]}>
            <View style={styles.handle} />
            <GestureDetector gesture={scrollGesture}>
              <Animated.ScrollView
                bounces={false}
                onScroll={handleScroll}
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: insets.bottom + spacing.lg },
                ]}
              >
                {children}
              </Animated.ScrollView>
            </GestureDetector>
          </Animated.View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  container: { flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: OVERLAY_SHADOW,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
