import { joinItems, splitList } from './listItems.js';
import { exclusionOf, hasRole, readNote, stanceOf, textOf, wordsUnder } from './note.js';
import { resultOf, weighNote } from './oneWaste.js';
import { propose } from './proposal.js';
import { rankCodes } from './ranking.js';
import { NO_WASTE } from './readings.js';

// The reader's chance of several wastes from which a note is shown as a list, or at least is not "high".
export const LIST_CHANCE = { shown: 0.7, shownIfBare: 0.08, doubted: 0.15 };
// What is said around one waste, such as its origin, often holds for the others.
const SHARED_CONTEXT = { words: 4, weight: 0.4 };

const differ = (outcomes) => new Set(outcomes.filter(Boolean)).size > 1;
const speaksOfHazard = (tokens) => tokens.some((token) => hasRole(token, 'clause'));

/** An item as a note of its own. */
function itemNote({ read }, { text }, heading, tokens) {
    // A verdict in the heading is about every item.
    const shared = speaksOfHazard(heading) ? heading : [];
    const own = readNote(read, text, [...shared, ...tokens]);
    // The list has shown that the item is a waste, and which of its words name it.
    const roles = stanceOf(own) === 'silent' && { tokens: [...shared, ...tokens] };
    return { ...own, ...roles, kinds: { ...own.kinds, [NO_WASTE]: 0 }, ownText: textOf({ text, tokens }) };
}

function wordsSharedWith({ tokens: own }, { tokens }, heading) {
    const isElsewhere = ({ start }) => !own.some((token) => token.start === start);
    const context = tokens.slice(heading.length).filter((token) => hasRole(token, 'context') && isElsewhere(token));
    return [
        ...wordsUnder('silent', { tokens: heading }),
        ...wordsUnder('silent', { tokens: context })
            .slice(0, SHARED_CONTEXT.words)
            .map((word) => ({ ...word, weight: SHARED_CONTEXT.weight })),
    ];
}

/** How much of the other items' chances falls in each chapter: wastes listed together tend to share an origin. */
function chapterSharesOf(rankings) {
    const shares = {};
    for (const { leaders, chanceOf } of rankings) {
        for (const code of leaders) {
            const chapter = code.slice(0, 2);
            shares[chapter] = (shares[chapter] ?? 0) + chanceOf(code) / rankings.length;
        }
    }
    return shares;
}

/**
 * A result for each waste of a list, with its `text`, or null if the note does not list two that differ. One with no
 * proposal has a null `code`, and its `exclusion` if it is outside waste law. Answers never change how a list is split.
 */
export function streamsOf(model, note, answers = []) {
    const { heading, items } = splitList(note.tokens);
    if (items.length < 2) return null;
    const weigh = (item, answer) =>
        weighNote(model, item, { answer, sharedWords: wordsSharedWith(item, note, heading) });
    const readItem = (tokens) => {
        const item = itemNote(model, note, heading, tokens);
        const weighed = weigh(item);
        const ranking = rankCodes(model.namer, weighed, weighed.clues);
        const exclusion = exclusionOf(item);
        return { item, weighed, ranking, exclusion, found: exclusion ?? propose(ranking, weighed.clues)?.code };
    };
    const apart = items.map(readItem);
    const joined = joinItems(note.tokens, items, (at) => apart[at].found && apart[at].found === apart[at - 1].found);
    const listed = joined.map((tokens) => apart[items.indexOf(tokens)] ?? readItem(tokens));
    const resultAt = (at, answer) => {
        const { item, weighed, exclusion } = listed[at];
        const text = item.ownText;
        if (exclusion) return { text, code: null, exclusion };
        const others = listed.filter(({ found }, other) => found && other !== at);
        const chapterShares = chapterSharesOf(others.map(({ ranking }) => ranking));
        const { clues, ...rest } = answer ? weigh(item, answer) : weighed;
        const mayBeList = item.kinds.several >= LIST_CHANCE.doubted;
        return { text, code: null, ...resultOf(model, { ...rest, clues: { ...clues, chapterShares, mayBeList } }) };
    };
    if (!differ(listed.map(({ found }) => found))) return null;
    const results = listed.map((_, at) => resultAt(at));
    const outcomes = results.map(({ code, exclusion }) => code ?? exclusion);
    if (!differ(outcomes) || !results.some(({ code }) => code)) return null;

    // Opening words that name no waste are a heading. Later ones stay, so that no waste is forgotten.
    const first = outcomes[0] ? 0 : 1;
    return results.slice(first).map((result, at) => (answers[at] ? resultAt(first + at, answers[at]) : result));
}
