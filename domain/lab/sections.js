// What the headings and notes of a report say about the rows under them: the section, the unit and the basis.
import { tablesOf } from './header.js';
import { PAGE_NUMBER } from './lineKinds.js';
import {
    basesOn,
    basisStatedIn,
    ELUATE,
    FIGURES,
    FOOTNOTE,
    GROUP,
    hasMark,
    isSentence,
    readNotes,
    speaksOfDryness,
    STATES,
    unitOn,
} from './notes.js';
import { hasType } from './tokens.js';

const MAX_BREAK_LINES = 25;
const WASTE =
    /tal[ e]*quale|composizione|(?:sul|del) (?:rifiuto|secco|solido|campione)|sulla sostanza|(?:solid|waste|soil) analysis|total (?:content|conc)|contenuto totale|caratterizzazione/;
export const QUALITY_CONTROL =
    /controll[oi] (?:di |della )?qualita|quality (?:control|assurance)|\bq[ac]\b|\bcq\b|\bbianc(?:o|hi)\b(?! *[,.])|\bblanks?\b|duplicat|surrogat|material[ei] di riferimento|reference material|\b(?:crm|lcs)\b|\bspike/;
const OPINION =
    /^(?:giudizio|parere|pareri|conclusion|opinion|classificazione (?:del|ai|di)|valutazione|verifica del|superament|riepilogo de[il] (?:superament|class)|calcolo del|limiti di (?:legge|riferimento)|valori limite)/;
const LEACHING_WORDS =
    /\bl\/s ?[=:]? ?(?:2|8|10)\b|\b10:1\b|\btclp\b|\brilascio (?:in|a)\b|(?:test|prova) di rilascio|quantita (?:cedut|rilasciat)|estratto acquoso/;
// Straight over a table's headings, these say what the table is of.
const LEACHING_HEAD = /12457|^(?:campione|matrice|tipo di prova|matrix):?\s(?:eluato|test di cessione|leachate)\b/;
const ELSEWHERE = /(?:vedi|\bin) allegato\W*$|non (?:richiest|eseguit|effettuat)/;
// A line that only says that a leaching test was, or was not, done.
const MENTION = /eseguit|effettuat|\bved|allegat|richiest|in corso|conform|\b(?:si|no|non|not|see|done)\b/;

const isLabelled = ({ folded }) =>
    /^(?:descrizione|committente|oggetto|campion|analisi richiest|prove richiest|matrice|tipo|note|aspetto|colore|sample|client|project|denominazione|luogo|produttore|codice)/.test(
        folded,
    );

const isTitle = (line) =>
    !line.isHeader && line.tokens.length < 6 && line.tokens.every(({ type }) => type === 'word' || type === 'mark');

function isOnEluate({ columns }, role) {
    const headings = columns.filter((column) => column.role === role);
    return headings.length > 0 && headings.every(({ text }) => ELUATE.test(text));
}

function sectionOpenedBy(line, next) {
    const isOverTable = next?.isHeader || next?.isTaken;
    if (next?.isHeader && !line.isHeader && LEACHING_HEAD.test(line.folded) && !isSentence(line)) return 'eluate';
    const start = line.folded.split(/\s/).slice(0, 8).join(' ');
    if (
        FOOTNOTE.test(line.folded) ||
        (line.tokens[0]?.type === 'method' && !/cessione|elua/.test(start)) ||
        isLabelled(line)
    )
        return null;
    if (line.isHeader) return ['name', 'result'].some((role) => isOnEluate(line.header, role)) ? 'eluate' : null;
    if (
        ELUATE.test(start) ||
        (!isSentence(line) &&
            (LEACHING_WORDS.test(start) ||
                (isOverTable && [ELUATE, LEACHING_WORDS].some((words) => words.test(line.folded)))))
    )
        return ELSEWHERE.test(line.folded) ? null : 'eluate';
    if (isSentence(line)) return null;
    if (QUALITY_CONTROL.test(start)) return 'qualityControl';
    if (OPINION.test(start) && line.cells.length === 1) return 'opinion';
    return WASTE.test(start) ? 'waste' : null;
}

/** Whether the line stands in a page break inside one table: between its rows are only repeated lines and labels. */
function isOfPageBreak({ at }, lines) {
    const before = lines.slice(Math.max(0, at - MAX_BREAK_LINES), at).findLast((line) => line.isTaken);
    const after = lines.slice(at, at + MAX_BREAK_LINES).find((line) => line.isTaken);
    const between = before && after ? lines.slice(before.at + 1, after.at) : [];
    const isRepeated = (line) => lines.some((other) => other.at < before.at && other.folded === line.folded);
    return (
        between.some(({ folded }) => PAGE_NUMBER.test(folded)) &&
        tablesOf([before, after]).length === 1 &&
        between.every(
            (line) => PAGE_NUMBER.test(line.folded) || /rapporto|report/.test(line.folded) || isRepeated(line),
        )
    );
}

/** A line that speaks of dry matter, and set no basis, may say that of the results in a way that was not understood. */
function doubtUnexplainedDry(lines) {
    const rows = lines.flatMap(({ row }) => row ?? []);
    const isOfMatter = (line) => line.name?.parameter?.id.endsWith('matter');
    const namesDry = (line) => basesOn(line).includes('dry') && !isOfMatter(line);
    const applied = new Set(lines.filter((line) => line.isNote || line.setsBasis).map(({ folded }) => folded));
    const isDryTitle = (line, next) =>
        /^(?:[a-z]+ ){0,4}[a-z]+\W*$/.test(line.folded) && (next?.isHeader || next?.row) && speaksOfDryness(line);
    const unused = lines.filter(
        (line) =>
            !line.isTaken &&
            !line.isHeader &&
            !applied.has(line.folded) &&
            !isOfMatter(line) &&
            (['dry', 'unclear'].includes(basisStatedIn(line.folded)) || isDryTitle(line, lines[line.at + 1])),
    );
    // Where some rows are on dry matter, a bare "s.s." may have strayed from one of them.
    const isExplained =
        !unused.some(({ folded }) => FIGURES.test(folded) && !ELUATE.test(folded)) &&
        (rows.some(({ stated }) => stated.basis) ||
            lines.some((line) => (line.isTaken || line.isHeader) && namesDry(line)));
    if (unused.length > 0 && !isExplained) rows.forEach(({ stated }) => (stated.isBasisUnclear ||= !stated.basis));
}

/** Gives each row its `section` (shared by its neighbours) and the `stated` unit and basis that stand over it. */
export function findSections(lines) {
    const notes = readNotes(lines);
    const pageTitles = new Set();
    let section = { kind: 'waste', rows: [] };
    let [general, table, group, rowCount] = [{}, {}, {}, 0];

    for (const line of lines) {
        if (line.row) {
            const marked = notes.marks.find(({ mark }) => hasMark(line.row, mark));
            const basis = marked?.basis ?? group.basis ?? table.basis ?? general.basis ?? notes.basis;
            line.row.stated = {
                unit: group.unit ?? general.unit ?? (section.kind === 'eluate' ? null : notes.unit),
                basis: basis === 'unclear' ? null : basis,
                isUnitUnclear: Boolean(group.unit && group.mayHaveEnded),
                isBasisUnclear: basis === 'unclear' || Boolean(!marked && group.basis && group.mayHaveEnded),
            };
            line.row.section = section;
            line.row.followsHeading = section.hasSubheading;
            section.rows.push(line.row);
            rowCount++;
            continue;
        }
        if (line.isTaken) continue;
        // A title can be unread for a figure in it, and must not then leave the rows under it in the wrong section.
        if (line.isUnread) {
            const mayBeTitle = line.name && !line.name.parameter?.cas && line.cells.length === 1;
            const kind = mayBeTitle && sectionOpenedBy(line, lines[line.at + 1]);
            if (kind && kind !== section.kind && kind !== 'waste')
                section = { kind, rows: [], isFirst: rowCount === 0, title: line.folded, isUnsure: true };
            if (mayBeTitle && basisStatedIn(line.folded) && (GROUP.test(line.folded) || lines[line.at + 1]?.isHeader))
                group = { basis: 'unclear' };
            continue;
        }
        // A note on "this table" is sure only as far as the next words between its rows.
        if (line.tableBasis) table = { basis: line.tableBasis, start: rowCount };
        else if (rowCount > table.start && (line.name || line.isHeader) && !isOfPageBreak(line, lines))
            table.basis = 'unclear';
        if (rowCount === 0) pageTitles.add(line.folded);
        else if (pageTitles.has(line.folded) && !line.isHeader) {
            if (section.rows.length === 0) section.isUnsure = true;
            if (section.kind === 'opinion') section = { kind: 'waste', rows: [] };
            if (!GROUP.test(line.folded)) continue;
        }

        const kind = sectionOpenedBy(line, lines[line.at + 1]);
        const isGroup =
            GROUP.test(line.folded) &&
            !line.isHeader &&
            !isLabelled(line) &&
            !isSentence(line) &&
            line.tokens[0].type !== 'method';
        if (
            kind &&
            (kind !== section.kind || kind === 'waste' || (section.isFirst && rowCount > 0 && !line.isHeader)) &&
            (rowCount > 0 || kind === 'eluate' || kind === 'waste')
        ) {
            if (kind === 'eluate' || section.kind === 'eluate') general = {};
            group = {};
            section = {
                kind,
                rows: [],
                isFirst: rowCount === 0,
                title: line.folded,
                isUnsure:
                    isSentence(line) || (kind === 'eluate' && (WASTE.test(line.folded) || MENTION.test(line.folded))),
            };
        } else if (isGroup || line.isHeader) section.hasSubheading = section.rows.length > 0;
        if (isGroup) group = {};
        else if (isTitle(line) && lines[line.at + 1]?.row && lines[line.at - 1]?.isTaken) group.mayHaveEnded = true;
        if (
            line.isHeader ||
            line.isNote ||
            isLabelled(line) ||
            /=|legenda/.test(line.folded.replace(/l\/s ?=/, '')) ||
            FOOTNOTE.test(line.folded) ||
            hasType(line.tokens.slice(0, 1), 'method', 'note')
        )
            continue;

        const [unit, basis] = [unitOn(line), basisStatedIn(line.folded)];
        const scope = isGroup ? group : general;
        if (isSentence(line) && !STATES.test(line.folded)) continue;
        if (unit && !/limit/.test(line.folded)) scope.unit = unit;
        if (basis) scope.basis = basis;
        const isOverRows = lines.slice(line.at + 1, line.at + 4).some((near) => near.isTaken || near.isHeader);
        line.setsBasis = Boolean(basis) && (rowCount === 0 || isOverRows);
        if (!isGroup && (unit || basis)) group = {};
    }
    doubtUnexplainedDry(lines);
}
