import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { mockBackend } from '@tests/backend';
import { emitNetworkState, resumeApp, setNetworkState } from '@tests/device';
import { advanceTime, fillFields, fillMealForm, pressButton } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

const ESTIMATE = { fatG: 20, proteinG: 15, carbsG: 40, confidence: 'medium' };
const FAILURE_MESSAGE = "Couldn't estimate, enter values manually";

async function requestEstimate(description = 'Pasta with pesto') {
  await renderApp({ url: '/meals/new' });
  await fillMealForm({ 'meal-fat': '7' });
  await pressButton('Estimate with AI');
  await fillFields({ 'estimate-description': description });
  await pressButton('Estimate');
}

describe('the request', () => {
  test('carries the description and nothing that identifies the user', async () => {
    const backend = mockBackend({ body: ESTIMATE });

    await requestEstimate(' Pasta ');

    const [[request]] = backend.mock.calls;
    expect(axios.getUri(request)).toBe('https://api.example.com/v1/estimate');
    expect(request).toMatchObject({ data: '{"description":"Pasta"}', withCredentials: false });
    expect({ ...request.headers }).toEqual({
      Accept: 'application/json, text/plain, */*',
      'Cache-Control': 'no-store',
      'Content-Type': 'application/json',
    });
  });

  test('is not sent for 501 characters', async () => {
    const backend = mockBackend({ body: ESTIMATE });

    await requestEstimate('x'.repeat(501));

    expect(screen.getByText('501 of 500 characters')).toBeVisible();
    expect(backend).not.toHaveBeenCalled();
  });

  test('is not sent again without a press', async () => {
    const backend = mockBackend({ status: 500 });
    await requestEstimate();

    await resumeApp();
    await advanceTime(60_000);

    expect(backend).toHaveBeenCalledTimes(1);
  });

  test('can be repeated after a failure', async () => {
    mockBackend({ status: 500 });
    await requestEstimate();

    mockBackend({ body: ESTIMATE });
    await pressButton('Estimate');

    expect(screen.getByTestId('estimate-fat')).toHaveDisplayValue('20');
  });

  test('is aborted by Discard, so a late response changes nothing', async () => {
    const backend = mockBackend({ body: ESTIMATE, delayMs: 5_000 });
    await requestEstimate();

    await pressButton('Discard');
    await advanceTime(5_000);

    expect(backend.mock.calls[0][0].signal?.aborted).toBe(true);
    expect(screen.getByTestId('meal-fat')).toHaveDisplayValue('7');
  });
});

describe('a failure', () => {
  test.each([
    ['status 500', { status: 500, body: ESTIMATE }],
    ['status 429', { status: 429 }],
    ['malformed JSON', { body: '{"fatG": 2' }],
    ['a number out of range', { body: { ...ESTIMATE, fatG: 500.1 } }],
    ['a null', { body: { ...ESTIMATE, carbsG: null } }],
    ['a string', { body: { ...ESTIMATE, fatG: '20' } }],
  ])('is shown for %s', async (_name, response) => {
    mockBackend(response);

    await requestEstimate();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  test('is shown for a network error', async () => {
    mockBackend({}).mockRejectedValue(new Error('Network Error'));

    await requestEstimate();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });

  test('is shown after 20 s without a response', async () => {
    mockBackend({ body: ESTIMATE, delayMs: 25_000 });
    await requestEstimate();

    await advanceTime(19_000);
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();

    await advanceTime(1_000);
    expect(screen.getByText(FAILURE_MESSAGE)).toBeVisible();
  });
});

describe('a result', () => {
  test('states its confidence in words', async () => {
    mockBackend({ body: ESTIMATE });

    await requestEstimate();

    expect(screen.getByText('Medium confidence')).toBeVisible();
  });

  test('is rounded to one decimal, and needs no confidence', async () => {
    mockBackend({ body: { fatG: 20.46, proteinG: 15, carbsG: 40 } });

    await requestEstimate();

    expect(screen.getByTestId('estimate-fat')).toHaveDisplayValue('20.5');
  });

  test("obeys the meal form's rules when edited", async () => {
    mockBackend({ body: ESTIMATE });
    await requestEstimate();

    await fillFields({ 'estimate-fat': '501' });
    await pressButton('Use these values');

    expect(screen.getByRole('alert')).toHaveTextContent('Fat: Enter a number from 0 to 500');
    expect(screen).toHavePathname('/meals/estimate');
  });

  test('is withdrawn when the description changes', async () => {
    mockBackend({ body: ESTIMATE });
    await requestEstimate();

    await fillFields({ 'estimate-description': 'Steak' });

    expect(screen.queryByRole('button', { name: 'Use these values' })).toBeNull();
  });

  test('leaves the form unchanged on Discard', async () => {
    mockBackend({ body: ESTIMATE });
    await requestEstimate();

    await pressButton('Discard');

    expect(screen.getByTestId('meal-fat')).toHaveDisplayValue('7');
  });
});

describe('the connection gate', () => {
  test('treats an unknown state as online', async () => {
    setNetworkState({});

    await renderApp({ url: '/meals/new' });

    expect(screen.getByTestId('meal-estimate')).toBeEnabled();
  });

  test('closes when the connection drops', async () => {
    await renderApp({ url: '/meals/new' });

    await emitNetworkState({ isConnected: false });

    expect(screen.getByTestId('meal-estimate')).toBeDisabled();
  });

  test('reads the state again on foreground', async () => {
    setNetworkState({ isConnected: false });
    await renderApp({ url: '/meals/new' });

    setNetworkState({ isConnected: true });
    await resumeApp();

    expect(screen.getByTestId('meal-estimate')).toBeEnabled();
  });
});
