import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { buildMeal, DAY_MS, NOW } from '@tests/builders';
import { getSharedFile, writeCacheFile } from '@tests/device';
import { fillFields, pressButton, pressElement, pressRadio } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

beforeEach(() =>
  renderApp({
    meals: [
      buildMeal({ name: 'Käse 🧀' }),
      buildMeal({ name: 'Moussaka', eatenAt: NOW - 7 * DAY_MS }),
    ],
    url: '/export',
  }),
);

test('the file is named after the local date, in the cache directory', async () => {
  await pressElement('export-create');

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/cache\/transfers\/enzyme-log-2026-03-10\.html$/),
    { mimeType: 'text/html', UTI: 'public.html' },
  );
});

test('the meal count follows the range', async () => {
  expect(screen.getByText('2 meals in this range')).toBeVisible();

  await pressRadio('7 days');

  expect(screen.getByText('1 meal in this range')).toBeVisible();
});

test('a second report on one day holds its own range only', async () => {
  await pressElement('export-create');

  await pressRadio('7 days');
  await pressElement('export-create');

  const report = await getSharedFile().text();
  expect(report).toContain('Käse 🧀');
  expect(report).not.toContain('Moussaka');
});

test('the name and weight are printed', async () => {
  await fillFields({ 'export-name': 'Sam', 'export-weight': '70,5' });
  await pressRadio('kg');

  await pressElement('export-create');

  expect(await getSharedFile().text()).toContain('Sam · 70.5 kg');
});

test('an invalid weight stops the report', async () => {
  await fillFields({ 'export-weight': '0' });

  await pressElement('export-create');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 2 to 900');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a failed write can be retried', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });
  await pressElement('export-create');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't create the report/);

  await pressButton('Try again');

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('no second share starts while one is open', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));

  await pressElement('export-create');
  await pressElement('export-create');

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('the PDF is printed from the same HTML', async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: writeCacheFile('Print/output.pdf', '%PDF').uri, numberOfPages: 2 });
  await pressElement('export-create');
  const html = await getSharedFile().text();

  await pressElement('export-pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html }));
  expect(getSharedFile().name).toBe('enzyme-log-2026-03-10.pdf');
});
