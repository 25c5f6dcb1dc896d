import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 500;
const MAX_DISTANCE = 20;

// Shared by all controls, because the two taps can hit different ones.
let previousTap = { pageX: 0, pageY: 0, time: -Infinity };

/** Records a tap, and returns whether it is the second of a double tap. */
export function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  const time = performance.now();
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  const isSecondTap = time - previousTap.time < MAX_INTERVAL_MS && distance < MAX_DISTANCE;
  previousTap = { pageX, pageY, time };
  return isSecondTap;
}
