const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** PDFs are printed by Android's web view, which reports its use to Google unless the app opts out. */
module.exports = (config) =>
    withAndroidManifest(config, (mod) => {
        const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
        const application = getMainApplicationOrThrow(mod.modResults);
        addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
        return mod;
    });
