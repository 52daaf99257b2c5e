import en from '../../../locales/en/index.js';
import it from '../../../locales/it/index.js';

const flatten = (tree, path = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
    );

const placeholdersByKey = (strings) =>
    Object.fromEntries(flatten(strings).map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]));

test('Italian and English have the same keys, with the same placeholders', () => {
    expect(placeholdersByKey(it)).toEqual(placeholdersByKey(en));
});

test('no string is empty', () => {
    expect([...flatten(it), ...flatten(en)].filter(([, text]) => text.trim() === '')).toEqual([]);
});
