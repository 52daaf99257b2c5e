const { withDangerousMod } = require('expo/config-plugins');
const { cpSync } = require('node:fs');
const { join } = require('node:path');

const ICON = 'reminder_icon.xml';

/** Android draws only the outline of a notification's icon, so Notifee's default, the launcher's, would be a blot. */
module.exports = (config) =>
    withDangerousMod(config, [
        'android',
        (mod) => {
            const { projectRoot, platformProjectRoot } = mod.modRequest;
            cpSync(join(projectRoot, 'assets', ICON), join(platformProjectRoot, 'app/src/main/res/drawable', ICON));
            return mod;
        },
    ]);
