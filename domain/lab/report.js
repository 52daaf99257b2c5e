import { foldText } from '../text.js';
import { withStripsTurned } from './conditionStrip.js';
import { addCrossChecks } from './crossChecks.js';
import { splitEluateColumns } from './eluateColumns.js';
import { findHeaders } from './header.js';
import { identityOf } from './identity.js';
import { MAX_CHARACTERS } from './limits.js';
import { isBareName, neighbour } from './lineKinds.js';
import { textLines } from './lines.js';
import { stateMergedUnits } from './mergedUnits.js';
import { namesIn } from './names.js';
import { readNotDetected } from './notes.js';
import { pageLines } from './pageLines.js';
import { readingsOf } from './readings.js';
import { findResults } from './resultColumn.js';
import { findRows } from './rows.js';
import { samplesOf } from './samples.js';
import { findSections } from './sections.js';
import { hasType, tokensOf } from './tokens.js';
import { settleTwinColumns } from './twinColumns.js';
import { markWrappedMethods } from './wrappedMethods.js';

const MAX_LINE_LENGTH = 1000;

const shown = (lines) => lines.map(({ text }) => text.replace(/\t/g, '  ')).join('\n');

const inOrder = (lines) => [...lines].sort((a, b) => a.index - b.index);

/** Figures with no name are shown with the name that may be theirs. */
function withNameAbove(line, lines) {
    const above = !line.name && neighbour(lines, line.at, -1);
    return isBareName(above) && !above.isUnread ? [above, line] : [line];
}

function withNames(line, index) {
    const { tokens } = line;
    const names = namesIn(tokens);
    const known = names.find(
        (name) =>
            name.parameter && (name.text.length > 2 || hasType(tokens, 'value')) && name === names[0] && name.start < 3,
    );
    return { ...line, index, folded: foldText(line.text), names, name: known };
}

function readLines(given, unreadPages = []) {
    const filled = given.filter(({ text }) => text !== '');
    if (filled.length === 0) return { error: 'empty' };
    const overlong = filled.filter(({ text }) => text.length > MAX_LINE_LENGTH);
    const cut = withStripsTurned(filled)
        .filter(({ text }) => text.length <= MAX_LINE_LENGTH)
        .map((line) => ({ ...line, tokens: tokensOf(line) }));
    markWrappedMethods(cut);
    const analysedLines = cut.map(withNames);
    readNotDetected(analysedLines);
    findHeaders(analysedLines);
    const lines = analysedLines.length > 0 ? findRows(splitEluateColumns(analysedLines)) : [];
    findSections(lines);
    stateMergedUnits(lines);
    const allRows = lines.flatMap(({ row }) => row ?? []);
    findResults(allRows);

    const rows = allRows.filter((row) => !row.isUnread);
    for (const section of new Set(rows.map((row) => row.section)))
        section.rows = section.rows.filter((row) => !row.isUnread);
    const identity = identityOf(lines);
    const all = readingsOf(rows).map((reading, at) => ({
        ...reading,
        source: shown(inOrder(rows[at].lines)),
    }));
    const results = rows.filter((_, at) => !all[at].isAside);
    const readings = all.filter(({ isAside }) => !isAside);
    const onWaste = results.filter((_, at) => readings[at].basis !== 'eluate');
    const samples = samplesOf(results, onWaste, lines);
    results.forEach((row, at) => {
        const { sample = null, isMain = row.line.reportNumber === identity.reportNumber } = samples.get(row) ?? {};
        Object.assign(readings[at], { sample, reportNumber: row.line.reportNumber, reportDate: row.line.reportDate });
        if (!isMain) readings[at].doubts.push('otherReport');
    });
    settleTwinColumns(readings);
    addCrossChecks(readings, results);
    const unread = [
        ...lines
            .filter((line) => line.isUnread || line.row?.isUnread)
            .map((line) => ({
                reason: 'unread',
                source: shown(line.row ? inOrder(line.row.lines) : withNameAbove(line, lines)),
                name: line.name?.text ?? '',
                parameterId: line.name?.parameter?.id ?? null,
            })),
        ...overlong.filter(({ text }) => /\d/.test(text)).map((line) => ({ reason: 'unread', source: shown([line]) })),
        ...all.filter(({ isAside }) => isAside).map((reading) => ({ ...reading, reason: 'aside' })),
        ...unreadPages.map((page) => ({ reason: 'scannedPage', page, source: '' })),
    ];
    const bareNames = lines.filter(
        (line) =>
            line.isUnread && line.name?.parameter && line.cells.length === 1 && !hasType(line.rest, 'value', 'word'),
    );
    const settled = readings.filter(({ doubts }) => !doubts.includes('column'));
    if (bareNames.length > 3 && bareNames.length > 2 * settled.length) return { error: 'byColumn' };
    if (readings.length === 0 && unread.length === 0) return { error: 'noResults' };
    return { ...identity, readings, unread };
}

/**
 * Reads pasted text or a CSV file's text. Returns `{ reportNumber, reportDate, readings, unread }` or `{ error }`.
 * A reading is `{ name, parameterId, value, sign, unit, basis, source, sample, reportNumber, reportDate, doubts,
 * choices }`.
 */
export const readReportText = (text) =>
    text.length > MAX_CHARACTERS ? { error: 'tooLong' } : readLines(textLines(text));

/** The same for a PDF, given each page's pieces of text. */
export function readReportPages(pages) {
    const lengths = pages.map((items) => items.reduce((sum, { text }) => sum + text.length, 0));
    if (lengths.reduce((sum, length) => sum + length, 0) > MAX_CHARACTERS) return { error: 'tooLong' };
    // A scanned page can still carry a stamp or a page number as text.
    const scanned = lengths.flatMap((length, at) => (length < 30 ? [at + 1] : []));
    return scanned.length === pages.length ? { error: 'scan' } : readLines(pages.flatMap(pageLines), scanned);
}
