// Fits the weights with which the law assistant decides whether to answer, on the development questions only.
import { writeFileSync } from 'node:fs';
import { prepareAssistant } from '../domain/laws/assistant.js';
import { relevanceOf, relevanceSigns } from '../domain/laws/relevance.js';
import { questionSet } from './benchmarks/lawQuestions.js';

const STEPS = 6000;
const RATE = 0.5;
const DECAY = 0.0005;
// There are three answerable questions to each unanswerable one, and a misleading answer is the worse mistake.
const UNANSWERABLE_WEIGHT = 3;

const ranker = prepareAssistant();
const examples = questionSet('development')
    .map(({ question, accepted }) => ({
        signs: relevanceSigns(ranker, ranker.rank(question)),
        isAnswerable: accepted.length > 0,
    }))
    .filter(({ signs }) => signs);

const names = Object.keys(examples[0].signs);
const weights = Object.fromEntries(names.map((name) => [name, 0]));
for (let step = 0; step < STEPS; step++) {
    const errors = examples.map(({ signs, isAnswerable }) => {
        const chance = 1 / (1 + Math.exp(-relevanceOf(signs, weights)));
        return isAnswerable ? chance - 1 : chance * UNANSWERABLE_WEIGHT;
    });
    for (const name of names) {
        const slope = examples.reduce((total, { signs }, at) => total + errors[at] * signs[name], 0) / examples.length;
        weights[name] -= RATE * (slope + DECAY * weights[name]);
    }
}

const rounded = Object.fromEntries(names.map((name) => [name, Number(weights[name].toFixed(2))]));
writeFileSync('data/laws/relevance.json', `${JSON.stringify(rounded, null, 4)}\n`);
