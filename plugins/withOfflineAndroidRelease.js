const path = require('node:path');
const { XML, withDangerousMod } = require('expo/config-plugins');

function createRemovalRule(name) {
    return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

const RELEASE_MANIFEST = {
    manifest: {
        $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': [createRemovalRule('android.permission.INTERNET')],
        // expo-camera declares this even without its scanner. It makes Google Play services download an ML Kit module.
        application: [{ 'meta-data': [createRemovalRule('com.google.mlkit.vision.DEPENDENCIES')] }],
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
