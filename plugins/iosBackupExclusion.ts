import { CodeGenerator } from 'expo/config-plugins';

/** The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template. */
const ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

// The flag can be set only on an existing directory, and expo-sqlite creates Documents/SQLite later,
// when JavaScript opens the database. File operations can reset the flag, so every launch sets it.
const BACKUP_EXCLUSION_SWIFT = `    do {
      var databaseDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/** Returns AppDelegate.swift with the backup exclusion, once. Throws if `ANCHOR` is missing. */
export function insertBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: BACKUP_EXCLUSION_SWIFT,
    tag: 'daycrest-backup-exclusion',
    anchor: ANCHOR,
    offset: 0,
    comment: '    //',
  }).contents;
}
