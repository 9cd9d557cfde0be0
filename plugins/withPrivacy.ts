import { cpSync } from 'node:fs';
import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { insertBackupExclusion } from './iosBackupExclusion';

/** Adds the release manifest, which removes INTERNET, and the data extraction rules. */
const withAndroidSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const outputDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src');
      cpSync(join(__dirname, 'android-sources'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);

const withDataExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });

/** expo-notifications always adds the entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** Applies the privacy settings that the app config has no key for. See docs/privacy.md. */
const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidSources,
    withDataExtractionRules,
    withIosBackupExclusion,
    withoutPushEntitlement,
  ]);

export default withPrivacy;
