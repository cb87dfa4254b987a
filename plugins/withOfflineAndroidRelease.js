const path = require('node:path');
const { XML, withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = {
    manifest: {
        $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': [{ $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } }],
    },
};

/**
 * Removes the `INTERNET` permission from release builds, whichever library declares it. `android.blockedPermissions`
 * would also remove it from debug builds, which need it to reach Metro.
 */
module.exports = function withOfflineAndroidRelease(config) {
    return withDangerousMod(config, [
        'android',
        async (modConfig) => {
            await XML.writeXMLAsync({
                path: path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
                xml: RELEASE_MANIFEST,
            });
            return modConfig;
        },
    ]);
};
