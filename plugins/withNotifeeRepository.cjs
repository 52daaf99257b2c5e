const { withProjectBuildGradle } = require('expo/config-plugins');

const REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository { maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" } }
      filter { includeGroup "app.notifee" }
    }
  }
}
`;

/** Notifee asks for any version of its core, so Gradle would ask every repository, and fail when one is slow. */
module.exports = (config) =>
    withProjectBuildGradle(config, (mod) => {
        const { contents } = mod.modResults;
        // Before the template's own block, since a plugin applied below it may already resolve dependencies.
        if (!contents.includes(REPOSITORY))
            mod.modResults.contents = contents.replace('\nallprojects {', (block) => REPOSITORY + block);
        return mod;
    });
