import { type ReactNode, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { recordTap } from './doubleTap';
import { MIN_TOUCH_SIZE, opacity } from '../tokens/layout';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** For a control that changes data, and that the first tap can move under the user's finger. */
  ignoresSecondTap?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum touch size, and pressed and disabled states. */
export function Touchable({
  onPress,
  ignoresSecondTap,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const isSecondTap = useRef(false);

  function handlePress(): void {
    if (!(ignoresSecondTap && isSecondTap.current)) onPress();
    // A screen reader presses without a preceding press-in.
    isSecondTap.current = false;
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={(event) => {
        isSecondTap.current = recordTap(event);
      }}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
