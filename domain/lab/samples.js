// Tells the rows of a file's main sample from those of other samples and of quality checks.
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
    if (line.layout !== 'text') return line.cells.find(isLabel)?.text ?? '';
    return column === header.columns[0] && line.name?.start > 0 ? line.tokens[0].text : '';
}

/** A row's number or a test's code changes on every row, and a sample's code does not. */
const areSampleCodes = (labels) =>
    labels.every((label) => /^(?=.*\d)(?!\d{1,2}$)\S+$/.test(label)) &&
    2 * labels.filter((label, at) => at > 0 && label !== labels[at - 1]).length < labels.length;

/** The labels in the columns that name the sample, as `{ row, source, label }`. `rows` stand under the same headings. */
function labelsInColumns(rows) {
    const { columns } = rows[0].header;
    const nameAt = columns.findLastIndex(({ role }) => role === 'name');
    return columns.flatMap(({ role, text }, at) => {
        if (!['text', 'other'].includes(role) && !(role === 'name' && at < nameAt) && !OF_KIND.test(text)) return [];
        const labels = filledDown(rows.map((row) => labelUnder(row, row.header.columns[at])));
        const isFigures = labels.some((label) => /^[<≤]|^\d+,\d+$/.test(label)) && at > nameAt;
        const isUnknown = at < nameAt && !OF_TEST.test(text) && phrasesIn(text).every((own) => own.role === 'other');
        const namesSample =
            (OF_SAMPLE.test(text) && !isFigures) ||
            (OF_KIND.test(text) && labels.some((label) => /^(?:n|s|smp|sa|reg|trg|sample|campione)$/i.test(label))) ||
            (isUnknown && areSampleCodes(labels));
        return namesSample ? rows.map((row, own) => ({ row, source: `column ${text}`, label: labels[own] })) : [];
    });
}

/** The label of most rows, or the first of those that tie. */
function mainLabel(labels) {
    const counts = new Map();
    for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
    return [...counts].reduce((a, b) => (b[1] > a[1] ? b : a))[0];
}

/** The labels that titles such as "Campione: S2", and report numbers, give the rows under them. */
function labelsInTitles(lines) {
    const [seen, current] = [new Map(), new Map()];
    let hasRows = false;
    return lines.flatMap((line) => {
        const { row, folded, text, reportNumber } = line;
        hasRows ||= Boolean(row);
        const [whole, title, label] = (!line.isTaken && !line.isHeader && TITLE.exec(folded)) || [];
        if (title) {
            const known = seen.get(title) ?? [];
            // A later page can repeat the title shortened, or with "(segue)".
            const same = known.find((own) => own.label.startsWith(`${label} `) || `${label} `.startsWith(own.label));
            const { printed } =
                same ?? ((!hasRows && known[0]) || { printed: text.slice(whole.length - label.length, whole.length) });
            if (!same) seen.set(title, [...known, { label: `${label} `, printed }]);
            current.set(title, printed);
        }
        if (reportNumber) current.set('report', reportNumber);
        return row ? [...current].map(([source, own]) => ({ row, source, label: own, isFirstMain: true })) : [];
    });
}

/** Whether a cell of the row is a laboratory's code for a blank, a duplicate or a standard. */
export const hasCheckCode = ({ line }) => line.cells.some(({ text }) => CHECK.test(text.toLowerCase()));

/**
 * Where a file holds several samples, a map from each row to its `{ sample, isMain }`; otherwise an empty one. `onWaste`
 * are the rows that tell the samples, since an eluate can have a code of its own. Its `sample` is then null.
 */
export function samplesOf(rows, onWaste, lines) {
    const sources = new Map();
    const inColumns = tablesOf(rows.filter(({ header }) => header)).flatMap(labelsInColumns);
    for (const { row, source, label, isFirstMain } of [...labelsInTitles(lines), ...inColumns]) {
        if (!sources.has(source)) sources.set(source, { labels: new Map(), isFirstMain });
        sources.get(source).labels.set(row, label);
    }
    const telling = [...sources.values()].flatMap(({ labels, isFirstMain }) => {
        const ofWaste = onWaste.flatMap((row) => labels.get(row) ?? []);
        return new Set(ofWaste).size > 1 ? { labels, main: isFirstMain ? ofWaste[0] : mainLabel(ofWaste) } : [];
    });
    if (telling.length === 0) return new Map();
    const nameOf = (labels) => [...new Set(labels)].filter(Boolean).join(' · ') || '–';
    const sampleOf = (row) => nameOf(telling.map(({ labels, main }) => labels.get(row) ?? main));
    const [samples, main] = [new Set(onWaste.map(sampleOf)), nameOf(telling.map((own) => own.main))];
    return new Map(
        rows.map((row) => [
            row,
            { sample: samples.has(sampleOf(row)) ? sampleOf(row) : null, isMain: sampleOf(row) === main },
        ]),
    );
}
