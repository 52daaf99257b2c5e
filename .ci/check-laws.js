// Usage: node .ci/check-laws.js REFERENCE_DIR. Checks the library's acts, links and figures against the reference data.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { allActs, findAct, keyPointsOf } from '../domain/laws/library.js';

const reference = (name) => readFileSync(join(process.argv[2], 'law', name), 'utf8');
const { data: index } = Papa.parse(reference('index.csv'), { header: true, skipEmptyLines: true });

const SMALL = `zero uno due tre quattro cinque sei sette otto nove dieci undici dodici tredici quattordici quindici
    sedici diciassette diciotto diciannove`.split(/\s+/);
const TENS = ',,venti,trenta,quaranta,cinquanta,sessanta,settanta,ottanta,novanta'.split(',');
const OTHER_WORDINGS = { 1: 'un anno', 3: 'trimestrale', 60: 'sessantesimo', 180: 'centottanta' };

/** Italian statutes write most figures in words. */
function inWords(number) {
    if (number < 20) return SMALL[number];
    const unit = [1000, 100, 10].find((size) => number >= size);
    const [count, rest] = [Math.floor(number / unit), number % unit];
    const head = {
        1000: count === 1 ? 'mille' : `${inWords(count)}mila`,
        100: count === 1 ? 'cento' : `${inWords(count)}cento`,
        10: TENS[count],
    }[unit];
    return rest ? head + inWords(rest) : head;
}

// Amounts, quantities and periods: a number that its unit follows, or that opens a range or a pair.
const FIGURE =
    /(?<![\w./-]|\d )\d[\d.,]*(?=%| (?:a|e) \d| (?:euro|ann|mes|giorn|ore|m³|kg|km|mm|litri|tonn|pp|copie|volt|dip))/g;

function isStated(figure, text) {
    const number = Number(figure.replaceAll('.', '').replace(',', '.'));
    const wordings = [figure, figure.replaceAll('.', ''), OTHER_WORDINGS[number], inWords(number)].filter(Boolean);
    return wordings.some((wording) => new RegExp(`(?<![\\w.,])${wording}(?![\\w]|[.,]\\d)`).test(text));
}

function sectionsOf(text, article) {
    const heading = new RegExp(`^(?:Art\\. |Article )?${article}(?![\\w-])`);
    return text.split('\n## ').filter((section) => heading.test(section));
}

const faults = allActs()
    .filter(({ id }) => !index.some((row) => row.id === id))
    .map(({ id }) => `${id} is not in the index`);
let checkedFigures = 0;

for (const { id, official_url: url, text_file: file } of index) {
    const act = findAct(id);
    if (act?.url !== url) faults.push(`${id} is missing or has another link`);
    if (!act || !file) continue;
    if (!act.textConsulted) faults.push(`${id} has a text but says that it was not consulted`);

    for (const { article, paragraph, text } of keyPointsOf(id)) {
        // Articles and paragraphs outside the extracts were read in the sources that docs/laws.md names.
        const source = sectionsOf(reference(file), article).join('\n');
        if (!source || source.includes(`[commi ${paragraph},`)) continue;
        for (const figure of text.it.match(FIGURE) ?? []) {
            checkedFigures += 1;
            if (!isStated(figure, source)) faults.push(`${id}, ${article}: ${figure} is not in the text`);
        }
    }
}

for (const fault of faults) console.error(fault);
console.log(`Laws: ${index.length} acts, ${checkedFigures} figures, ${faults.length} faults.`);
process.exitCode = faults.length ? 1 : 0;
