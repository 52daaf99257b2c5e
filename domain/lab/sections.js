// What the headings and notes of a report say about the rows under them: the section, the unit and the basis.
import { hasType, ofType } from './tokens.js';
import { basesIn, isByMass, isByVolume, readUnit } from './unit.js';

export const ELUATE = /elua|eluiz|cessione|leach|lisciv/;
const WASTE =
    /tal[ e]*quale|composizione|(?:sul|del) (?:rifiuto|secco|solido|campione)|sulla sostanza|(?:solid|waste|soil) analysis|total (?:content|conc)|contenuto totale|caratterizzazione/;
export const QUALITY_CONTROL =
    /controll[oi] (?:di |della )?qualita|quality (?:control|assurance)|\bq[ac]\b|\bcq\b|\bbianc(?:o|hi)\b(?! *[,.])|\bblanks?\b|duplicat|surrogat|material[ei] di riferimento|reference material|\b(?:crm|lcs)\b|\bspike/;
const OPINION =
    /^(?:giudizio|parere|pareri|conclusion|opinion|classificazione (?:del|ai|di)|valutazione|verifica del|superament|riepilogo de[il] (?:superament|class)|calcolo del|limiti di (?:legge|riferimento)|valori limite)/;
const GROUP =
    /metal|idrocarbur|hydrocarbon|\bipa\b|\bpahs?\b|solvent|aromatic|clorurat|fenol|phenol|anion|organic|pesticid|fitofarm|diossin|\bpcb|btex|\bs?vocs?\b|\bpops?\b|altr[ie] |amianto|asbestos|parametri|elementi/;
const STATES =
    /espress|riferit|riportat|calcolat|determinat|express|report|correct|quoted|si riferiscono|si intendono|basis/;
const FIGURES = /risultat|valor[ei]|concentrazion|dati|result|value|concentration|data|metal/;
const FOOTNOTE = /^(?:\(?[*#§†°^]+\)?|\(\w{1,2}\))/;
const LEGEND = /=|^(?:s\.? ?s\.?|t\.? ?q\.?|s\.u\.|d\.?w\.?) ?[:-]|legenda/;

const isSentence = ({ folded }) =>
    /[a-z)\d]{3}\.$|\. [a-z]{2,} [a-z]+ [a-z]+/.test(folded) && folded.split(' ').length > 5;
const isLabelled = ({ folded }) =>
    /^(?:descrizione|committente|oggetto|campion|analisi richiest|prove richiest|matrice|tipo|note|aspetto|colore|sample|client|project|denominazione|luogo|produttore|codice)/.test(
        folded,
    );

const isTitle = (line) =>
    !line.isHeader && line.tokens.length < 6 && line.tokens.every(({ type }) => type === 'word' || type === 'mark');

function unitOn(line) {
    const inWords = line.tokens
        .filter(({ type }) => type === 'word')
        .flatMap(({ text }) => text.replace(/[()]/g, '').split(' '))
        .filter((word) => word.includes('/'));
    const units = [...ofType(line.tokens, 'unit').map(({ text }) => text), ...inWords]
        .map((text) => readUnit(text)?.unit)
        .filter((unit) => (isByMass(unit) || isByVolume(unit)) && (unit !== '%' || !/\d ?%/.test(line.folded)));
    return new Set(units).size === 1 ? units[0] : null;
}

const basesOn = ({ folded }) =>
    basesIn(folded.replace(/(kg|%)(?=[a-z])/g, '$1 ').replace(/residuo secco(?: a)? ?\d|limit[ei].*/g, ''));

/** Notes, wherever they stand, that state the unit or the basis of the whole report or of marked rows. */
function readNotes(lines) {
    const notes = { marks: [] };
    lines.forEach((line, at) => {
        if (line.isTaken || line.isHeader || line.isUnread) return;
        const next = lines[at + 1];
        const runsOn = next && !next.isTaken && /^[a-z]/.test(next.text) && !/\.$/.test(line.text);
        const folded = runsOn ? `${line.folded} ${next.folded}` : line.folded;
        const bases = basesOn({ folded });
        const mark = FOOTNOTE.exec(folded)?.[0];
        if (mark && bases.length === 1 && !LEGEND.test(folded.slice(mark.length + 3)))
            return notes.marks.push({ mark: mark.replace(/[()]/g, ''), basis: bases[0] });
        if (!STATES.test(folded) || !FIGURES.test(folded) || ELUATE.test(folded) || /^(?:i )?limit/.test(folded))
            return;
        const isHeading = lines.slice(at + 1, at + 4).some((near) => near.row || near.isHeader) && !isSentence(line);
        if (isHeading) return;
        const isPartial =
            bases.length > 1 ||
            GROUP.test(folded) ||
            /tranne|eccett|eccezion|except|esclus/.test(folded.replace(/except where|esclusivamente/, ''));
        if (bases.includes('dry') && (isPartial || notes.basis === 'asReceived')) notes.isBasisUnclear = true;
        if (bases.length === 1 && !isPartial) notes.basis = bases[0];
        if (!GROUP.test(folded)) notes.unit ??= unitOn(line);
        line.isNote = true;
    });
    return notes;
}

function isOnEluate({ columns }, role) {
    const headings = columns.filter((column) => column.role === role);
    return headings.length > 0 && headings.every(({ text }) => ELUATE.test(text));
}

function sectionOpenedBy(line) {
    const start = line.folded.split(/\s/).slice(0, 8).join(' ');
    if (
        FOOTNOTE.test(line.folded) ||
        (line.tokens[0]?.type === 'method' && !/cessione|elua/.test(start)) ||
        isLabelled(line)
    )
        return null;
    if (line.isHeader) return ['name', 'result'].some((role) => isOnEluate(line.header, role)) ? 'eluate' : null;
    if (ELUATE.test(start)) return 'eluate';
    if (isSentence(line)) return null;
    if (QUALITY_CONTROL.test(start)) return 'qualityControl';
    if (OPINION.test(start) && line.cells.length === 1) return 'opinion';
    return WASTE.test(start) ? 'waste' : null;
}

/** A report that speaks of dry matter, though no row was found to be on it, says so in a way that was not understood. */
function doubtUnexplainedDry(lines) {
    const rows = lines.flatMap(({ row }) => row ?? []);
    const namesDry = (line) => basesOn(line).includes('dry') && !line.name?.parameter?.id.endsWith('matter');
    const isExplained =
        rows.some(({ stated }) => stated.basis) ||
        lines.some((line) => (line.isTaken || line.isHeader) && namesDry(line));
    if (isExplained || !lines.some((line) => namesDry(line) && !LEGEND.test(line.folded))) return;
    rows.forEach(({ stated }) => (stated.isBasisUnclear = true));
}

/** Gives each row its `section` (shared by its neighbours) and the `stated` unit and basis that stand over it. */
export function findSections(lines) {
    const notes = readNotes(lines);
    const pageTitles = new Set();
    let section = { kind: 'waste', rows: [] };
    let [general, group, rowCount] = [{}, {}, 0];

    for (const line of lines) {
        if (line.row) {
            const marks = ofType(line.row.tokens, 'mark').map(({ folded }) => folded.replace(/[()]/g, ''));
            const marked = notes.marks.find(({ mark }) => marks.includes(mark) || line.row.name.includes(`(${mark})`));
            const basis = marked?.basis ?? group.basis ?? general.basis;
            line.row.stated = {
                unit: group.unit ?? general.unit ?? (section.kind === 'eluate' ? null : notes.unit),
                basis: basis ?? notes.basis,
                isUnitUnclear: Boolean(group.unit && group.mayHaveEnded),
                isBasisUnclear: Boolean(
                    basis
                        ? !marked && group.basis && group.mayHaveEnded
                        : notes.isBasisUnclear || general.isBasisUnclear,
                ),
            };
            line.row.section = section;
            line.row.followsHeading = section.hasSubheading;
            section.rows.push(line.row);
            rowCount++;
            continue;
        }
        if (line.isTaken || line.isUnread) continue;
        if (rowCount === 0) pageTitles.add(line.folded);
        else if (pageTitles.has(line.folded) && !line.isHeader) {
            if (section.rows.length === 0) section.isUnsure = true;
            if (section.kind === 'opinion') section = { kind: 'waste', rows: [] };
            if (!GROUP.test(line.folded)) continue;
        }

        const kind = sectionOpenedBy(line);
        const isGroup =
            GROUP.test(line.folded) &&
            !line.isHeader &&
            !isLabelled(line) &&
            !isSentence(line) &&
            line.tokens[0].type !== 'method';
        if (
            kind &&
            (kind !== section.kind || kind === 'waste') &&
            (rowCount > 0 || kind === 'eluate' || kind === 'waste')
        ) {
            if (kind === 'eluate' || section.kind === 'eluate') general = {};
            group = {};
            section = {
                kind,
                rows: [],
                isFirst: rowCount === 0,
                isUnsure: isSentence(line) || (kind === 'eluate' && WASTE.test(line.folded)),
            };
        } else if (isGroup || line.isHeader) section.hasSubheading = section.rows.length > 0;
        if (isGroup) group = {};
        else if (isTitle(line) && lines[line.at + 1]?.row && lines[line.at - 1]?.isTaken) group.mayHaveEnded = true;
        if (
            line.isHeader ||
            line.isNote ||
            isLabelled(line) ||
            LEGEND.test(line.folded.replace(/l\/s ?=/, '')) ||
            FOOTNOTE.test(line.folded) ||
            hasType(line.tokens.slice(0, 1), 'method', 'note')
        )
            continue;

        const [unit, bases] = [unitOn(line), basesOn(line)];
        const scope = isGroup ? group : general;
        if (isSentence(line) && !STATES.test(line.folded)) continue;
        if (unit && !/limit/.test(line.folded)) scope.unit = unit;
        if (bases.length === 1) scope.basis = bases[0];
        if (bases.length > 1) general.isBasisUnclear = true;
        if (!isGroup && (unit || bases.length === 1)) group = {};
    }
    doubtUnexplainedDry(lines);
}
