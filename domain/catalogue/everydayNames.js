import loadEverydayNames from '../../data/catalogue/loadEverydayNames.cjs';
import { formOrStartTest, searchLine } from '../wordSearch.js';

let names;

/** Each name that people use in place of the list's wording, as a search `line`, with its `codes`, likeliest first. */
export const everydayNames = () =>
    (names ??= loadEverydayNames().flatMap((row) =>
        row.names.split(', ').map((name) => ({ line: searchLine(name), codes: row.codes.split(' ') })),
    ));

/**
 * The codes of the names that hold the words; those of the shortest name, which is the closest, come first.
 * A word may be in the code's own search line instead, as "amianto" is in "lastre amianto".
 */
export function codesNamed(words, lineOfCode) {
    const tests = words.map(formOrStartTest);
    return everydayNames()
        .filter(({ line }) => tests.some((holds) => holds(line)))
        .map((name) => ({ ...name, others: tests.filter((holds) => !holds(name.line)) }))
        .sort((a, b) => a.others.length - b.others.length || a.line.length - b.line.length)
        .flatMap(({ codes, others }) => codes.filter((code) => others.every((holds) => holds(lineOfCode(code)))));
}
