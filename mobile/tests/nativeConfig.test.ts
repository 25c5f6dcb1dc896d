import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROJECT_FILES = ['app.config.ts', 'app.json', 'package.json', 'assets', 'plugins'];
const projectDirectory = mkdtempSync(join(tmpdir(), 'withmeals-prebuild-'));

function runExpo(args: string[], apiBaseUrl: string) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, API_BASE_URL: apiBaseUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readGeneratedFile(path: string) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

const readAndroidManifest = () => readGeneratedFile('android/app/src/main/AndroidManifest.xml');

// Generates both native projects in a copy of the app. That needs neither Xcode
// nor the Android SDK.
beforeAll(() => {
  for (const path of PROJECT_FILES) {
    cpSync(join(__dirname, '..', path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(__dirname, '../../node_modules'), join(projectDirectory, 'node_modules'));

  const { status, stderr } = runExpo(['prebuild', '--no-install'], 'https://api.example.com');
  if (status !== 0) throw new Error(`expo prebuild failed: ${stderr}`);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test.each(['allowBackup', 'usesCleartextTraffic'])('%s is false', (attribute) => {
    expect(readAndroidManifest()).toContain(`android:${attribute}="false"`);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
    '%s is blocked',
    (permission) => {
      expect(readAndroidManifest()).toMatch(new RegExp(`${permission}"[^>]* tools:node="remove"`));
    },
  );

  test("dialogs have the app's accent color", () => {
    expect(readGeneratedFile('android/app/src/main/res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorPrimary</item>',
    );
  });

  test('device transfer excludes the database', () => {
    expect(readAndroidManifest()).toContain(
      'android:dataExtractionRules="@xml/data_extraction_rules"',
    );
    expect(readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>\s*<exclude domain="file" path="\."/,
    );
  });
});

describe('iOS', () => {
  test('the SQLite directory is excluded from backup during launch', () => {
    expect(readGeneratedFile('ios/WithMeals/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*return super\.application/s,
    );
  });

  test.each(['NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking'])('%s is false', (key) => {
    expect(readGeneratedFile('ios/WithMeals/Info.plist')).toMatch(
      new RegExp(`<key>${key}</key>\\s*<false/>`),
    );
  });

  test('the app adopts the scene life cycle, which iOS 27 requires', () => {
    expect(readGeneratedFile('ios/WithMeals/Info.plist')).toContain('UIApplicationSceneManifest');
  });

  test('the privacy manifest declares no tracking', () => {
    expect(readGeneratedFile('ios/WithMeals/PrivacyInfo.xcprivacy')).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });
});

describe('API_BASE_URL', () => {
  test.each(['', 'http://api.example.com'])(
    '%j fails with a message that names the variable',
    (apiBaseUrl) => {
      expect(runExpo(['config'], apiBaseUrl)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('API_BASE_URL must be'),
      });
    },
  );

  test('reaches the configuration that expo-constants embeds', () => {
    const { stdout } = runExpo(['config', '--type', 'public', '--json'], 'https://api.example.com');

    expect(JSON.parse(stdout).extra.apiBaseUrl).toBe('https://api.example.com/');
  });
});
