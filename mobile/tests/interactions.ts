import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Alert, Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Meal } from '@/domain/meal';

import androidPickerModule from './androidPickerModule';

/**
 * The longest chain of renders and queries, which is the launch, settles within this many turns.
 */
const SETTLE_TURN_COUNT = 10;

/** Advances the fake clock, and then runs the queries and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let turn = 0; turn < SETTLE_TURN_COUNT; turn += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Presses an element, or the element with a test ID. */
export async function pressElement(target: string | ReactTestInstance) {
  fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : target);
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressRadio(name: string | RegExp) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Types each text into the field with its test ID. */
export async function fillFields(textsByTestId: Record<string, string>) {
  for (const [testId, text] of Object.entries(textsByTestId)) {
    fireEvent.changeText(screen.getByTestId(testId), text);
  }
  await advanceTime();
}

export function fillMealForm(overrides: Record<string, string> = {}) {
  return fillFields({
    'meal-name': 'Lunch',
    'meal-fat': '30',
    'meal-protein': '20',
    'meal-pills': '2',
    ...overrides,
  });
}

export async function openMealAction(action: 'edit' | 'repeat' | 'delete', rowIndex = 0) {
  await pressElement(screen.getAllByTestId('meal-row')[rowIndex]);
  await pressElement(`meal-${action}`);
}

export async function selectOption(label: 'Enzyme' | 'Outcome', value: string) {
  const testId = `meal-${label.toLowerCase()}`;
  const queryPicker = () => screen.queryByTestId(testId, { includeHiddenElements: true });
  if (!queryPicker()) await pressButton(new RegExp(`^${label}: `));
  fireEvent(queryPicker()!, 'valueChange', value);
  await advanceTime();
}

/** Picks through the wheel on iOS, and through the dialog on Android. */
export async function pickDateTime(mode: 'date' | 'time', localTime: string) {
  const timestamp = Date.parse(localTime);
  androidPickerModule.open.mockResolvedValue({
    action: `${mode}SetAction`,
    timestamp,
    utcOffset: 0,
  });
  await pressElement(`meal-${mode}`);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('date-time-wheel'), 'change', { nativeEvent: { timestamp } });
    await advanceTime();
  }
}

/** Pops the screen as Android's Back button and the iOS swipe do. */
export async function navigateBack() {
  act(() => router.back());
  await advanceTime();
}

export function getAlertTitle() {
  return jest.mocked(Alert.alert).mock.lastCall?.[0];
}

export async function pressAlertButton(text: string) {
  const [, , buttons] = jest.mocked(Alert.alert).mock.lastCall!;
  buttons!.find((button) => button.text === text)!.onPress!();
  await advanceTime();
}

/** Lists the meals that the list has loaded, of which it renders only the visible ones. */
export function listLoadedMeals(): Meal[] {
  return screen.UNSAFE_getAllByProps({ testID: 'meal-list' })[0].props.data;
}

export async function scrollToListEnd() {
  let previousCount;
  do {
    previousCount = listLoadedMeals().length;
    fireEvent(screen.getByTestId('meal-list'), 'endReached');
    await advanceTime();
  } while (listLoadedMeals().length > previousCount);
}
