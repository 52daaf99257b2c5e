// Tells the rows of a file's main sample from those of other samples and of quality checks.
import { foldText } from '../text.js';
import { tablesOf } from './header.js';
import { phrasesIn } from './headings.js';
import { overlap } from './tokens.js';

const OF_SAMPLE =
    /camp(?:ion[ei]|\b)|sampl(?:e|_)|accettaz|\br\.?d\.?p\b|rapporto|report\b|certificat|\bpunto|sondaggio|location|lotto|cumulo|profondita|depth|\blab\W*(?:id|n[or]|ref)|\b[ce]er\b/;
const OF_KIND = /^(?:tipo(?:logia)?|type)(?: (?:di )?(?:riga|record|dato))?$|\bq[ac]\b|(?:result|record) type/;
const OF_TEST = /metod|method|prova|param|anali|analy|test|cas\b|grupp|group|sezion|strument|instrum|batch|dat[ae]\b/;
const CHECK =
    /^(?:mb|blk|blnk|bl|dup|msd|lcsd|[ci]c[vb]|std|controllo|replica)(?:[-_ ]?\d[\w/-]*)?$|\d[-_ ](?:dup|msd?)$/;
const TITLE =
    /^((?:(?:id|codice|cod\.|sigla|descrizione|denominazione|n[.°]*|lab|client) ?)?(?:campione|sample)(?: (?:id|no\.?|n[.°]*|ref\.?|name|number))?|punto di (?:prelievo|campionamento))(?:\s?[:\t]\s*| (?=\S*\d|[a-z]$))([^\t]+)/;

/** A cell that is mostly empty is merged, and holds for the rows under it. */
function filledDown(labels) {
    if (2 * labels.filter(Boolean).length > labels.length) return labels;
    let last = labels.find(Boolean) ?? '';
    return labels.map((label) => (last = label || last));
}

function labelUnder({ line, header }, column) {
    const isLabel = (cell) => overlap(cell, column) > 0 && !(line.name && overlap(cell, line.name) > 0);
    if (line.layout !== 'text') return foldText(line.cells.find(isLabel)?.text ?? '');
    return column === header.columns[0] && line.name?.start > 0 ? line.tokens[0].folded : '';
}

/** A row's number or a test's code changes on every row, and a sample's code does not. */
const areSampleCodes = (labels) =>
    labels.every((label) => /^(?=.*\d)(?!\d{1,2}$)\S+$/.test(label)) &&
    2 * labels.filter((label, at) => at > 0 && label !== labels[at - 1]).length < labels.length;

/** For each column that names the sample, its label on each of `rows`, which stand under the same headings. */
function labelColumns(rows) {
    const { columns } = rows[0].header;
    const nameAt = columns.findLastIndex(({ role }) => role === 'name');
    return columns.flatMap(({ role, text }, at) => {
        if (!['text', 'other'].includes(role) && !(role === 'name' && at < nameAt) && !OF_KIND.test(text)) return [];
        const labels = filledDown(rows.map((row) => labelUnder(row, row.header.columns[at])));
        const isFigures = labels.some((label) => /^[<≤]|^\d+,\d+$/.test(label)) && at > nameAt;
        const isUnknown = at < nameAt && !OF_TEST.test(text) && phrasesIn(text).every((own) => own.role === 'other');
        const namesSample =
            (OF_SAMPLE.test(text) && !isFigures) ||
            (OF_KIND.test(text) && labels.some((label) => /^(?:n|s|smp|sa|reg|trg|sample|campione)$/.test(label))) ||
            (isUnknown && areSampleCodes(labels));
        return namesSample ? [labels] : [];
    });
}

/** The label of most rows, or the first of those that tie. */
function mainLabel(labels) {
    const counts = new Map();
    for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
    return [...counts].reduce((a, b) => (b[1] > a[1] ? b : a))[0];
}

/** The rows under a title such as "Campione: S2", where the same title named another sample over the first row. */
function underOtherTitle(lines) {
    const [first, other] = [new Map(), new Set()];
    let hasRows = false;
    return lines.flatMap((line) => {
        hasRows ||= Boolean(line.row);
        const [, title, label] = (!line.isTaken && !line.isHeader && TITLE.exec(line.folded)) || [];
        if (title && (!hasRows || !first.has(title))) first.set(title, [...(first.get(title) ?? []), `${label} `]);
        // A later page can repeat the title shortened, or with "(segue)".
        const isSame = (own) => own.startsWith(`${label} `) || `${label} `.startsWith(own);
        if (title) other[first.get(title).some(isSame) ? 'delete' : 'add'](title);
        return other.size > 0 ? (line.row ?? []) : [];
    });
}

/** Whether a cell of the row is a laboratory's code for a blank, a duplicate or a standard. */
export const hasCheckCode = ({ line }) => line.cells.some(({ text }) => CHECK.test(text.toLowerCase()));

/** Those of `rows` that a column or a title gives to another sample than the main one. */
export function rowsOfOtherSamples(rows, lines) {
    const byColumn = tablesOf(rows.filter(({ header }) => header)).flatMap((table) =>
        labelColumns(table).flatMap((labels) => {
            const main = mainLabel(labels);
            return table.filter((_, at) => labels[at] !== main);
        }),
    );
    const others = new Set([...byColumn, ...underOtherTitle(lines)]);
    return new Set(rows.filter((row) => others.has(row)));
}
