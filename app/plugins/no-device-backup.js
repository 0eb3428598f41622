const { withAppDelegate } = require('expo/config-plugins');
const { withApplicationXml } = require('./android-xml');

const everything = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone.
const rules = `<data-extraction-rules>
  <cloud-backup>
${everything}
  </cloud-backup>
  <device-transfer>
${everything}
  </device-transfer>
</data-extraction-rules>
`;

// No Expo module can set this flag from JavaScript. On a folder it covers all that the folder holds.
const exclusion = `
    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      guard var folder = try? FileManager.default.url(
        for: directory, in: .userDomainMask, appropriateFor: nil, create: true) else { continue }
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? folder.setResourceValues(values)
    }
`;
const launch = /didFinishLaunchingWithOptions launchOptions:[^{]*\{/;

/** The local database holds names, dates and places in the clear, so it stays on this phone. */
module.exports = (config) => {
  config = withApplicationXml(config, 'android:dataExtractionRules', 'data_extraction_rules', {
    main: rules,
  });
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('isExcludedFromBackup')) return mod;
    if (!launch.test(contents)) throw new Error('AppDelegate.swift has no launch method to extend');
    mod.modResults.contents = contents.replace(launch, (head) => head + exclusion);
    return mod;
  });
};
