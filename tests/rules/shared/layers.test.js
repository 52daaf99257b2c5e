import { spawnSync } from 'node:child_process';

test.each([
    ['domain/example.js', '../navigation/routes.js'],
    ['contexts/example.js', '../hooks/useText'],
    ['services/example.js', '../tests/support/cases.js'],
])('ESLint refuses %s importing %s', (file, imported) => {
    const { stdout } = spawnSync('npx', ['eslint', '--stdin', '--stdin-filename', file], {
        input: `export * from '${imported}';`,
        encoding: 'utf8',
    });
    expect(stdout).toContain('import/no-restricted-paths');
});
