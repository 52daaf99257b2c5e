import { splitList } from './listItems.js';
import { exclusionOf, hasRole, readNote, stanceOf, textOf, wordsUnder } from './note.js';
import { resultOf, weighNote } from './oneWaste.js';
import { propose } from './proposal.js';
import { rankCodes } from './ranking.js';
import { NO_WASTE } from './readings.js';

// The reader's chance of several wastes from which a note is shown as a list, or at least is not "high".
export const LIST_CHANCE = { shown: 0.7, shownIfBare: 0.08, doubted: 0.15 };

const speaksOfHazard = (tokens) => tokens.some((token) => hasRole(token, 'clause'));

/** Each item as a note of its own. */
function itemNotes({ read }, { text }, heading, items) {
    // A verdict in the heading is about every item.
    const shared = speaksOfHazard(heading) ? heading : [];
    return items.map((tokens) => {
        const own = readNote(read, text, [...shared, ...tokens]);
        // The list has shown that the item is a waste, and which of its words name it.
        const roles = stanceOf(own) === 'silent' && { tokens: [...shared, ...tokens] };
        return { ...own, ...roles, kinds: { ...own.kinds, [NO_WASTE]: 0 }, ownText: textOf({ text, tokens }) };
    });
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
    const sharedWords = wordsUnder('silent', { tokens: heading });
    const weigh = (item, answer) => weighNote(model, item, { answer, sharedWords });
    const listed = itemNotes(model, note, heading, items).map((item) => {
        const weighed = weigh(item);
        const ranking = rankCodes(model.namer, weighed.scores, weighed.clues);
        const exclusion = exclusionOf(item);
        return { item, weighed, ranking, exclusion, found: exclusion ?? propose(ranking, weighed.clues)?.code };
    });
    // Opening words that name no waste are a heading. Later ones stay, so that no waste is forgotten.
    const wastes = listed[0].found ? listed : listed.slice(1);
    const isList = new Set(wastes.map(({ found }) => found).filter(Boolean)).size > 1;
    if (!isList || !wastes.some(({ found, exclusion }) => found && !exclusion)) return null;

    return wastes.map(({ item, weighed, exclusion }, at) => {
        const text = item.ownText;
        if (exclusion) return { text, code: null, exclusion };
        const chapterShares = chapterSharesOf(wastes.filter((_, other) => other !== at).map(({ ranking }) => ranking));
        const { clues, ...rest } = answers[at] ? weigh(item, answers[at]) : weighed;
        const mayBeList = item.kinds.several >= LIST_CHANCE.doubted;
        return { text, code: null, ...resultOf(model, { ...rest, clues: { ...clues, chapterShares, mayBeList } }) };
    });
}
