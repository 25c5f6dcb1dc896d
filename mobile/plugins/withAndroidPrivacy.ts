import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

// Since Android 12, allowBackup="false" does not stop device-to-device transfer; these rules do.
// expo-sqlite keeps its databases in the "file" domain.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

function withRulesResource(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const directory = join(projectConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${RULES_RESOURCE_NAME}.xml`), DATA_EXTRACTION_RULES);
      return projectConfig;
    },
  ]);
}

/**
 * Forbids cleartext traffic and any system copy of the database. Debug manifests allow cleartext.
 */
export default function withAndroidPrivacy(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRulesResource(config), (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    );
    attributes['android:usesCleartextTraffic'] = 'false';
    attributes['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return manifestConfig;
  });
}
