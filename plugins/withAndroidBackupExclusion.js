const path = require('node:path');
const { AndroidConfig, XML, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
// Android applies a rule to one domain only: excluding `root` does not exclude `file`, which holds the takes.
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function withRulesResource(config) {
    return withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const exclude = BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
            const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
            await XML.writeXMLAsync({
                path: path.join(resourceDirectory, `${RULES_RESOURCE_NAME}.xml`),
                xml: { 'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } } },
            });
            return modConfig;
        },
    ]);
}

function withBackupAttributes(config) {
    return withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:allowBackup'] = 'false';
        application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
        return modConfig;
    });
}

/**
 * Excludes the app's data from cloud backup and from device-to-device transfer. From Android 12, `allowBackup` covers
 * only cloud backup, so both need `dataExtractionRules`.
 */
module.exports = function withAndroidBackupExclusion(config) {
    return withBackupAttributes(withRulesResource(config));
};
