const transformFor = (platform) => ({
    '\\.[cm]?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
});

const transformIgnorePatterns = [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gluestack|@legendapp|@notifee|@orama|nanoid|@exodus|unzipit|p-limit|yocto-queue|valibot))',
];

const SHARED_SETUP = ['./tests/support/seed.js', './tests/support/strictStrings.js'];

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/app/**/*.test.js'],
    setupFiles: ['./tests/support/nativeMocks.js', ...SHARED_SETUP],
    transform: transformFor(platform),
    transformIgnorePatterns,
});

// The rules import nothing from React Native, so they run once.
const rules = {
    displayName: 'rules',
    testMatch: ['<rootDir>/tests/rules/**/*.test.js'],
    setupFiles: SHARED_SETUP,
    transform: transformFor('ios'),
    transformIgnorePatterns,
};

// Italy's zone, so that tests of dates meet real clock changes on any machine.
process.env.TZ = 'Europe/Rome';

export default { projects: [rules, phone('ios'), phone('android')], testTimeout: 60000 };
