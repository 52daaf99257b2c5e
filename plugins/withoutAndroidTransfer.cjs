const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');
const { join } = require('node:path');

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const excludeAll = [{ exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }];

const withRulesFile = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            await XML.writeXMLAsync({
                path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
                xml: { 'data-extraction-rules': { 'cloud-backup': excludeAll, 'device-transfer': excludeAll } },
            });
            return mod;
        },
    ]);

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer; these rules do. */
module.exports = (config) =>
    withAndroidManifest(withRulesFile(config), (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
        return mod;
    });
