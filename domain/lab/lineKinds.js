// What a line looks like, judged from the line alone.
import { hasType, ofType } from './tokens.js';

const MAX_NAME_WORDS = 11;
export const NOT_A_RESULT =
    /^(?:(?:pag(?:ina|e)?|foglio|mod|rev(?:isione)?|tel(?:efono)?|fax|via|p\.? ?iva|codice|c\.?e\.?r|e\.?e\.?r|ewc|rapporto|report|certificat[oe]|dat[ae]|campion(?:[ei]|amento|ato)|sampl(?:es?|ed|ing)|verbale|committente|cliente?|produttore|ordine|order|lotto|quantita|lab|laborator(?:io|y)|accettazione|job|project|(?:top |bottom )?depth|profondita|nr|segue|allegato|tab(?:ella|le)?|not[ae]|iscri[a-z]*|cap|ora)(?![a-z])|cod\.|n[°.]|k$|temperatura (?:al|di|del|in)\S* ?(?:ricev|arriv|trasp|accett|camp|conserv))/;
export const SENTENCE =
    /\b(?:sono|risulta(?:no)?|supera(?:no)?|viene|stat[aei]|is|are|was|were|exceeds?|espress[ei]|pari|corrisponde)\b|^(?:il|la|lo|le|i|gli|the|per|si)\s|^l['’]|\sè(?:\s|$)|(?:confidenza|copertura|probabilità|confidence)/;
export const LEACHING_TITLE =
    /^(?:(?:test|prov[ae]|analisi|risultati|parametri|determinazioni)\b.*)?(?:cessione|eluat|eluiz|lisciv|leach)/;
const FOOTNOTE = /^(?:\(?[*#§†°^]+\)?|\(\w{1,2}\)) ?\S+ (?:\S+ )*(?:riferit|espress|calcolat|determinat|eseguit)/;
export const PAGE_NUMBER = /\b(?:pag(?:ina|e|\.)?|foglio) \d+ ?(?:di|of|\/) ?\d/;
export const LEGEND = /^(?:[<≤] ?[a-z.]+|n\.? ?[rdq]\.?) ?[:=] ?[a-z]/;
const REFERENCE = /\b(?:rapporto|report|certificato)\b[a-z /]* n[a-z.°]* ?\w*\d|\b(?:rif|ref|prot)\. ?\d[\w/-]*$/;
const SAMPLE_WEIGHT = /^\D*\d[\d.,]*\s(?:k?g|m?l|litri)\.?$/;
const SIDE_ROLES = ['method', 'uncertainty', 'text'];
export const GROUP_KINDS = ['sum', 'hydrocarbon', 'general'];

export const hasFigure = (line) => hasType(line.rest, 'value');
export const isBareName = (line) => Boolean(line?.name) && !line.isHeader && !line.isTaken && !hasFigure(line);
export const isContinuation = (text) =>
    /^(?:COME|ESPRESS[OI]|COMPOSTI \(|SUOI|TOTAL[EI] \()/.test(text) ||
    /^(?:\(.*[a-zA-Z]|[a-z]{2}|[aei] |C ?[\d<>≤]|\d+ ?°|[^(]*\)$)/.test(text);
export const isUnfinished = (text) =>
    text.split('(').length > text.split(')').length || /(?:[-,+]| (?:di|a|e|come|da|of|and))$/.test(text);
const isLeachingTitle = ({ folded }) => LEACHING_TITLE.test(folded) && !/g ?\/ ?(?:l|kg)\b/.test(folded);
/** A label, a title, a footnote or a page's footer. */
export const isFurniture = ({ folded, isPart }) =>
    isLeachingTitle({ folded }) ||
    (NOT_A_RESULT.test(folded) && !isPart) ||
    /\bk ?= ?2|^(?:\(\w?\W*\))?[^(\t]*(?:accreditat|subappalt)|\bp\.? ?iva\b/.test(folded) ||
    [FOOTNOTE, LEGEND, PAGE_NUMBER, REFERENCE, SAMPLE_WEIGHT].some((pattern) => pattern.test(folded));
export const isProse = (line) =>
    isFurniture(line) ||
    SENTENCE.test(line.name.text.toLowerCase()) ||
    line.name.text.split(' ').length > MAX_NAME_WORDS;
export const isLoose = (line) => Boolean(line) && !line.name && !line.isHeader && !line.isTaken;

/** The nearest line in a direction that holds a name or a figure. */
export function neighbour(lines, from, step) {
    for (let at = from + step; lines[at] && Math.abs(at - from) <= 8; at += step) {
        if (lines[at].isHeader || lines[at].name || hasFigure(lines[at])) return lines[at];
    }
    return null;
}

/** On a page, figures that wrapped in the column of the method or the uncertainty are no result. */
export function isInSideColumns({ layout, header, rest }) {
    if (layout !== 'page' || !header?.columns.some(({ role }) => role === 'result')) return false;
    const middle = ({ left, right }) => (left + right) / 2;
    const distance = (column, token) => Math.max(column.left - middle(token), middle(token) - column.right);
    const nearest = (token) => header.columns.reduce((a, b) => (distance(b, token) < distance(a, token) ? b : a));
    return !hasType(rest, 'unit') && ofType(rest, 'value').every((token) => SIDE_ROLES.includes(nearest(token).role));
}
