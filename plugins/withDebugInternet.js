const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;

// app.json removes the internet permission. A build type's own manifest outranks the main one,
// so naming it there lets development builds reach the dev server.
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (android) => {
      for (const buildType of ['debug', 'debugOptimized']) {
        const { platformProjectRoot } = android.modRequest;
        const path = join(platformProjectRoot, 'app/src', buildType, 'AndroidManifest.xml');
        const manifest = await Manifest.readAndroidManifestAsync(path);
        Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await Manifest.writeAndroidManifestAsync(path, manifest);
      }
      return android;
    },
  ]);
