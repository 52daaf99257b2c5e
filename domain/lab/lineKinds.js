// What a line looks like, judged from the line alone.
import { hasType } from './tokens.js';

const MAX_NAME_WORDS = 11;
export const NOT_A_RESULT =
    /^(?:pag|page|foglio|mod\b|rev\b|tel|fax|via\b|p\.? ?iva|cod(?:ice|\.)|c\.?e\.?r|e\.?e\.?r|ewc|rapporto|report|certificat|data|date|campion|sample|verbale|committente|client|produttore|ordine|order|lotto|quantita\b|lab\b|laborator|accettazione|job|project|(?:top |bottom )?depth|profondita|n[°.r]|segue|allegato|tab|not[ae]\b|k$|iscri|cap\b|ora\b|temperatura (?:al|di|del|in)\S* ?(?:ricev|arriv|trasp|accett|camp|conserv))/;
export const SENTENCE =
    /\b(?:sono|risulta(?:no)?|supera(?:no)?|viene|stat[aei]|is|are|was|were|exceeds?|espress[ei]|pari|corrisponde)\b|^(?:il|la|lo|le|i|gli|the|per|si)\s|^l['’]|\sè(?:\s|$)|(?:confidenza|copertura|probabilità|confidence)/;
export const LEACHING_TITLE =
    /^(?:(?:test|prov[ae]|analisi|risultati|parametri|determinazioni)\b.*)?(?:cessione|eluat|eluiz|lisciv|leach)/;
const FOOTNOTE = /^(?:\(?[*#§†°^]+\)?|\(\w{1,2}\)) ?\S+ (?:\S+ )*(?:riferit|espress|calcolat|determinat|eseguit)/;
export const GROUP_KINDS = ['sum', 'hydrocarbon', 'general'];

export const hasFigure = (line) => hasType(line.rest, 'value');
export const isBareName = (line) => Boolean(line?.name) && !line.isHeader && !line.isTaken && !hasFigure(line);
export const isContinuation = (text) =>
    /^(?:COME|ESPRESS[OI]|COMPOSTI \(|SUOI|TOTAL[EI] \()/.test(text) ||
    /^(?:\(.*[a-zA-Z]|[a-z]{2}|[aei] |C ?[\d<>≤]|\d+ ?°|[^(]*\)$)/.test(text);
export const isUnfinished = (text) =>
    text.split('(').length > text.split(')').length || /(?:[-,+]| (?:di|a|e|come|da|of|and))$/.test(text);
const isLeachingTitle = ({ folded }) => LEACHING_TITLE.test(folded) && !/g ?\/ ?(?:l|kg)\b/.test(folded);
export const isProse = ({ folded, name, isPart }) =>
    isLeachingTitle({ folded }) ||
    FOOTNOTE.test(folded) ||
    (NOT_A_RESULT.test(folded) && !isPart) ||
    SENTENCE.test(name.text.toLowerCase()) ||
    /\bk ?= ?2|accreditat|subappalt|\bp\.? ?iva\b|\bpag(?:ina|e|\.)? \d+ ?(?:di|of|\/) ?\d/.test(folded) ||
    name.text.split(' ').length > MAX_NAME_WORDS;
export const isLoose = (line) => Boolean(line) && !line.name && !line.isHeader && !line.isTaken;

/** The nearest line in a direction that holds a name or a figure. */
export function neighbour(lines, from, step) {
    for (let at = from + step; lines[at] && Math.abs(at - from) <= 8; at += step) {
        if (lines[at].isHeader || lines[at].name || hasFigure(lines[at])) return lines[at];
    }
    return null;
}
