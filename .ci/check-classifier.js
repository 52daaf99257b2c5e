// Usage: node .ci/check-classifier.js REFERENCE_DIR. Prints the classifier's scores, and fails if they have fallen.
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { readCorpus } from '../training/corpus.js';
import { readJsonLines } from '../training/files.js';
import { readValidationRows } from '../training/score.js';
import { contentWordsOf } from '../training/split.js';

// Per cent. Retraining alone moves a score by about two points, which is more than some floors leave.
const FLOORS = {
    'Real descriptions': {
        'public-it': { first: 80, within3: 92, afterOneAnswer: 90, saidHigh: 25, rightWhenHigh: 89 },
        'public-en': { first: 67, within3: 83, afterOneAnswer: 82, saidHigh: 26, rightWhenHigh: 89 },
    },
    'Validation notes': {
        'hazard-yes': { right: 92, saidHigh: 30 },
        'hazard-no': { right: 90, saidHigh: 30 },
        figure: { right: 90 },
        order: { right: 92 },
        outside: { right: 93 },
        'not-waste': { right: 92 },
        several: { right: 80 },
        'one-mixed': { right: 90 },
    },
    'Field sentences': {
        jargon: { first: 95 },
        origin: { first: 93 },
        negation: { first: 92 },
        'open-mirror': { first: 93 },
        'no-waste': { first: 93 },
    },
};
const MOST_DECLINED = 4;
const MOST_HIGH_ON_WRONG_SIDE = { reference: 0, validation: 1 };

const folder = resolve(process.argv[2], 'eval');
const scorer = (name) => import(pathToFileURL(join(folder, name)));
const { byGroup, judge, rightAfterOneAnswer } = await scorer('score.mjs');
const { judgeWording, wordingByGroup } = await scorer('wording.mjs');
const referenceRows = (name) => readJsonLines(join(folder, `${name}.jsonl`));

const faults = [];

function report(title, scores) {
    console.log(title);
    console.table(scores);
    for (const [group, floors] of Object.entries(FLOORS[title] ?? {})) {
        for (const [column, floor] of Object.entries(floors)) {
            const score = scores[group][column];
            if (!(score >= floor)) faults.push(`${title}, ${group}: ${column} is ${score}, under ${floor}`);
        }
    }
}

function reportNames(title, rows) {
    const scores = byGroup(judge(rows));
    for (const [group, score] of Object.entries(scores)) {
        score.afterOneAnswer = rightAfterOneAnswer(rows.filter((row) => row.group === group));
        if (score.noProposal > MOST_DECLINED) faults.push(`${title}, ${group}: no proposal for ${score.noProposal} %`);
    }
    report(title, scores);
}

function reportSentences(title, rows, mostHighOnWrongSide) {
    const verdicts = judgeWording(rows.map((row) => ({ codes: [], ...row })));
    report(title, wordingByGroup(verdicts));
    const count = verdicts.filter(({ isHigh, onWrongSide }) => isHigh && onWrongSide).length;
    console.log(`"High" on the wrong side: ${count} of ${rows.length}`);
    if (count > mostHighOnWrongSide) faults.push(`${title}: "high" on the wrong side ${count} times`);
}

const signatureOf = ({ text }) => contentWordsOf(text).join(' ');
const inCorpus = new Set(readCorpus().phrases.map(signatureOf));
const real = referenceRows('public');

reportNames('Real descriptions', real);
report(
    'Real descriptions that the corpus lacks',
    byGroup(judge(real.filter((row) => !inCorpus.has(signatureOf(row))))),
);
reportNames('Validation names', readValidationRows(['names']));
reportSentences('Reference sentences', referenceRows('wording'), MOST_HIGH_ON_WRONG_SIDE.reference);
reportSentences('Validation notes', readValidationRows(['notes']), MOST_HIGH_ON_WRONG_SIDE.validation);
reportSentences('Unseen notes', readValidationRows(['unseen']), MOST_HIGH_ON_WRONG_SIDE.validation);
report('Field sentences', byGroup(judge(readValidationRows(['field']))));
report('Reference behaviours', byGroup(judge(referenceRows('behaviour'))));

faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
