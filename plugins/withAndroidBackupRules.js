const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const path = require('node:path');

/** The `file` domain is the documents directory of expo-file-system. */
const PHOTO_EXCLUSION = { exclude: { $: { domain: 'file', path: 'photos' } } };

/** The contents of each XML resource, by name. A section without rules includes everything. */
const RESOURCES = {
  // Android 11 and earlier.
  backup_rules: { 'full-backup-content': PHOTO_EXCLUSION },
  // Android 12 and later.
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': PHOTO_EXCLUSION, 'device-transfer': {} },
  },
};

async function writeResources(modConfig) {
  const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  for (const [name, xml] of Object.entries(RESOURCES)) {
    await XML.writeXMLAsync({ path: path.join(xmlDirectory, `${name}.xml`), xml });
  }
  return modConfig;
}

function addManifestReferences(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

/**
 * Excludes photos from cloud backup, because Android skips the whole backup of an app above 25 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeResources]), addManifestReferences);
};
