import { foldText } from '../text.js';
import { bodyFrom, isResultLine, withCompound, withRolesFromBody } from './columnContents.js';
import { NUMERIC_ROLES, phrasesIn } from './headings.js';
import { hasType, overlap } from './tokens.js';
import { basesIn } from './unit.js';

const MAX_HEADER_LINES = 24;
const MAX_HEADING_WORDS = 5;
const TITLE = /^(?:risultati|results|analytical results|test results|esiti|analisi|prove)\b[^\t]*$/;
// A heading that can stand over the unit, the value and its uncertainty together.
const OVER_SEVERAL = /^(?:risultati|results)\b/;
const UNDER_RESULTS = ['unit', 'uncertainty', 'loq', 'recovery'];
const ENGLISH = /^(?:results?|values?|uncertainty|units?|methods?|limits?|parameters?)$/;
// "Cliente: Rossi", in one cell or in two.
const LABELLED = /[a-z]: *\S|[a-z]:\t[^\t:]+(?:\t[^\t]+:|$)/;
const CONNECTIVE = /\b(?:di|del|della|dello|dell['’]|come|of) ?$/;
const WEAK = ['other', 'filler', 'measure'];
// When one heading holds several of these words, the first in this order tells its column: "Unità di misura del limite".
const STRONGEST = [
    'loq',
    'limit',
    'recovery',
    'result',
    'uncertainty',
    'unit',
    'name',
    'method',
    'text',
    'sample',
    'found',
    'outcome',
];

const roleOf = (phrases) => {
    const roles = phrases.map(({ role }) => role).filter((role) => !WEAK.includes(role));
    if (roles.length === 0) {
        const has = (role) => phrases.some((phrase) => phrase.role === role);
        return has('measure') && !has('other') ? 'measure' : 'other';
    }
    if (['outcome', 'found'].includes(roles[0]) && !roles.includes('result')) return roles[0];
    if (roles.includes('sample') && roles.includes('name')) return 'text';
    if (roles[0] === 'name' && roles[1] === 'method') return 'name';
    if (['method', 'text', 'unit', 'uncertainty'].includes(roles[0])) return roles[0];
    return STRONGEST.find((role) => roles.includes(role));
};

const isResultHeading = ({ text }) => phrasesIn(foldText(text))[0]?.role === 'result';

/** The headings on one line. Outside a grid, neighbouring headings can share a cell. */
function headingsOn(line) {
    return line.cells.flatMap(({ text, left, right }) => {
        const folded = foldText(text);
        const phrases = phrasesIn(folded);
        const hasOtherResult = () => line.cells.some((cell) => cell.text !== text && isResultHeading(cell));
        if (
            phrases.length > 1 &&
            OVER_SEVERAL.test(folded) &&
            UNDER_RESULTS.includes(phrases[1].role) &&
            hasOtherResult()
        )
            phrases.shift();
        if (line.layout === 'grid') return [{ role: roleOf(phrases), text: folded, left, right }];

        const at = (offset) => left + ((right - left) * offset) / folded.length;
        const headings = [];
        for (const { role, text: word, start, end } of phrases) {
            const last = headings[headings.length - 1];
            const isInBrackets = folded.lastIndexOf('(', start) > folded.lastIndexOf(')', start);
            // "Risultato / Result" is one heading in two languages.
            const isTranslation =
                role === last?.role &&
                (/\/ ?$/.test(folded.slice(0, start)) || (ENGLISH.test(word) && !ENGLISH.test(last.text)));
            // Only a heading's first word has a capital, and "di" ends none: "Limite di concentrazione".
            const isLowercase = /^[a-z]{3}/.test(text.slice(start)) && /^[A-Z]/.test(text.slice(last?.start));
            const runsOn = last && role !== 'measure' && (isLowercase || CONNECTIVE.test(folded.slice(0, start)));
            const qualifies =
                runsOn ||
                (['result', 'outcome'].includes(last?.role) &&
                    /^(?:prova|analisi)$/.test(word) &&
                    line.cells.length > 2) ||
                (role === 'found' && last?.role === 'result') ||
                (word === 'misurato' && last?.role === 'name') ||
                isTranslation ||
                role === 'filler' ||
                isInBrackets ||
                (role === 'result' &&
                    last?.role === role &&
                    /^(?:misura|conc|valor)/.test(word) &&
                    !last.text.includes(word)) ||
                (role === 'measure' && !['name', 'method', 'measure'].includes(last?.role)) ||
                (role === 'sample' && last?.role === 'result' && !last.text.includes('camp') && !/\d/.test(word)) ||
                (role === 'name' && ['name', 'method'].includes(last?.role) && headings.length === 1) ||
                (role === 'other' &&
                    ((last?.role === 'other' && !/^[A-Z][a-z]/.test(text.slice(start))) || line.cells.length > 2));
            if (last && qualifies) Object.assign(last, { text: folded.slice(last.start, end), right: at(end) });
            else headings.push({ role, start, text: folded.slice(start, end), left: at(start), right: at(end) });
            if (runsOn && !isInBrackets && !isTranslation && !WEAK.includes(role) && last.role !== 'name')
                last.role = roleOf([last, { role }]);
        }
        return headings;
    });
}

const isMeasured = ({ type, folded }) => type === 'value' && /\d[.,]\d|^[<≤]|^\d{3}/.test(folded);

function isHeaderLine(line) {
    const isProse =
        line.cells.length < 3 &&
        /[a-z]{5}\.$/.test(line.folded) &&
        !/(?:quant|incert|rilev|accred)\.$/.test(line.folded);
    // "Cod." is also the name of a parameter.
    const isOfParameter =
        line.name?.parameter && (!/^cod\b/.test(line.folded) || hasType(line.tokens, 'value', 'unit'));
    if (isOfParameter || isProse || LABELLED.test(line.folded.replace(/\(.*?\)/g, ''))) return false;
    // The end of a wrapped name: "composti (come Pb)".
    if (/^[^(]*[a-z]\)|\(come\b/.test(line.folded) && /compost/.test(line.folded)) return false;
    const phrases = phrasesIn(line.folded);
    // A sample's depth can stand among headings.
    const isCertain = ['name', 'unit'].every((role) => phrases.some((phrase) => phrase.role === role));
    if (hasType(line.tokens, 'cas', 'spread') || (line.tokens.some(isMeasured) && !isCertain)) return false;
    const known = phrases.filter(({ role }) => role !== 'other');
    const roles = new Set(known.map(({ role }) => role).filter((role) => !WEAK.includes(role)));
    const hasBareNumber = phrases.some(({ role, text }) => role === 'other' && /^\d+$/.test(text));
    if (
        hasBareNumber &&
        hasType(line.tokens, 'value') &&
        roles.has('name') &&
        !['unit', 'result', 'limit', 'sample'].some((role) => roles.has(role))
    )
        return false;
    if (line.cells.length > 2 && roles.size >= 3) return true;
    // "Parametri sul tal quale" is a section's title.
    const isOnBasis = basesIn(line.folded).length > 0 && !hasType(line.tokens, 'unit');
    if (
        line.cells.length === 1 &&
        isOnBasis &&
        roles.size > 0 &&
        !['unit', 'result', 'method'].some((role) => roles.has(role))
    )
        return false;
    if (hasType(line.tokens, 'date') && roles.size < 3) return false;
    if (TITLE.test(line.folded) && phrases.length > 1 && !roles.has('unit') && !roles.has('loq')) return false;
    if (
        /rapporto|report n|cessione|elua|^su|espress|riferit|express/.test(line.folded) &&
        roles.size < 3 &&
        line.cells.length < 3
    )
        return false;
    if (hasType(line.tokens, 'value') && roles.size < 2 && known.length < phrases.length) return false;
    if (roles.size === 0) return known.length === phrases.length && phrases.length > 0 && line.layout !== 'text';
    return (
        known.length >= phrases.length * (roles.size >= 3 ? 0.4 : 0.55) || (line.cells.length > 1 && roles.size >= 2)
    );
}

/** Whatever its words, a line with no figure that has a cell for each cell of the results under it heads them. */
function standsOverTable(line, at, lines) {
    if (line.cells.length < 3 || line.name || line.tokens.some(isMeasured) || line.folded.includes(':')) return false;
    if (
        hasType(line.tokens, 'method', 'date', 'cas', 'spread') ||
        hasType(
            line.tokens.filter(({ startsCell }) => startsCell),
            'value',
        )
    )
        return false;
    const body = bodyFrom(lines, at + 1, () => false);
    const followsResults = lines.slice(Math.max(0, at - 2), at).some(isResultLine);
    return !followsResults && body.length > 1 && body.every(({ cells }) => cells.length <= line.cells.length);
}

/** The upper or lower half of wrapped headings, which can hold too few of their words to be known alone. */
function isPartOfHeadings(line) {
    if (line.layout === 'grid' || line.name?.parameter || /:/.test(line.folded)) return false;
    if (line.cells.length === 1 && /^\(k ?= ?2\)$|^\(?[%±]\)?$/.test(line.folded)) return true;
    const phrases = phrasesIn(line.folded);
    if (line.cells.length === 1)
        return phrases.length < 3 && phrases.every(({ role }) => role === 'filler' || role === 'found');
    return !hasType(line.tokens, 'value', 'method', 'date') && phrases.some(({ role }) => role !== 'other');
}

/** Headings that stand over one another are one column, and a heading over several is shared by them. */
function stacked(rows) {
    const columns = [];
    for (const headings of [...rows].sort((a, b) => b.length - a.length)) {
        for (const heading of headings) {
            const under = columns.filter((column) => overlap(column, heading) > 0);
            if (under.length === 0) columns.push({ ...heading, parts: [heading] });
            else under.forEach((column) => column.parts.push(heading));
        }
    }
    const hasResult = columns.some(({ role }) => role === 'result');
    return columns
        .sort((a, b) => a.left - b.left)
        .map(({ parts, role, left, right }) => {
            const text = rows
                .flatMap((row) => row.filter((heading) => parts.includes(heading)).map((part) => part.text))
                .join(' ');
            const keepsRole =
                parts.length === 1 ||
                ['name', 'unit', 'method'].includes(role) ||
                (UNDER_RESULTS.includes(role) && hasResult);
            return { text, left, right, role: keepsRole ? role : roleOf(phrasesIn(text)) };
        });
}

/** Without positions, only one line's order is known. The numeric headings of the others may stand on either side. */
function inReadingOrder(rows) {
    if (rows.every((row) => row.length === 1)) return { columns: rows.flat(), floating: [] };
    const count = (row, role) => row.filter((heading) => heading.role === role).length;
    const main = rows.find((row) => count(row, 'result') > 0) ?? rows.find((row) => count(row, 'name') > 0) ?? rows[0];
    const floating = [...NUMERIC_ROLES, 'text', 'method'].flatMap((role) => {
        // Limits come in several columns, which can each wrap onto another line.
        const limits = role === 'limit' ? rows.flat().filter((own) => own.role === role && /^lim/.test(own.text)) : [];
        const most = Math.max(limits.length, ...rows.map((row) => count(row, role)));
        return Array(most - count(main, role)).fill({ role, text: role, isFloating: true });
    });
    return { columns: main, floating };
}

/** With no "Risultato", the result stands under a sample's name, under its unit, or under a heading of no known kind. */
function withResult(columns) {
    const first = columns.findIndex(({ role }) => role === 'name');
    // "Valore concordato" may be a limit, so it is no surer than a column of no known kind.
    const isVague = ({ text }) => /^valor[ei] [a-z]+$/.test(text) && phrasesIn(text)[1]?.role === 'other';
    const standIn = columns.some((column) => column.role === 'result' && !isVague(column))
        ? 'measure'
        : ['found', 'sample', 'measure', 'outcome', 'other'].find((role) =>
              columns.slice(first + 1).some((column) => column.role === role),
          );
    return columns.map((column, index) => {
        if (column.isSide) return column;
        // "Test di cessione (mg/l)" heads figures, not names.
        if (column.role === 'name' && index > first && /g\/l\b/.test(column.text)) return { ...column, role: 'result' };
        if (column.role === standIn && index > first && /\w/.test(column.text))
            return { ...column, role: 'result', isGuess: standIn === 'other' };
        if (column.role === 'result') return { ...column, isGuess: isVague(column) };
        if (column.role === 'sample' && /\d| [a-z]$/.test(column.text)) return { ...column, role: 'result' };
        if (column.role === 'sample') return { ...column, role: index > first ? 'other' : 'text' };
        if (column.role === 'found') return { ...column, role: 'other' };
        return ['measure', 'filler', 'outcome'].includes(column.role) ? { ...column, role: 'text' } : column;
    });
}

/** Left apart, the second half of "Unità di misura" would head a column of results. */
function withUnitHeadingWhole(lines) {
    const isRun = (line) => line?.layout === 'text' && line.cells.length === 1;
    const at = lines.findIndex(
        (line, index) =>
            isRun(line) &&
            isRun(lines[index + 1]) &&
            / di$/.test(line.folded) &&
            /^misura/.test(lines[index + 1].folded),
    );
    if (at < 0) return lines;
    const text = `${lines[at].text} ${lines[at + 1].text}`;
    const whole = { ...lines[at], text, cells: [{ text, left: 0, right: text.length }] };
    return [...lines.slice(0, at), whole, ...lines.slice(at + 2)];
}

/** A paste can give each heading, and each word of a wrapped one, a line of its own. */
function unwrapped(given) {
    const lines = withUnitHeadingWhole(given);
    const isShort = ({ text, cells }) => cells.length === 1 && text.split(' ').length <= 3;
    const isListed = lines.length > 3 && lines.filter(isShort).length >= 0.7 * lines.length;
    if (!isListed || lines.some(({ cells }) => cells.length > 1)) return lines;
    const text = lines.map((line) => line.text).join(' ');
    return [{ layout: 'text', width: 1, cells: [{ text, left: 0, right: text.length }] }];
}

/** Beside a line of well parted headings, a run of words is a title or a note, whatever words it has. */
const isTitleAmong = (line, near) =>
    line.cells.length === 1 &&
    line.text.split(' ').length > MAX_HEADING_WORDS &&
    near.some(
        (other) =>
            other.cells.length > 2 &&
            (other.layout === 'grid'
                ? line.cells[0].left === 0
                : other.cells.filter((cell) => overlap(cell, line.cells[0]) > 0).length > 1),
    );

function headerOf(given, body) {
    const lines = unwrapped(given);
    const rows = lines.map(headingsOn);
    const widest = lines.reduce((a, b) => (b.cells.length > a.cells.length ? b : a));
    const isPlaced =
        widest.layout !== 'text' || widest.cells.length > 2 || lines.filter(({ cells }) => cells.length > 1).length > 1;
    const { columns: worded, floating } = isPlaced ? { columns: stacked(rows), floating: [] } : inReadingOrder(rows);
    const isAligned =
        widest.layout === 'page' || (widest.layout === 'grid' && body.every(({ width }) => width >= widest.width));
    const columns = withRolesFromBody(worded, body, isAligned);
    const roles = new Set([...rows.flat(), ...columns].map(({ role }) => role));
    const strong = [...roles].filter((role) => !['other', 'filler'].includes(role));
    if (strong.length < 2 || !(roles.has('name') || roles.has('unit') || (roles.has('result') && roles.has('limit'))))
        return null;

    // Two tables side by side repeat their headings.
    const again = columns.findIndex(
        ({ role, text }, index) =>
            index > 1 && role === 'name' && (text === columns[0].text || columns[index + 1]?.text === columns[1].text),
    );
    return {
        layout: widest.layout,
        width: widest.width,
        printed: given.map(({ text }) => text).join(' '),
        isPlaced,
        isDouble: again > 0,
        columns: withResult(withCompound(again > 0 ? columns.slice(0, again) : columns, body, isAligned)),
        floating,
    };
}

/** Marks the lines that head a table with `isHeader`, and gives every line the `header` that it stands under. */
export function findHeaders(lines) {
    const mayHead = lines.map((line, at) => isHeaderLine(line) || standsOverTable(line, at, lines));
    const headingsBeside = (at) => [at - 1, at + 1].filter((near) => mayHead[near]).map((near) => lines[near]);
    const isSure = lines.map((line, at) => mayHead[at] && !isTitleAmong(line, headingsBeside(at)));
    const isHeading = lines.map(
        (line, at) => isSure[at] || ((isSure[at - 1] || isSure[at + 1]) && isPartOfHeadings(line)),
    );
    let header = null;
    for (let at = 0; at < lines.length;) {
        let end = at;
        while (end < lines.length && end - at < MAX_HEADER_LINES && isHeading[end]) end++;
        const found =
            end > at
                ? headerOf(
                      lines.slice(at, end),
                      bodyFrom(lines, end, (next) => isSure[next]),
                  )
                : null;
        header = found ?? header;
        for (const line of lines.slice(at, Math.max(end, at + 1)))
            Object.assign(line, { header, isHeader: Boolean(found) });
        at = Math.max(end, at + 1);
    }
}

/** The heading over a figure, as it is printed. Null unless its place on the page or in the grid shows it. */
export function headingOver(token, { header, line }) {
    if (line.layout === 'text' || header?.layout !== line.layout) return null;
    const over = header.columns.filter((column) => overlap(column, token) > 0);
    if (over.length !== 1) return null;
    const [{ text }] = over;
    const start = foldText(header.printed).indexOf(text);
    return (start < 0 ? text : header.printed.slice(start, start + text.length)) || null;
}

/** Lines or rows, parted by the headings that they stand under. A header repeated on each page heads one table. */
export function tablesOf(items, keyOf = ({ text }) => text) {
    const tables = new Map();
    for (const item of items) {
        const key = item.header?.columns.map((column) => keyOf(column, item.header)).join();
        if (!tables.has(key)) tables.set(key, []);
        tables.get(key).push(item);
    }
    return [...tables.values()];
}
