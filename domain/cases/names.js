import { foldText } from '../text.js';

export const tidyName = (name) => name.trim().replace(/\s+/g, ' ');

/** Makes one name of "Officina Dell'Orto" and "officina  dell’orto ": iOS curls quotes as they are typed. */
export const nameKey = (name) =>
    foldText(tidyName(name))
        .replace(/[‘’ʼ`´]/g, "'")
        .replace(/[“”«»]/g, '"');

const REPORT_WORD = /^(?:rdp|rapp|rapport[oi]|certificat[oe]|referto|report|test|prova|analisi|di|n[or]?|num|numero)$/;
const DATED = /\b(?:del|of|dated|in data) \d+[-/. ]\w+[-/. ]\d+/g;
const SHORT_NUMBER = 4;

/** The runs of letters and of digits, without leading zeros. */
const partsOf = (text) =>
    foldText(text)
        .replace(DATED, '')
        .replace(/\br\.d\.p\b/g, 'rdp')
        .match(/[a-z]+|[1-9]\d*|0(?!\d)/g) ?? [];

const numbersIn = (text) =>
    text
        .split(',')
        .map((number) => partsOf(number).filter((part) => !REPORT_WORD.test(part)))
        .filter((parts) => parts.length > 0);

const countOf = (parts, wanted) => parts.filter((part) => part === wanted).length;
const isWithin = (parts, others) => parts.every((part) => countOf(parts, part) <= countOf(others, part));

/** Whether a case names one of the report numbers in `earlier`, however it is worded: "2027/902", "RdP n. 902-2027". */
export const namesReport = ({ testReport }, earlier) =>
    numbersIn(earlier).some((one) => numbersIn(testReport).some((own) => isWithin(one, own) || isWithin(own, one)));

/** Whether prose cites one of the report numbers in `earlier`. A short one counts only after a word such as "n.". */
export function citesReport(text, earlier) {
    const words = partsOf(text);
    const standsAt = (parts, at) =>
        isWithin(parts, words.slice(at, at + parts.length)) &&
        (parts.join('').length > SHORT_NUMBER || (REPORT_WORD.test(words[at - 1]) && words[at - 1] !== 'di'));
    return numbersIn(earlier).some((parts) => words.some((_, at) => standsAt(parts, at)));
}
