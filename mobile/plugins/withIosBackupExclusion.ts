import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

// expo-sqlite keeps its files in Documents/SQLite. The flag on the directory covers its contents.
// It is set at each launch, because some file operations reset it.
const EXCLUSION_SOURCE = `    do {
      var sqliteDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: sqliteDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try sqliteDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the SQLite directory from backup: %@", error.localizedDescription)
    }`;

/** Keeps the database out of iCloud and computer backups. Expo has no API for this. */
export default function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (appDelegateConfig) => {
    const appDelegate = appDelegateConfig.modResults;
    // Throws if the template no longer has the anchor, so a build cannot omit the exclusion.
    appDelegate.contents = CodeGenerator.mergeContents({
      src: appDelegate.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'withmeals-backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return appDelegateConfig;
  });
}
