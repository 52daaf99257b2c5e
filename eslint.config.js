import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const GLUESTACK = ['@gluestack-*/*'];
const DEVICE = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', ...GLUESTACK];
const layers = (...names) => names.flatMap((name) => [`../**/${name}`, `../**/${name}/**`]);
const forbid = (folders, group) => ({
    files: folders.map((folder) => `${folder}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }] },
});

export default defineConfig([
    expo,
    { ignores: ['dist*/**', 'android/**', 'ios/**', 'test-results/**', '.expo/**'] },
    {
        languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
        rules: {
            'import/named': 'error',
            // Node has these and Hermes does not, so no test would catch them.
            'no-restricted-properties': [
                'error',
                { property: 'toSorted' },
                { object: 'Object', property: 'groupBy' },
                { object: 'Map', property: 'groupBy' },
            ],
        },
    },
    forbid(['domain'], [...DEVICE, ...layers('services', 'contexts', 'hooks', 'components', 'screens')]),
    forbid(['services'], [...GLUESTACK, ...layers('contexts', 'hooks', 'components', 'screens')]),
    forbid(['contexts', 'hooks'], [...GLUESTACK, ...layers('screens')]),
    forbid(['components'], layers('screens')),
    forbid(['screens', 'navigation'], GLUESTACK),
    {
        files: ['scripts/**', 'training/**', 'tests/**', '.ci/**', '*.config.js'],
        languageOptions: { globals: globals.node },
    },
    { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
