import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';

import { mockBackend } from '@tests/backend';
import { HOUR_MS, NOW } from '@tests/builders';
import { emitNetworkState } from '@tests/device';
import { advanceTime, navigateBack, pressButton, pressElement } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

const TOPIC = {
  title: 'Pancreatic diseases',
  url: 'https://example.com/pancreas',
  summary: 'An overview.',
};
const SECTION_TITLE = 'More from a health library';

async function renderEducation(response: Parameters<typeof mockBackend>[0] = { body: [TOPIC] }) {
  const backend = mockBackend(response);
  await renderApp({ url: '/education' });
  return backend;
}

test('an article opens with its headings and sources', async () => {
  await renderEducation();

  await pressButton(/^Dosing by ratio/);

  expect(screen.getByRole('heading', { name: 'A worked example' })).toBeVisible();
  expect(screen.getByText('Creon prescribing information')).toBeVisible();
});

test('the topics request carries only the condition code', async () => {
  const backend = await renderEducation();

  expect(axios.getUri(backend.mock.calls[0][0])).toBe(
    'https://api.example.com/v1/topics?code=K86.81',
  );
});

test('topics are credited', async () => {
  await renderEducation();

  expect(screen.getByText('Source: MedlinePlus, National Library of Medicine')).toBeVisible();
});

test('a topic opens its link', async () => {
  await renderEducation();

  await pressElement(screen.getByRole('link', { name: /^Pancreatic diseases/ }));

  expect(Linking.openURL).toHaveBeenCalledWith(TOPIC.url);
});

test.each([
  [23, 1],
  [25, 2],
])('a second visit after %d hours makes %d requests in all', async (hours, requestCount) => {
  const backend = await renderEducation();
  await navigateBack();

  jest.setSystemTime(NOW + hours * HOUR_MS);
  await pressElement('home-education');

  expect(screen.getByText(TOPIC.title)).toBeVisible();
  expect(backend).toHaveBeenCalledTimes(requestCount);
});

test('cached topics are hidden offline', async () => {
  await renderEducation();
  expect(screen.getByText(SECTION_TITLE)).toBeVisible();

  await emitNetworkState({ isConnected: false });

  expect(screen.queryByText(SECTION_TITLE)).toBeNull();
});

test.each([
  ['an error', { status: 500 }],
  ['an empty list', { body: [] }],
  ['a link that is not https', { body: [{ ...TOPIC, url: 'tel:123' }] }],
  ['a response after 5 s', { body: [TOPIC], delayMs: 5_500 }],
])('the section is hidden without a message on %s', async (_name, response) => {
  await renderEducation(response);

  await advanceTime(6_000);

  expect(screen.queryByText(SECTION_TITLE)).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});
