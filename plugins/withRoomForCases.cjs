const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const LIMIT_MB = '200';

/** On Android, AsyncStorage refuses writes past 6 MB unless told otherwise. */
module.exports = (config) =>
    withGradleProperties(config, (mod) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            LIMIT_MB,
        );
        return mod;
    });
