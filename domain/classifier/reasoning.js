import { LANGUAGES, translatorFor } from '../../locales/index.js';
import { analysesFor, displayCode, findEntry, findHeading, isResidual } from '../catalogue/entries.js';
import { counterpartsOf } from './counterparts.js';
import { hasRole, isDenial } from './note.js';
import { isAlloyFigure } from './ranking.js';
import { stateFit } from './stateFit.js';
import { isCalledFor } from './substances.js';
import { carriesMeaning } from './terms.js';
import { quoteOf } from './tokens.js';
import { choiceName, ownWording } from './wording.js';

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
const FIGURE_SENTENCES = { digits: 'ambiguousFigures', basis: 'assumedFigures' };
const CHAPTER_RULES = { 13: 'byKind', 14: 'byKind', 15: 'byKind', 16: 'notElsewhere' };

/** The user's words that `support` rates highest, strongest first. */
function strongestWords(words, support) {
    // Out of its clause, a denied word would read as if it were stated.
    const quotable = words.filter(({ isDenied, typed, token }) => !isDenied || typed !== token.typed);
    const rated = quotable.map((word) => ({ typed: word.typed, value: Math.round(support(word) * 1e6) / 1e6 }));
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

/** What the note says, where it bears on the side. */
function wordingKey({ code, hazardous }, status, hazard) {
    const side = hazardous ? 'Hazardous' : 'NonHazardous';
    const agrees = hazardous ? hazard.stance === 'yes' : isDenial(hazard.stance);
    if (status === 'settled') return agrees ? `settled${side}` : 'substanceNamed';
    if (hazard.stance === 'open') return 'openByText';
    if (agrees) return `leaning${side}`;
    if (isCalledFor(code, hazard)) return 'substanceSuggested';
    if (hazard.stance !== 'silent') return 'unsettledByText';
    return status === 'likely' ? `likely${side}` : 'open';
}

function figureSentence({ t, say }, { code }, hazard) {
    const { source, grounds, doubt } = hazard.overruled ?? hazard;
    const figures = quoted(t, hazard.figureQuotes);
    if (source !== 'figure') return figures && say('harmlessFigures', { figures });
    if (isAlloyFigure(code, hazard) && !findEntry(code).hazardous) return say('alloyFigures', { figures });
    return say(FIGURE_SENTENCES[doubt] ?? 'hazardousFigures', { figures, grounds: grounds.join(', ') });
}

/** An answer is either followed, or the reason why not is given. */
function answerSentences({ say }, { code, hazardous }, { counterpart }, hazard) {
    const { stance, overruled } = hazard;
    const side = stance === 'yes' ? 'Hazardous' : 'NonHazardous';
    if (hazardous !== (stance === 'yes')) {
        return [say(isCalledFor(code, hazard) ? 'answerOutweighed' : `answerUnmet${side}`)];
    }
    return [
        say(`answered${side}`),
        counterpart && say('otherSide', { counterpart: displayCode(counterpart) }),
        !hazard.isSure && overruled.source === 'text' && say('answerContradicts', { quote: overruled.quote }),
    ];
}

function sideSentences(voice, entry, side, hazard) {
    const { say, language } = voice;
    const { status, counterpart } = side;
    if (hazard.source === 'answer') return answerSentences(voice, entry, side, hazard);
    if (status === 'fixed') return [];
    if (status === 'disputed') {
        if (hazard.source === 'figure') return [say('disputedByFigure')];
        const key = entry.hazardous
            ? counterpart
                ? 'disputedBySubstance'
                : 'disputedHazardous'
            : 'disputedNonHazardous';
        return [say(key, { quote: hazard.quote })];
    }
    const key = hazard.source === 'figure' ? 'otherSide' : wordingKey(entry, status, hazard);
    const analyses = decidingAnalyses(entry.hazardous ? entry : findEntry(counterpart), language).join('; ');
    const needsAnalyses = status === 'open' || (status === 'likely' && entry.hazardous);
    return [
        say(key, { counterpart: displayCode(counterpart), quote: hazard.quote }),
        needsAnalyses && analyses && say('analyses', { analyses }),
    ];
}

/** The runs of words that the reader set aside, as they were typed. */
function asidesIn({ text, tokens }) {
    const isAside = (at) => Boolean(tokens[at]) && hasRole(tokens[at], 'aside');
    return tokens.flatMap((token, at) => {
        if (!isAside(at) || isAside(at - 1)) return [];
        let last = at;
        while (isAside(last + 1)) last++;
        return last > at || carriesMeaning(token.word) ? quoteOf(text, token, tokens[last]) : [];
    });
}

/** Why this code, in each language, one sentence a line. Every sentence reports something that the ranking used. */
export function explainProposal({ code, side }, words, clues) {
    const { hazard, state, scope, citedCodes, withdrawn, note, possibleExclusion } = clues;
    const entry = findEntry(code);
    const cited = strongestWords(words, (word) => word.supportFor(code));
    const unknown = words.flatMap(({ known, typed }) => (known ? [] : typed)).slice(0, MOST_WORDS);
    const asides = asidesIn(note).slice(0, MOST_WORDS);
    const fit = state ? stateFit(entry, state) : 0;
    const isSuccessor = withdrawn.some(({ successors }) => successors.includes(code));
    return inBothLanguages((voice) => {
        const { t, say } = voice;
        return [
            cited.length > 0 && say('words', { words: quoted(t, cited) }),
            asides.length > 0 && say('asides', { words: quoted(t, asides) }),
            citedCodes.includes(code) && !isSuccessor && say('citedCode', { code: displayCode(code) }),
            ...withdrawn.map(({ code, successors }) =>
                say('withdrawnCode', { code: displayCode(code), successors: successors.map(displayCode).join(', ') }),
            ),
            placeSentence(voice, entry),
            scope && say('chosen', { choice: choiceName(scope, t, voice.language) }),
            isResidual(code) && say('residual'),
            fit !== 0 &&
                say(fit > 0 ? 'stateAgrees' : 'stateDisagrees', { state: t(`common.states.${state}`).toLowerCase() }),
            figureSentence(voice, entry, hazard),
            ...sideSentences(voice, entry, side, hazard),
            possibleExclusion && say('possibleExclusion', { ground: t(`classifier.exclusions.${possibleExclusion}`) }),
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
