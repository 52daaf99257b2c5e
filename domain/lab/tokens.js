import { foldText } from '../text.js';
import { scanner } from './scanner.js';
import { BASIS, OTHER_UNIT, UNIT, UNIT_BASIS } from './unit.js';
import { FOUND, LIMIT_NAME, NOT_FOUND, NUMBER, PLUS_MINUS, SIGN, UNDETERMINED } from './value.js';

const { raw } = String;
const END = raw`(?![a-z0-9])`;
const DAY = raw`(?:\d{1,2}\/\d{1,2}\/\d{2,4}|\d{1,2}[.-]\d{1,2}[.-]\d{4}|\d\d[.-]\d\d[.-]\d\d|\d{4}-\d\d-\d\d|\d{1,2}[-/][a-z]{3}(?:[-/]\d{2,4})?|\d\d\/\d\d)`;
const YEAR = raw`(?:19[6-9]|20[0-3])\d(?![\d.,]| ?${PLUS_MINUS})`;

// A method is a run of bodies that issue standards, each with its number, and of numbered parts ("Vol 3", "All. 1").
const BODY = raw`(?:uni(?:chim)?|en|iso|cen|iec|ts|tr|(?:us ?)?epa|cnr|irsa|apat|apha|astm|din|bs|nf|niosh|oecd|istisan|d\.? ?m\.?|d\.? ?lgs\.?|d\.?p\.?r\.?|reg\.|m\.u\.|m\.?i\.?|m\.?p\.?|mip|mpi|pos?|[a-z]{2,4}(?=[ -]?\d[\d/-]* rev\b)|sop|sm|met\.:?|met(?= [ivx]+\.\d|\t|$)|metodo:?|method:?|rapporti|in[- ]house|(?:gu|so)(?= n°))`;
const PART = raw`(?:q(?:uad)?|vol|man(?:uale)?|all(?:egato)?|app|rev|ed|par(?:te|t)?|p\.to|cap|pag|sez|tab|n(?!\. ?[rdqa]\b)°?|so|gu|interno|del|\([cu]e\))\.?`;
const CODE = raw`(?:${DAY}|\d+(?:[-:/.]\d+)*[a-z]?\d?(?:[:/]\d+)?-?)(?![a-z0-9]|,\d)`;
const NUMBERED = raw`(?![a-z])(?:[ -]?${CODE})?`;
// How the second line of a wrapped method can start.
const TAIL = raw`(?:\((?:19|20)\d\d\)|[ivx]+\.\d+(?![\d,])|[a-h]\d(?= \+)|\d{4}[a-e]${END}|\d{3,5}(?:-\d)?:${YEAR}|\+(?= ${BODY}))`;
const METHOD = raw`(?:${BODY}${NUMBERED}|${TAIL})(?:[ /-]{0,3}(?:(?:${BODY}|${PART})${NUMBERED}|\+(?![/-])|[a-h]\d?(?![a-z0-9./])|[ivx]+\.\d+|: ?\d{4}|\(\d{4}\))| ${YEAR}| ${DAY}(?= (?:met|all)\b))*`;
const TECHNIQUE = raw`(?:(?:icp|gc|hplc|hrgc)(?:[-/ ](?:oes|aes|ms|fid|ecd|hrms|uv))*|calcolo|per calcolo|calculation|gravimetri\w+|potenziometri\w+|mcerts|ukas|[a-z]{1,4}[-/]?\d{3,}[\w/-]*)${END}`;
const HAZARD_CLASS = raw`(?:(?:acute|asp\.?|aquatic|skin|eye|resp\.?|flam\.?|stot|ox\.?) )?(?:tox|carc|muta|repr|chronic|acute|sens|irrit|corr|dam|liq|sol|gas|cat|re)\.? ?\d[abc]?${END}[;,]?|stot se \d|(?:eu)?h ?[2-4]\d\d[a-z]{0,2}${END}[;,+/-]?|hp ?\d{1,2}${END}[;,]?`;

const ANY_UNIT = raw`(?:${OTHER_UNIT}|${UNIT})`;
const AFTER_NUMBER = raw`(?=$|[\s*#§†¹²³(;±]|[,.<>≤≥](?:\s|$)|\+|${ANY_UNIT})`;
const SIDE_FIGURE = raw`(?:(?:valore )?lim(?:ite|it|\.)(?: di legge| max\.?)?|csc|soglia|incertezza|uncertainty|recupero|recovery|${LIMIT_NAME})`;
const LABEL = raw`(?:^(?:parametro|analita|prova|determinazione|parameter|analyte)|risultato|valore|esito|result|value|u\.m\.|unita di misura) ?:`;
// A flash point's temperature is its result, unless it is that of the test: "a 55 °C".
const FLASH_POINT = raw`(?:infiammabilita|flash ?point)[^(]*(?:\([^(]*\)[^(]*)?(?<!\bat? \d+ ?°)`;
const KINDS = {
    cas: raw`(?:cas:? ?(?:n[.°r]* ?)?)?\d{2,7}-\d\d-\d${END}`,
    date: raw`-?${DAY}${END}(?: ?-(?![\d]))?(?: \d\d:\d\d(?::\d\d)?)?`,
    // Figures that belong to a name: "105 °C", "C > 12", "> 2 mm".
    inName: raw`tab(?:ella|le|\.) ?\d[a-b]?(?![\d,])|\(c ?[<>≤≥]=?(?: ?\d+\)|(?=\t|$))|pcb ?(?:#|n[.°r]*) ?\d+|\d(?:,\d)+(?: - ?|- )(?:di|tri|tetra|penta|esa|hexa|epta|hepta|buta)[a-z]{3,}|\(?\d{2,3}(?: ?[-/±] ?\d+)? ?°(?<!${FLASH_POINT}) ?c?${END}|(?:\d+ ?[<≤] ?)?c ?(?:[<>≤≥]=?|inferiore a|superiore a) ?(?:5|6|8|10|12|40)(?![\d.,])|c ?\d+ ?(?:-|÷|a) ?c ?\d+|[<>]? ?\d+ ?[mc]m${END}`,
    // A figure that says what it is: "LQ: 0,5", "(limite 100)".
    quoted: raw`(?:(?:[([]|(?<=; ))${SIDE_FIGURE} ?[:=]?|${SIDE_FIGURE} ?[:=]) ?(?:${PLUS_MINUS} ?)?${NUMBER}(?: ?${UNIT}(?: ?${BASIS})?)?(?:[)\];]|(?=\s|$|[,.]\s))`,
    unit: raw`[([]?${ANY_UNIT}(?:[)\]]?,? ?${UNIT_BASIS}|(?![a-z0-9/]))[)\]]?`,
    mark: raw`${LABEL}|(?:\((?:[*#°§^†]+|\d{1,2}|[a-z])\)|\[[\d*]\])(?=\s|$)|[*#§†]+\d(?![\d.,])\)?|[*#§†¹²³⁴-⁹]+\)?|[°^]+(?=\s|$)|[a-z]\)(?=\s)|^\d{1,3}(?:\)| -)(?= [a-z]{4})|^\d\)(?=\t)|[:=;|]|\.{3,}|_{3,}`,
    spread: raw`\(?${PLUS_MINUS}\s?${NUMBER}(?: ?%(?! ?[pm]\/)(?=\)|\s+${ANY_UNIT})|%)?\)?`,
    range: raw`${NUMBER}(?: ?÷ ?|-)${NUMBER}(?=\s|$)`,
    value: raw`(?:${SIGN}\s?${LIMIT_NAME}|${NOT_FOUND})${END}(?: ?\(<? ?${NUMBER}\))?|(?:${UNDETERMINED}|${FOUND})${END}|(?:${SIGN}\s?)?${NUMBER}${AFTER_NUMBER}`,
    sign: raw`[<>≤≥]=?(?=\s|$)`,
    dash: raw`(?:-+|\/+|\\)(?=\s|$)`,
    basis: raw`${BASIS}(?![a-z0-9.-])`,
    method: METHOD,
    note: HAZARD_CLASS,
    word: raw`\([a-z][a-z .]+ (?:di|da|a|of) \d{1,3}(?=\t|$)|\(da \d+(?: a)?(?=\t|$)|\((?![^()]*g\/[lk][^()]* [<\d])(?:[^()\t]*[a-z]{2}[^()\t]*|\d(?:,\d)+)\)[^\s*]*|[^\s*:;=]+?(?=[<≤]\d+[.,]|\.{3}|[\s*:;=]|$)`,
};
const piecesOf = scanner(KINDS, {
    quoted: new RegExp(raw`${SIDE_FIGURE}[ :=]*(?:[±+]|[.,]?\d)`),
    spread: /±|\+[ /]*-/,
});

let technique;

/** A cell that is one number may group its thousands with spaces, or be a range. */
const withWholeCells = (folded) =>
    folded
        .replace(/(^|\t)([<>] ?)?\d{1,3}(?: \d{3})+(?:[.,]\d+)?(?=\t|$| ?±)/g, (cell) =>
            cell.replace(/(\d) (?=\d)/g, "$1'"),
        )
        .replace(/(\t[\d.,]+) - (?=[\d.,]+(?:\t|$))/g, '$1 ÷ ');

/**
 * Cuts a line into `{ type, text, folded, cell, left, right }`. The types are those of `KINDS`; whatever is no figure,
 * unit or method is a `word`.
 */
export function tokensOf({ text, cells, layout }) {
    technique ??= new RegExp(`^${TECHNIQUE}$`);
    const plain = foldText(text);
    const folded = cells.length > 1 ? withWholeCells(plain) : plain;
    const printed = folded.length === text.length ? text : folded;

    const tokens = [];
    let [cell, cellStart] = [0, 0];
    for (const { kind, text: piece, start, end } of piecesOf(folded)) {
        while (cell < cells.length - 1 && end > cellStart + cells[cell].text.length) {
            cellStart += cells[cell++].text.length + 1;
        }
        const { left, right, text: whole } = cells[cell];
        const at = (offset) => left + ((right - left) * Math.max(0, offset - cellStart)) / whole.length;
        if (piece === '%' && /\d/.test(folded[start - 1] ?? '')) tokens[tokens.length - 1].isPercent = true;
        const isTechnique = kind === 'word' && technique.test(piece) && !/^(?:pcb|bde)/.test(piece);
        tokens.push({
            type: isTechnique ? 'method' : kind === 'inName' ? 'word' : kind,
            text: printed.slice(start, end).trim(),
            folded: piece.trim(),
            isGlued: start > 0 && !/\s/.test(folded[start - 1]),
            startsCell: start === 0 || folded[start - 1] === '\t',
            cell,
            left: layout === 'grid' ? left : at(start),
            right: layout === 'grid' ? right : at(end),
        });
    }
    return tokens;
}

export const startsWithMethod = (text) =>
    tokensOf({ text, cells: [{ text, left: 0, right: 1 }] })[0]?.type === 'method';

export const ofType = (tokens, type) => tokens.filter((token) => token.type === type);

export const valuesOf = ({ tokens }) => ofType(tokens, 'value');

export const hasType = (tokens, ...types) => tokens.some(({ type }) => types.includes(type));

/** "<0,5" or "assente", as against a plain number. */
export const isSigned = ({ folded }) => !/^[\d.,]/.test(folded);

export const overlap = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
