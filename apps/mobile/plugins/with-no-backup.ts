import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './android-file.ts';
import { withLaunchCode } from './launch-code.ts';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = DOMAINS.map(domain => `    <exclude domain="${domain}" path="." />`).join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12 on, `allowBackup="false"` no longer stops the transfer to a new phone. */
const withExtractionRules: ConfigPlugin = config =>
  withAndroidManifest(withAndroidFile(config, { name: 'res/xml/no_backup.xml', text: EXTRACTION_RULES }), mod => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/no_backup';
    return mod;
  });

// The mark goes on folders, since a file loses it when it is replaced. expo-sqlite keeps its databases in
// Documents/SQLite, and the widget's timeline is in the app group's Library/Preferences.
const markFolders = (appGroup: string): string => `    let files = FileManager.default
    let appGroup = files.containerURL(forSecurityApplicationGroupIdentifier: "${appGroup}")
    let privateFolders: [URL?] = [
      files.urls(for: .documentDirectory, in: .userDomainMask).first?.appendingPathComponent("SQLite"),
      appGroup,
      appGroup?.appendingPathComponent("Library/Preferences"),
    ]
    for var folder in privateFolders.compactMap({ $0 }) {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? files.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** Keeps journeys out of the device's backups. */
const withNoBackup: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withLaunchCode(withExtractionRules(config), { tag: 'no-backup', swift: markFolders(appGroup) });

export default withNoBackup;
