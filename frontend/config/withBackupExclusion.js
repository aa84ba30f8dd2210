const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// "meandros" is the root directory of src/adapters/fileStorage.js.
const SWIFT_SNIPPET = `\
    let storageURL = URL.documentsDirectory.appending(path: "meandros")
    try? FileManager.default.createDirectory(at: storageURL, withIntermediateDirectories: true)
    try? (storageURL as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)`;

/** Excludes the downloads and postcards from iCloud backup at each launch. expo-file-system has no call for it. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'meandros-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SNIPPET,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
