const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Writes `res/xml/<name>.xml` for each source set, and points an application attribute at it. */
function withApplicationXml(config, attribute, name, bySourceSet) {
  config = withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [sourceSet, xml] of Object.entries(bySourceSet)) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, `${name}.xml`), xml);
      }
      return mod;
    },
  ]);
  return withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[attribute] = `@xml/${name}`;
    return mod;
  });
}

module.exports = { withApplicationXml };
