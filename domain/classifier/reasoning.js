import { LANGUAGES, translatorFor } from '../../locales/index.js';
import { analysesFor, displayCode, findEntry, findHeading, isResidual } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { stateFit } from './stateFit.js';
import { isCalledFor } from './substances.js';
import { ownWording } from './wording.js';

const MOST_WORDS = 4;
// A word is cited if it did at least this share of what the strongest word did.
const CITED_SHARE = 0.25;
const SHORTEST_RUN = 3;
const SMALLEST_SUPPORT = 0.3;
const DISPOSAL_ANALYSES = [
    'basic',
    'leaching',
    'sulphates',
    'toc',
    'calorific',
    'wastewater',
    'nutrients',
    'stability',
];
const CHAPTER_RULES = { 13: 'byKind', 14: 'byKind', 15: 'byKind', 16: 'notElsewhere' };

/** The user's words that `support` rates highest, strongest first. */
function strongestWords(words, support) {
    const rated = words.map((word) => ({ typed: word.typed, value: Math.round(support(word) * 1e6) / 1e6 }));
    const bar = Math.max(SMALLEST_SUPPORT, CITED_SHARE * Math.max(...rated.map(({ value }) => value)));
    return rated
        .filter(({ value }) => value >= bar)
        .sort((first, second) => second.value - first.value)
        .slice(0, MOST_WORDS)
        .map(({ typed }) => typed);
}

const quoted = (t, texts) => [...new Set(texts)].map((text) => t('classifier.reason.quoted', { text })).join(', ');

const inBothLanguages = (sentences) =>
    Object.fromEntries(
        LANGUAGES.map((language) => {
            const t = translatorFor(language);
            const say = (key, values) => t(`classifier.reason.${key}`, values);
            return [language, sentences({ t, say, language }).filter(Boolean).join('\n')];
        }),
    );

const placeOf = ({ t, language }, { chapter, subchapter }) => ({
    chapter,
    chapterName: t(`classifier.chapters.c${chapter}`).toLowerCase(),
    subchapter: displayCode(subchapter),
    heading: ownWording(findHeading(subchapter).description[language]),
});

/** The entry's analyses by name alone, less those that serve disposal and say nothing of hazard. */
const decidingAnalyses = ({ analyses }, language) =>
    analysesFor({ analyses: analyses.filter((id) => !DISPOSAL_ANALYSES.includes(id)) }, language).map(
        (analysis) => analysis.split(/: |, (?:with|starting|con|a partire) /)[0],
    );

function placeSentence(voice, entry) {
    const rule = entry.subchapter === '1501' ? 'packaging' : (CHAPTER_RULES[entry.chapter] ?? 'bySource');
    return voice.say(rule, placeOf(voice, entry));
}

function sideKey({ code, hazardous }, status, hazard) {
    const { stance, contested, answered } = hazard;
    const side = hazardous ? 'Hazardous' : 'NonHazardous';
    if (status === 'settled' && isCalledFor(code, hazard)) return 'substanceNamed';
    if (status === 'settled') return (answered ? 'answered' : 'settled') + side;
    if (stance === 'open') return 'openByText';
    if (!contested && stance === (hazardous ? 'stated' : 'denied')) return `leaning${side}`;
    return status === 'likely' ? `likely${side}` : 'open';
}

function sideSentences({ say, language }, entry, { status, counterpart }, hazard) {
    if (status === 'fixed') return [];
    if (status === 'disputed') {
        const key = entry.hazardous ? 'disputedHazardous' : 'disputedNonHazardous';
        return hazard.answered ? [] : [say(key, { quote: hazard.quote })];
    }
    const side = say(sideKey(entry, status, hazard), { counterpart: displayCode(counterpart), quote: hazard.quote });
    const analyses = decidingAnalyses(entry.hazardous ? entry : findEntry(counterpart), language).join('; ');
    const needsAnalyses = status === 'open' || (status === 'likely' && entry.hazardous);
    return [side, needsAnalyses && analyses && say('analyses', { analyses })];
}

/** Why this code, in each language, one sentence a line. Every sentence reports something that the ranking used. */
export function explainProposal({ code, side }, words, { hazard, state, origin, citedCodes }) {
    const entry = findEntry(code);
    const cited = strongestWords(words, (word) => word.supportFor(code));
    const unknown = words.flatMap(({ known, typed }) => (known ? [] : typed)).slice(0, MOST_WORDS);
    const fit = state ? stateFit(entry, state) : 0;
    return inBothLanguages((voice) => {
        const { t, say } = voice;
        return [
            cited.length > 0 && say('words', { words: quoted(t, cited) }),
            citedCodes.includes(code) && say('citedCode', { code: displayCode(code) }),
            placeSentence(voice, entry),
            entry.subchapter === origin && say('chosenOrigin'),
            isResidual(code) && say('residual'),
            fit !== 0 &&
                say(fit > 0 ? 'stateAgrees' : 'stateDisagrees', { state: t(`common.states.${state}`).toLowerCase() }),
            ...sideSentences(voice, entry, side, hazard),
            unknown.length > 0 && say('unknownWords', { words: quoted(t, unknown) }),
        ];
    });
}

/** The runs of words that one designation has and the other lacks. */
function addedWording(entry, other, language) {
    const [own, theirs] = [entry, other].map(({ description }) => ownWording(description[language]).split(/[ ,]+/));
    const marked = own.map((word) => (theirs.includes(word) ? '|' : word)).join(' ');
    return marked
        .split('|')
        .map((run) => run.trim())
        .filter((run) => run.length > SHORTEST_RUN);
}

/** What would make `other` the right code instead of the proposed one, in each language. */
export function explainAlternative(other, { code }, words) {
    const entry = findEntry(other);
    const favouring = strongestWords(words, (word) => word.supportFor(other) - Math.max(0, word.supportFor(code)));
    return inBothLanguages(({ t, say, language }) => {
        const difference = () => {
            if (counterpartsOf(code).includes(other)) return say(entry.hazardous ? 'ifHazardous' : 'ifNonHazardous');
            if (entry.subchapter !== code.slice(0, 4)) return say('otherOrigin', placeOf({ t, language }, entry));
            const added = addedWording(entry, findEntry(code), language);
            return added.length > 0 ? say('sameOriginWith', { words: quoted(t, added) }) : say('sameOrigin');
        };
        return [difference(), favouring.length > 0 && say('favouredBy', { words: quoted(t, favouring) })];
    });
}
