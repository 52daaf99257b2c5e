// Every source becomes lines: `{ layout, text, cells }`. Tabs part the cells in `text`, and each cell has its `left` and
// `right` edge: a column number in a `grid`, a character in plain `text`, a point on a PDF `page`.
import Papa from 'papaparse';
import { findParameter } from './parameters.js';

const DELIMITERS = ['\t', ';', '|', ','];

const tidy = (text) =>
    text
        .normalize('NFC')
        .replace(/[\u200b-\u200d\ufeff]/g, '')
        .replace(/[\u00ad‐-―−]/g, '-')
        .replace(/[＜˂‹﹤\uf03c]/g, '<')
        .replace(/[⩽≦]/g, '≤')
        .replace(
            /([x×·*] ?10)(⁻?[⁰¹²³⁴-⁹]+)/g,
            (_, base, power) => `${base}^${power.normalize('NFKC').replace('−', '-')}`,
        )
        .replace(/(kg)_/gi, '$1 ')
        .replace(/º|˚/g, '°')
        .replace(/\s+/g, ' ')
        .trim();

export function lineOf(layout, pieces) {
    const cells = pieces.map((piece) => ({ ...piece, text: tidy(piece.text) })).filter(({ text }) => text !== '');
    return { layout, cells, width: pieces.length, text: cells.map(({ text }) => text).join('\t') };
}

/** Takes off what keeps a cell as text in Excel, and parts a database's heading such as "NomeParametro". */
function cellText(text) {
    if (/^[a-z]+$/i.test(text)) return text.replace(/([A-Za-z][a-z]{2}|RdP|CAS)(?=[A-Z][A-Za-z])/g, '$1 ');
    return /^[a-z]+(?:_[a-z]+)+$/i.test(text) ? text.replace(/_/g, ' ') : text.replace(/^(?:'|=")(.*?)"?$/, '$1');
}

/** An email's quotation marks would make every result a "more than". */
const unquoted = (text) => (text.match(/^>[> ]*[a-z]/gim)?.length > 2 ? text.replace(/^(?:> ?)+/gm, '') : text);

const gridLine = (row) =>
    lineOf(
        'grid',
        row.map((text, column) => ({ text: cellText(text), left: column, right: column + 1 })),
    );

/** Copying can lose the space between two cells: "100Antimonio", "mg/kgPiombo", "Piombomg/kg", "Piombo34,2". */
const unglued = (text) =>
    text.replace(
        /(?<=\d|\/[kK]g|g\/[lL])(?=[A-Z][a-z]{3}|PCB|IPA)|(?<=[a-z]{4}|\))(?=[mµ]g\/[kK]g)|(?<=[A-Za-z][a-z]{3})(?=\d+,\d+(?:\s|$))/g,
        ' ',
    );

const spacedLine = (text) =>
    lineOf(
        'text',
        [...unglued(text).matchAll(/\S+(?:\s\S+)*/g)].map(({ 0: cell, index }) => ({
            text: cell,
            left: index,
            right: index + cell.length,
        })),
    );

/** The separator that parts most lines. Commas also stand in names and numbers, so they must part a heading row too. */
function delimiterOf(rows) {
    const filled = rows.filter((row) => row.trim() !== '');
    const share = (pattern) => filled.filter((row) => pattern.test(row)).length / filled.length;
    const shares = [share(/\t/), share(/;(?! )|;.*;.*;|; *[<\d]/), share(/\|/), share(/[^\d\s],\S|\d,[^\d\s]/)];
    const best = shares.findIndex((part) => part >= 0.5);
    if (best === 3 && !filled.some((row) => /^[^\d]*[^\d\s],[^\d\s,]/.test(row))) return null;
    return DELIMITERS[best] ?? null;
}

/** A sheet with a column for each parameter is turned, so that it has a row for each. */
function upright(rows) {
    const isName = (cell) => /^\D{4}/.test(cell) && findParameter(cell.replace(/[([].*/, ''))?.kind === 'element';
    const isOfNames = (row) => row.length > 3 && row.filter(isName).length >= 3;
    const at = rows.slice(0, 30).findIndex(isOfNames);
    if (at < 0) return rows;
    const tables = [];
    for (const row of rows.slice(at)) {
        if (isOfNames(row)) tables.push([]);
        tables[tables.length - 1].push(row);
    }
    const widest = (table) => table.reduce((a, b) => (b.length > a.length ? b : a));
    const turned = (table) => widest(table).map((_, column) => table.map((row) => row[column] ?? ''));
    return [...rows.slice(0, at), ...tables.flatMap(turned)];
}

/** The lines of pasted text or of a CSV file. */
export function textLines(input) {
    const text = unquoted(
        input
            .replace(/&lt;/g, '<')
            .replace(/\r\n?|[\f\u2028]/g, '\n')
            .replace(/^\ufeff?sep=.\n/i, ''),
    );
    const rows = text.split('\n');
    const delimiter = delimiterOf(rows);
    if (!delimiter) return rows.map((row) => (row.includes('\t') ? gridLine(row.split('\t')) : spacedLine(row)));

    const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
    // A stray quotation mark, such as a ditto, would swallow the rows after it.
    const isSwallowed =
        errors.length > 0 ||
        data.some((row) => row.some((cell) => cell.includes('\n') && cell.split(delimiter).length > 3));
    const table = isSwallowed ? rows.map((row) => row.split(delimiter)) : data;
    return upright(table).map((row) => (row.length > 1 ? gridLine(row) : spacedLine(row[0])));
}
