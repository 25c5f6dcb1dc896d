import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

function tapAt(testId: string, pageX: number) {
  fireEvent(screen.getByTestId(testId), 'pressIn', { nativeEvent: { pageX, pageY: 0 } });
  fireEvent.press(screen.getByTestId(testId));
}

test.each([
  { ignoresSecondTap: true, delayMs: 300, distance: 5, pressCount: 0 },
  { ignoresSecondTap: true, delayMs: 600, distance: 5, pressCount: 1 },
  { ignoresSecondTap: true, delayMs: 300, distance: 60, pressCount: 1 },
  { ignoresSecondTap: false, delayMs: 300, distance: 5, pressCount: 1 },
])(
  'a tap after one on another control: %j',
  ({ ignoresSecondTap, delayMs, distance, pressCount }) => {
    const onPress = jest.fn();
    render(
      <>
        <Touchable onPress={jest.fn()} testID="first" />
        <Touchable ignoresSecondTap={ignoresSecondTap} onPress={onPress} testID="second" />
      </>,
    );

    tapAt('first', 100);
    jest.advanceTimersByTime(delayMs);
    tapAt('second', 100 + distance);

    expect(onPress).toHaveBeenCalledTimes(pressCount);
  },
);
