import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Alert, AppState } from 'react-native';

import { NOW } from './builders';
import { advanceTime } from './interactions';

const deviceEvents = new EventEmitter();

function subscribeToEvent(eventName: string, listener: (...args: never[]) => void) {
  deviceEvents.on(eventName, listener);
  return { remove: () => deviceEvents.off(eventName, listener) };
}

/** Resets the mocked phone: online, in the US, with a 12-hour clock at `NOW`. */
export function resetDevice() {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(Alert, 'alert').mockImplementation();
  jest.mocked(AppState.addEventListener).mockImplementation(subscribeToEvent);
  jest
    .mocked(addNetworkStateListener)
    .mockImplementation((listener) => subscribeToEvent('network', listener));
  setNetworkState({ isConnected: true, isInternetReachable: true });
  setLocale({});
}

export function setLocale({
  regionCode = 'US',
  uses24hourClock = false,
  timeZone = 'America/Los_Angeles',
}) {
  jest.mocked(getLocales).mockReturnValue([{ regionCode }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock, timeZone }]);
}

/** Changes what the OS reports, without notifying listeners. */
export function setNetworkState(state: object) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
}

export async function emitNetworkState(state: object) {
  setNetworkState(state);
  await act(async () => deviceEvents.emit('network', state));
  await advanceTime();
}

export async function resumeApp(now = Date.now()) {
  await act(async () => deviceEvents.emit('change', 'background'));
  jest.setSystemTime(now);
  await act(async () => deviceEvents.emit('change', 'active'));
  await advanceTime();
}

export function writeCacheFile(path: string, content: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Sets the file that the picker returns next, typed as cloud drives often type JSON. */
export function setPickedFile(content: string) {
  const file = writeCacheFile('inbox/picked', content);
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri, name: 'picked', mimeType: 'application/octet-stream' }],
  });
  return file;
}

export function getSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

export function listAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } =
    jest.mocked(AccessibilityInfo);
  return [
    ...announceForAccessibility.mock.calls,
    ...announceForAccessibilityWithOptions.mock.calls,
  ].map(([message]) => message);
}
