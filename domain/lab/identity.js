// The report's own number and date, among the many that it prints.
import { dayAtHour, dayOf } from '../dates.js';
import { foldText } from '../text.js';
import { overlap } from './tokens.js';

const { raw } = String;
const MONTHS = [
    'gen|jan',
    'feb',
    'mar',
    'apr',
    'mag|may',
    'giu|jun',
    'lug|jul',
    'ago|aug',
    'set|sep',
    'ott|oct',
    'nov',
    'dic|dec',
];
const DATE = raw`(\d{4}-\d\d-\d\d|\b(?:${MONTHS.join('|')})[a-z]*\.? \d{1,2}(?:st|nd|rd|th)?, \d{4}|\d{1,2}(?:st|nd|rd|th)?[-/. ]{1,2}(?:\d{1,2}|[a-z]{3,9})[-/. ]{1,2}(?:\d{4}|\d\d))(?!\d)`;
const REPORT = raw`(?:rapporto(?: di (?:prova|analisi)| analitico)?|certificato(?: di analisi| analitico)?|referto(?: analitico| di (?:prova|analisi))?|\br\.?d\.?p\b\.?|(?:test |analytical )?report|certificate(?: of analysis)?)`;
const NUMBER_WORD = raw`(?:numero|number|num\.?|nr\.?|no\.?|n\.? ?°|n\.?|ref\.?|id|#)`;
// A number printed in groups is known to be whole only where its date follows.
const GROUPS = raw`(?:(?: ?\/ ?| )(?!rev|del|dat|of\b|in\b|ed\b|pag|ver)(?:[a-z]{1,3}|\d[\w/-]*)){1,3}(?= del ${DATE})`;
const NUMBER = raw`(?:${NUMBER_WORD}\s+(?:del |di )?${REPORT}|${REPORT}[\s:-]*${NUMBER_WORD}?)[\s:.]*((?:[a-z]{1,5}[-/_.]?|(?!del|dal|of|di|in|il|rev|pag|n)[a-z]{1,3} )?\d[\w/.-]*(?:${GROUPS}| ?\/ ?\d+| - \d{3,}(?![\w/.]))?)`;
const ISSUED = raw`(?:data (?:di |del )?(?:emissione|rapporto|rapp\.|r\.?d\.?p\.?|referto|refertazione|certificato|stampa)(?: (?:del )?(?:rapporto|rdp))?(?:(?: di)? prova)?|emess[oa] (?:il|in data)|date (?:of )?(?:issued?|report(?:ed)?)|(?:issue|report|reporting) date|(?:report )?issued(?: on)?|\bl[iì](?=[\s,]))[\s:,]*${DATE}`;
const AFTER_NUMBER = raw`^[\s,-]*(?:rev\.? ?\d+[\s,-]*)?(?:del|of|dated|in data|data|date)[\s:]*${DATE}`;
// "Brescia, 23/11/2026".
const DATELINE = raw`^(?!.*(?:campion|preliev|ricev|accett|inizio|fine|arriv))[a-z' ]{3,30}(?: \([a-z]{2}\))?, (?:il )?${DATE}$`;
const BARE_DATE = raw`(?:^|\t)dat[ae][\s:]+${DATE}(?:\t|$)`;
const LABEL = /\b(?:n|nr|no|num|numero|number|dat[ae])\b/;
const DATE_LABEL = /\bdat[ae] (?:\w+ ){0,2}$/;
const MONTH_FIRST = /(?<![\d/])(?:0?[1-9]|1[0-2])\/(?:1[3-9]|2\d|3[01])\/20\d\d/;
const TITLE_LINES = 40;
const ANOTHER_REPORT = /annulla|sostitui|supersed|replac|supplemento al|accredit|istisan/;

function dayFrom(text, isMonthFirst) {
    const parts = text.split(/[-/., ]+/);
    if (/^[a-z]/.test(text) || (isMonthFirst && /^\d+\/\d/.test(text))) parts.unshift(...parts.splice(1, 1));
    const [date, month, year] = parts[0].length === 4 && /^\d+$/.test(parts[0]) ? parts.reverse() : parts;
    const number = Number(month) || MONTHS.findIndex((names) => names.includes(month.slice(0, 3))) + 1;
    const day = [
        year.padStart(4, '20'),
        String(number).padStart(2, '0'),
        String(parseInt(date, 10)).padStart(2, '0'),
    ].join('-');
    return dayOf(dayAtHour(day, 12)) === day ? day : null;
}

let patterns;

/** The report's number on a line, as `{ number, rest }`, or null. */
function numberOn({ text, folded }) {
    const match = patterns.number.exec(folded);
    if (!match || ANOTHER_REPORT.test(folded.slice(0, match.index))) return null;
    if (patterns.date.test(match[1].replace(/^\d\d-\d+-\d+$/, ''))) return null;
    const end = match.index + match[0].length;
    const start = end - match[1].length;
    const isDate = DATE_LABEL.test(folded.slice(0, match.index)) && patterns.startsWithDate.test(folded.slice(start));
    // "Rapporto 1:10" is a ratio.
    if (isDate || /^:\d/.test(folded.slice(end))) return null;
    return { number: text.slice(start, end).replace(/[-./]+$/, ''), rest: folded.slice(end) };
}

/** Labels over their values, as lines of one label and one value each. */
function labelledPairs(lines) {
    return lines.slice(1).flatMap((line, at) => {
        const labels = lines[at];
        if (/\d/.test(labels.text)) return [];
        if (labels.cells.length < 2) {
            // Several values in a row may follow several labels, in any order.
            const isPair =
                LABEL.test(labels.folded) && /^\S+$/.test(line.text) && !/^\S*\d\S*$/.test(lines[at + 2]?.text);
            return isPair ? { text: `${labels.text} ${line.text}`, folded: `${labels.folded} ${line.folded}` } : [];
        }
        return labels.cells.flatMap((label) => {
            const text = `${label.text} ${line.cells.find((cell) => overlap(cell, label) > 0)?.text ?? ''}`;
            return { text, folded: foldText(text) };
        });
    });
}

/**
 * `{ reportNumber, reportDate }`, each null when the lines do not label it. Each line gets the `reportNumber` that
 * it stands under, and the `reportDate` printed right after that number.
 */
export function identityOf(lines) {
    patterns ??= {
        number: new RegExp(NUMBER),
        date: new RegExp(`^${DATE}$`),
        startsWithDate: new RegExp(`^${DATE}`),
        issued: new RegExp(ISSUED),
        afterNumber: new RegExp(AFTER_NUMBER),
        bareDate: new RegExp(BARE_DATE),
        dateline: new RegExp(DATELINE),
    };
    const prose = lines.filter((line) => !line.isTaken);
    const labelled = [...prose, ...labelledPairs(lines.slice(0, TITLE_LINES))];
    const numbers = new Map(labelled.map((line) => [line, numberOn(line)]));
    const reportNumber = [...numbers.values()].find(Boolean)?.number ?? null;

    let current = reportNumber;
    for (const line of lines) {
        const number = line.folded.split(' ').length < 12 && numbers.get(line)?.number;
        if (number) current = number.startsWith(reportNumber) ? reportNumber : number;
        line.reportNumber = current;
    }
    const dateOn = (line) => {
        const own = numbers.get(line);
        const issued = patterns.issued.exec(line.folded);
        const isOfForm = issued && /\bmod\b|\brev\b/.test(line.folded.slice(0, issued.index));
        return (own?.number === reportNumber && patterns.afterNumber.exec(own.rest)) || (!isOfForm && issued);
    };
    const datelines = prose
        .slice(0, TITLE_LINES)
        .flatMap(({ folded }) => folded.split('\t'))
        .map((cell) => patterns.dateline.exec(cell));
    // "Data" alone is the report's date only where there is one such date.
    const bare = labelled.flatMap(({ folded }) => patterns.bareDate.exec(folded)?.[1] ?? []);
    const dates = [...labelled.map(dateOn), ...datelines].map((match) => match?.[1]);
    const isMonthFirst = lines.some(({ folded }) => MONTH_FIRST.test(folded));
    const days = [...dates, new Set(bare).size === 1 && bare[0]].map((date) => date && dayFrom(date, isMonthFirst));
    const titleDays = new Map();
    for (const own of numbers.values()) {
        const date = own && !titleDays.has(own.number) && patterns.afterNumber.exec(own.rest)?.[1];
        if (date) titleDays.set(own.number, dayFrom(date, isMonthFirst));
    }
    for (const line of lines) line.reportDate = titleDays.get(line.reportNumber) ?? null;
    return { reportNumber, reportDate: days.find(Boolean) ?? null };
}
