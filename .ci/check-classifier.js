// Usage: node .ci/check-classifier.js REFERENCE_DIR. Prints the classifier's scores, and fails if they have fallen.
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { readJsonLines } from '../training/corpus.js';
import { readFieldRows } from '../training/score.js';

// Per cent. Each floor leaves room for what retraining alone moves: about two points on a hundred rows.
const FLOORS = {
    'public-it': { first: 78, within3: 91, saidHigh: 34, rightWhenHigh: 90 },
    'public-en': { first: 67, within3: 84, saidHigh: 35, rightWhenHigh: 90 },
    jargon: { first: 95 },
    origin: { first: 94 },
    negation: { first: 92 },
    'open-mirror': { first: 93 },
    'no-waste': { first: 91 },
};
const MOST_DECLINED = 4;

const folder = resolve(process.argv[2], 'eval');
const { byGroup, judge } = await import(pathToFileURL(join(folder, 'score.mjs')));

function scoresOn(title, rows) {
    const scores = byGroup(judge(rows));
    console.log(title);
    console.table(scores);
    return scores;
}

const real = scoresOn('Real descriptions', readJsonLines(join(folder, 'public.jsonl')));
const field = scoresOn('Field sentences (model-labelled)', readFieldRows());
scoresOn('Reference behaviours (model-labelled, too few for a floor)', readJsonLines(join(folder, 'behaviour.jsonl')));

const scores = { ...real, ...field };
const faults = [
    ...Object.entries(FLOORS).flatMap(([group, floors]) =>
        Object.entries(floors)
            .filter(([column, floor]) => !(scores[group][column] >= floor))
            .map(([column, floor]) => `${group}: ${column} is ${scores[group][column]}, under ${floor}`),
    ),
    ...Object.entries(real)
        .filter(([, { noProposal }]) => noProposal > MOST_DECLINED)
        .map(([group, { noProposal }]) => `${group}: noProposal is ${noProposal}, over ${MOST_DECLINED}`),
];
faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
