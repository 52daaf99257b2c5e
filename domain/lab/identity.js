// The report's own number and date, among the many that it prints.
import { dayAtHour, dayOf } from '../dates.js';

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
const DATE = raw`(\d{4}-\d\d-\d\d|\d{1,2}(?:st|nd|rd|th)?[-/. ]{1,2}(?:\d{1,2}|[a-z]{3,9})[-/. ]{1,2}(?:\d{4}|\d\d))(?!\d)`;
const REPORT = raw`(?:rapporto(?: di (?:prova|analisi)| analitico)?|certificato(?: di analisi| analitico)?|referto|\br\.?d\.?p\b\.?|(?:test |analytical )?report|certificate(?: of analysis)?)`;
const NUMBER_WORD = raw`(?:numero|number|num\.?|nr\.?|no\.?|n\.? ?°|n\.?|ref\.?|id|#)`;
const NUMBER = raw`(?:${NUMBER_WORD}\s+(?:del |di )?${REPORT}|${REPORT}[\s:-]*${NUMBER_WORD}?)[\s:.]*((?:[a-z]{1,5}[-/_.]?)?\d[\w/.-]*(?: ?\/ ?\d+)?)`;
const ISSUED = raw`(?:data (?:di |del )?(?:emissione|rapporto|rdp|refertazione|certificato|stampa)(?: (?:del )?(?:rapporto|rdp))?(?: di prova)?|emess[oa] (?:il|in data)|date (?:of )?(?:issued?|report(?:ed)?)|(?:issue|report|reporting) date|(?:report )?issued(?: on)?|\bl[iì](?=[\s,]))[\s:,]*${DATE}`;
const AFTER_NUMBER = raw`^[\s,-]*(?:rev\.? ?\d+[\s,-]*)?(?:del|of|dated|in data|data|date)[\s:]*${DATE}`;
const ANOTHER_REPORT = /annulla|sostitui|supersed|replac|supplemento al|accredit|istisan/;

function dayFrom(text) {
    const parts = text.split(/[-/. ]+/);
    const [date, month, year] = parts[0].length === 4 && /^\d+$/.test(parts[0]) ? parts.reverse() : parts;
    const number = Number(month) || MONTHS.findIndex((names) => names.includes(month.slice(0, 3))) + 1;
    const day = [
        year.padStart(4, '20'),
        String(number).padStart(2, '0'),
        String(parseInt(date, 10)).padStart(2, '0'),
    ].join('-');
    return dayOf(dayAtHour(day, 12)) === day ? day : null;
}

/** `{ reportNumber, reportDate }`, each null when the lines do not label it. */
export function identityOf(lines) {
    const [number, issued, afterNumber] = [NUMBER, ISSUED, AFTER_NUMBER].map((pattern) => new RegExp(pattern));
    let [reportNumber, reportDate] = [null, null];
    for (const { text, folded } of lines) {
        const match = number.exec(folded);
        if (
            match &&
            !ANOTHER_REPORT.test(folded.slice(0, match.index)) &&
            !new RegExp(`^${DATE}$`).test(match[1].replace(/^\d\d-\d+-\d+$/, ''))
        ) {
            const end = match.index + match[0].length;
            const printed = text.slice(end - match[1].length, end).replace(/[-./]+$/, '');
            reportNumber ??= printed;
            const date = printed === reportNumber && afterNumber.exec(folded.slice(end));
            if (date) reportDate ??= dayFrom(date[1]);
        }
        const date = issued.exec(folded);
        if (date && !/\bmod\b|\brev\b/.test(folded.slice(0, date.index))) reportDate ??= dayFrom(date[1]);
        if (reportNumber && reportDate) break;
    }
    return { reportNumber, reportDate };
}
