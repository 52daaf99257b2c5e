import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { fileURLToPath } from 'node:url';

const GLUESTACK = ['@gluestack-*/*'];
const DEVICE = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', ...GLUESTACK];
// Each layer imports only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts', 'services', 'domain', 'locales', 'utils'];
const UNBUNDLED = ['scripts', 'training', 'tests', 'plugins'];

const layerZones = LAYERS.map((layer, index) => ({
    target: layer,
    from: ['App.js', ...LAYERS.slice(0, index), ...UNBUNDLED],
    message: 'See docs/architecture.md.',
}));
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
            'import/no-restricted-paths': [
                'error',
                { basePath: fileURLToPath(new URL('.', import.meta.url)), zones: layerZones },
            ],
            // Node has these and Hermes does not, so no test would catch them.
            'no-restricted-properties': [
                'error',
                { property: 'toSorted' },
                { object: 'Object', property: 'groupBy' },
                { object: 'Map', property: 'groupBy' },
            ],
        },
    },
    forbid(['domain', 'locales'], DEVICE),
    forbid(['navigation', 'screens', 'hooks', 'contexts', 'services'], GLUESTACK),
    {
        files: ['scripts/**', 'training/**', 'tests/**', '.ci/**', '*.config.{js,cjs}'],
        languageOptions: { globals: globals.node },
    },
    { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
