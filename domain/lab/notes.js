// What the titles and notes of a report say about its basis and unit. Only a plain statement is believed.
import { ofType } from './tokens.js';
import { BASIS, basesIn, isByMass, isByVolume, readUnit } from './unit.js';

export const ELUATE = /elua|eluiz|cessione|leach|lisciv/;
export const GROUP =
    /metal|idrocarbur|hydrocarbon|\bipa\b|\bpahs?\b|solvent|aromatic|clorurat|fenol|phenol|anion|organic|pesticid|fitofarm|diossin|\bpcb|btex|\bs?vocs?\b|\bpops?\b|altr[ie] |amianto|asbestos|parametri|elementi/;
export const STATES =
    /espress|riferit|riportat|calcolat|determinat|express|report|correct|corrett[ei] per|normalizzat|quoted|si riferiscono|si intendono|basis/;
export const FOOTNOTE = /^(?:\(?[*#§†°^]+\)?|\(\w{1,2}\))/;
export const FIGURES =
    /risultat|valor[ei]|concentrazion|dati|analisi|determinazion|tenor[ei]|result|value|concentration|data|metal/;
const RESULTS =
    /risultati|results|\bdati\b|(?:valori|concentrazioni)(?! (?:limit|soglia|guida|tabellar|di (?:rif|legge)))/;
const DRYNESS = /secc[oah]|anidr[oa]\b|\bdry\b|umidita|moisture/;

const ABBREVIATION = String.raw`["“'(]?\b(?:s\.? ?s|t\.? ?q|s\.u|d\.?w|dm)\b\.?["”')]?`;
// These explain an abbreviation, and say nothing of the rows that lack it.
const LEGEND = new RegExp(
    String.raw`legend(?!.*(?:risultati|results) )|${ABBREVIATION} ?=|(?:^|[.;,] |\t)${ABBREVIATION} ?[:-]|(?:indicat[oaie]|sigla|dicitura|suffisso|abbreviazione|marked|contrassegnat[oaie]|seguit[oaie] da)(?: con| da| with)? ${ABBREVIATION}|${ABBREVIATION} (?:indica|significa|sta per|means|denotes)`,
);
const BY_DEFAULT =
    /(?:salvo|se non|ove non|dove non|tranne (?:ove|dove|se)|unless|except where)(?: \w+)? (?:divers|altriment|otherwise|indicat|specific|stated)\w*(?: (?:indic|specif|stat|not)\w+)?(?: \([^)]*\)| s\.s\.| t\.q\.)?(?![a-z]| (?:con|da|with|[*#§†°^]))|esclusivamente/g;
// The conditions of the sample have no basis, so excepting them limits nothing.
const BUT_CONDITIONS =
    /(?:ad? eccezione|tranne|eccetto|except)(?: (?:d[ei]l?|dell'|il|per|e|for|and)| ?(?:ph|residuo(?: secco)?|umidita|moisture),?)+(?<=ph|secco|residuo|umidita|moisture)(?=\.|$|, (?:sono|are) )/g;
const EXCEPTION = /tranne|eccett|eccezion|except|esclus|salvo|a parte|apart from/;
const CONDITION =
    /\b(?:ove|dove|laddove|qualora|quando|se|caso|possono|puo|richiest\w|solo per|alcun\w|where|when|if|may|some|request\w*|terren[oi]|suol[oi]|sediment\w|soils?)\b/;
const DENIAL = /\b(?:non|not)\b(?![a-z ]*(?:recuper|recover|accredit))/;
// "Il valore di TOC è espresso sul secco" says nothing of the other results.
const OTHER_SUBJECT =
    /\b(?:toc|cot|ceneri|residuo a|umidita|moisture|calorific\w|di (?:riferimento|legge)|soglia|tabellar\w|tabella \d|incertezz\w)\b/;
const SOME_RESULTS =
    /\b(?:di|dei?|del\w*|degli|per|relativ\w+|for|of)\b(?![a-z ']*(?:prov|anali|campion|concentraz|rapport|param|report|sampl))/;
const OF_THIS_TABLE =
    / (?:riportat[ie] )?(?:(?:(?:di|in) questa|[dn]ella (?:presente|seguente)|(?:in|of) (?:this|the following)) (?:sezione|tabella|section|table)|(?:[dn]ella|in the|of the) (?:sezione|tabella|table) (?:seguente|sottostante|che segue|below))/;
const MARKED =
    /(?:contrassegnat|indicat|marcat|segnat|marked)\w* (?:con|da|dal|with|by)(?: il| un)?(?: simbolo)? ["“']?\(?([*#§†°^]+|\w(?=\)))/;
// A road, the name of a waste, another result and the legal limits hold the same words.
const NO_BASIS =
    /\bs\.? ?s\.? ?(?:n[.°]* ?)?\d+(?![\d.,]* ?%)|(?:rifiuto|frazione|fango|residuo urbano) (?:secc|umid|essic+at)[oa]|(?<!\b(?:al|sul|su) )residuo secco(?: a)? ?\d|(?:limit[ei]|\bcsc\b)(?:[^.]|\.(?! [a-z]{1,3} [a-z]{4}))*/g;

let onBasis;

export const isSentence = ({ folded }) =>
    /[a-z)\d]{3}\.$|\. [a-z]{2,} [a-z]+ [a-z]+/.test(folded) && folded.split(' ').length > 5;

const subjectOf = (sentence) => sentence.slice(0, Math.max(0, sentence.search(STATES)));

// "(SS)" is also a province and "MS" an instrument, so letters like these count only beside a unit or a title of results.
const LETTERS = /(?<!(?:kg|%|\bsu|\bsul|\bsulla) ?)\b(?:ss|ms|dm|ar|ww|dw|p\.s|s\.t)\b/g;

// Other ways to say "on dry matter".
const AS_DRY =
    /(?<=(?:riferit|espress|normalizzat|calcolat|riportat)[oaie] )(?:al|ai|sul|sui|alla|sulla) (?:campione (?:secco|essic+ato a 105)|residuo a 105|(?:frazione|matrice) secca|solidi totali)|al netto dell'umidita|(?<!\bnot )moisture[- ]corrected|(?<=corrett[ei] )(?<!\bnon .*)per (?:l'|il (?:contenuto|tenore) di )umidita|(?<=corrected )(?<!\b(?:not|un).*)for (?:the )?(?:moisture|water)(?: content)?/g;

function withoutOthers(folded) {
    const text = folded
        .replace(AS_DRY, 'sul secco')
        .replace(NO_BASIS, '')
        .replace(/(kg|%)(?=[a-z])/g, '$1 ');
    return (GROUP.test(text) || FIGURES.test(text)) && !/\b(?:icp|gc|lc)\b|laborator/.test(text)
        ? text
        : text.replace(LETTERS, '');
}

export const speaksOfDryness = ({ folded }) => DRYNESS.test(withoutOthers(folded));

export const basesOn = ({ folded }) => basesIn(withoutOthers(folded));

/** "sul secco", "mg/kg s.s." or "(s.s.)", as against "campione secco". */
function isPutOnBasis(text) {
    onBasis ??= new RegExp(
        String.raw`(?:^|\b(?:su|sul|sulla|al|alla|a|in|come|on|to|as|base|basis|totalita dei)\b:?(?: an?| the| base)?|kg|%|[(:-]) ?${BASIS}|${BASIS} basis`,
    );
    return onBasis.test(text);
}

const sentencesOf = (folded) =>
    folded
        .replace(BY_DEFAULT, '')
        .replace(BUT_CONDITIONS, '')
        .replace(/\([^()]*=[^()]*\)/g, '')
        .split(/(?<=[a-z)]{3})\. (?=[a-z(*])|; /)
        .filter((sentence) => !LEGEND.test(sentence));

function understoodBasisIn(folded) {
    const sentences = sentencesOf(folded)
        .map(withoutOthers)
        .filter((sentence) => !OTHER_SUBJECT.test(subjectOf(sentence)))
        .filter((sentence) => basesIn(sentence).length > 0);
    const text = sentences.join('. ');
    const bases = basesIn(text);
    if (bases.length === 0 || !(isPutOnBasis(text) || STATES.test(text))) return null;
    if (bases.length > 1) return 'unclear';
    if (bases[0] === 'asReceived')
        return /\bno[nt] (?:\w+ )?(?:riferit|espress|express)/.test(text) ? 'unclear' : 'asReceived';
    // A sample is often dried for the analysis, and its results then given as received.
    const isOfPreparation = /essic|dried/.test(text) && !/espress|riferit|express/.test(text);
    if (isOfPreparation && !/\b(?:su|sul|on)\b/.test(text)) return null;
    const subject = subjectOf(text);
    const isOfSome = SOME_RESULTS.test(subject) || (subject.length > 6 && !FIGURES.test(subject));
    const isLimited = STATES.test(text) && (CONDITION.test(text) || (isOfSome && !GROUP.test(subject)));
    const isPlain = ![DENIAL, EXCEPTION, MARKED].some((pattern) => pattern.test(text));
    return isPlain && !isLimited && !isOfPreparation && isPutOnBasis(text) ? 'dry' : 'unclear';
}

const tiesResultsToDry = (sentence) =>
    RESULTS.test(subjectOf(sentence)) &&
    DRYNESS.test(sentence.slice(sentence.search(STATES))) &&
    !/\bno[nt]\b/.test(subjectOf(sentence));

/**
 * The basis that a folded text gives the results: `dry`, `asReceived`, `unclear`, or null if it gives none. Words that
 * tie the results to dry matter in a way not known here are `unclear`.
 */
export const basisStatedIn = (folded) =>
    understoodBasisIn(folded) ?? (sentencesOf(folded).some(tiesResultsToDry) ? 'unclear' : null);

export function unitOn(line) {
    const inWords = line.tokens
        .filter(({ type }) => type === 'word')
        .flatMap(({ text }) => text.replace(/[()]/g, '').split(' '))
        .filter((word) => word.includes('/'));
    const units = [...ofType(line.tokens, 'unit').map(({ text }) => text), ...inWords]
        .map((text) => readUnit(text)?.unit)
        .filter((unit) => (isByMass(unit) || isByVolume(unit)) && (unit !== '%' || !/\d ?%/.test(line.folded)));
    return new Set(units).size === 1 ? units[0] : null;
}

export const hasMark = (row, mark) =>
    ofType(row.tokens, 'mark').some(({ folded }) => folded.replace(/[()]/g, '') === mark) ||
    row.name.includes(`(${mark})`) ||
    (/\W/.test(mark) && row.name.endsWith(mark));

/** A note on marked rows, as `{ mark, basis, others? }`: "* sul secco", or "sul secco, tranne quelli indicati con °". */
function markedBasisIn(folded) {
    const footnote = FOOTNOTE.exec(folded)?.[0];
    if (footnote)
        return { mark: footnote.replace(/[()]/g, ''), basis: basisStatedIn(folded.slice(footnote.length).trim()) };
    const marked = MARKED.exec(folded);
    if (!marked) return null;
    const at = folded.slice(0, marked.index).search(EXCEPTION);
    const after = basisStatedIn(folded.slice(marked.index + marked[0].length));
    if (at < 0) return basesIn(folded.slice(0, marked.index)).length > 0 ? null : { mark: marked[1], basis: after };
    const others = GROUP.test(folded.slice(0, at)) ? 'unclear' : basisStatedIn(folded.slice(0, at));
    return others && { mark: marked[1], basis: after ?? (others === 'dry' ? 'asReceived' : 'unclear'), others };
}

const NOT_DETECTED_LEGEND =
    /\bn\.? ?d\.?["”']? ?(?:[=:-]|indica|significa) ?(?:analita )?(?:non rileva|not detected|inferiore)/;

/** "n.d." has two meanings, unless the report's legend gives it only that of "not detected". */
export function readNotDetected(lines) {
    const legend = lines.find(({ folded }) => NOT_DETECTED_LEGEND.test(folded));
    if (!legend || /non determin|not determin/.test(legend.folded)) return;
    for (const token of lines.flatMap((line) => (line === legend ? [] : line.tokens)))
        if (token.type === 'value' && /^n\.? ?d\.?$/.test(token.folded)) token.folded = 'n.r.';
}

/** Notes, wherever they stand, that state the `unit` or the `basis` of the whole report or of rows with `marks`. */
export function readNotes(lines) {
    const notes = { marks: [] };
    const state = (basis) => basis && (notes.basis = (notes.basis ?? basis) === basis ? basis : 'unclear');
    const isFree = (line) =>
        line && !line.isTaken && !line.isHeader && (!line.isUnread || isSentence(line)) && !line.isNote;
    lines.forEach((line, at) => {
        if (!isFree(line)) return;
        const next = lines[at + 1];
        const runsOn = isFree(next) && /^[a-z]/.test(next.text) && !/\.$/.test(line.text) && !LEGEND.test(next.folded);
        const folded = runsOn ? `${line.folded} ${next.folded}` : line.folded;
        const marked = markedBasisIn(folded);
        const pointsOn = !lines[at - 1]?.isTaken || /segue|sottostante|following|below/.test(folded);
        if (marked?.basis) {
            notes.marks.push(marked);
            // An exception that no row is seen to carry may have been lost in copying.
            const isSeen = lines.some(({ row }) => row && hasMark(row, marked.mark));
            state(isSeen ? marked.others : marked.others && 'unclear');
            // A mark on a heading or a title does not say how far it reaches.
            const isOverRows = (other) =>
                other.isHeader || (other !== line && !other.isTaken && lines[other.at + 1]?.row);
            const carries = (other) =>
                isOverRows(other) && hasMark({ tokens: other.tokens.slice(1), name: other.text }, marked.mark);
            if (marked.basis !== 'asReceived' && lines.some(carries)) state('unclear');
        } else if (OF_THIS_TABLE.test(folded) && next?.isHeader && pointsOn && !ELUATE.test(folded)) {
            line.tableBasis = basisStatedIn(folded.replace(OF_THIS_TABLE, ''));
            if (!line.tableBasis) return;
            if (GROUP.test(folded)) line.tableBasis = 'unclear';
        } else {
            if (!STATES.test(folded) || !FIGURES.test(folded) || ELUATE.test(folded) || /^(?:i )?limit/.test(folded))
                return;
            const isHeading =
                lines.slice(at + 1, at + 4).some((near) => near.row || near.isHeader) &&
                !isSentence(line) &&
                !/^not[ae]/.test(folded);
            if (isHeading) return;
            const basis = basisStatedIn(folded);
            if (!GROUP.test(folded)) notes.unit ??= unitOn(line);
            if (!GROUP.test(folded) && !OF_THIS_TABLE.test(folded)) state(basis);
            else if (basis && basis !== 'asReceived') state('unclear');
        }
        line.isNote = true;
        if (runsOn) next.isNote = true;
    });
    return notes;
}
