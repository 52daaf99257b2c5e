import { findFigures, hasAmount } from './figures.js';
import { judgeFigures } from './figureVerdict.js';
import { chanceOfAny, decidingClause, hasRole, readNote, stanceOf, textOf, wordsUnder } from './note.js';
import { STANCES } from './readings.js';
import { GRAVE_SUBSTANCES, substanceNamedBy } from './substances.js';
import { NEGATED } from './terms.js';

// Every one of the reader's networks must give a verdict this chance before it settles a side. See docs/classifier.md.
const SURE = { verdict: 0.985, silence: 0.85 };
// The name of a measured substance says little of what the waste is.
const FIGURE_WEIGHT = 0.3;
const ANSWERED_STANCES = { stated: 'yes', denied: 'no' };

const certainly = (stance) => Object.fromEntries(STANCES.map((name) => [name, name === stance ? 1 : 0]));

function byText(note) {
    const stance = stanceOf(note);
    const total = chanceOfAny(STANCES, note) || 1;
    const least = (stance === 'part' ? note.leastKinds.no : 0) + note.leastKinds[stance];
    return {
        source: 'text',
        stance,
        chances: Object.fromEntries(STANCES.map((name) => [name, note.kinds[name] / total])),
        isSure: least / total >= (stance === 'silent' ? SURE.silence : SURE.verdict),
        quote: decidingClause(note),
    };
}

/** A harmless figure proves nothing either way, so the stance is what the note says without it. */
function besideHarmlessFigures(note, figures, read) {
    const rest = note.tokens.filter((token) => !figures.some(({ tokens }) => tokens.includes(token)));
    const own = byText(note);
    // The figure may also have hidden a hazard that the note names elsewhere.
    const mayDiffer = own.stance === 'yes' || rest.some(({ word }) => substanceNamedBy(word));
    const without = mayDiffer && rest.length > 0 ? byText(readNote(read, note.text, rest)) : own;
    const found = own.stance === 'yes' || without.stance === 'yes' ? without : own;
    return { ...found, isSure: false, quote: own.quote };
}

function verdictOf(note, figures, { grounds, over, doubt, lean }, read) {
    if (figures.length === 0) return byText(note);
    if (over.length === 0) {
        const worded = besideHarmlessFigures(note, figures, read);
        return worded.stance === 'silent' ? { ...worded, lean } : worded;
    }
    const stated = stanceOf(note);
    return {
        source: 'figure',
        stance: 'yes',
        chances: certainly('yes'),
        isSure: !doubt && (stated === 'yes' || stated === 'silent'),
        grounds,
        doubt,
        isOnlyElements: over.every(({ parameter }) => parameter.kind === 'element'),
    };
}

function substancesIn(words) {
    const named = (isDenied) =>
        words.filter((word) => word.isDenied === isDenied).flatMap(({ token }) => substanceNamedBy(token.word) ?? []);
    const mentioned = [...new Set(named(false))];
    return { mentioned, excluded: named(true).filter((name) => !mentioned.includes(name)) };
}

/**
 * What a note says about hazard, and its `words` as read in that light. An `answer` outranks a figure over a limit,
 * which outranks the wording.
 * - `stance` is one of STANCES, `chances` gives each its own, and `source` says what decided: text, figure or answer.
 * - `isSure` is true only if nothing in the reading casts doubt on the stance.
 * - `mentioned` and `excluded` list the substances that the note names without and with a denial.
 */
export function readHazard(note, read, { state, answer }) {
    const ownText = textOf(note);
    const figures = findFigures(note.text, note.tokens).filter(
        ({ tokens }) => !tokens.every((token) => hasRole(token, 'aside')),
    );
    const judged = judgeFigures(figures, ownText, state);
    const found = verdictOf(note, figures, judged, read);
    const answered = ANSWERED_STANCES[answer];
    const verdict = answered
        ? { source: 'answer', stance: answered, chances: certainly(answered), overruled: found }
        : found;

    const isIn = (some, token) => some.some(({ nameTokens }) => nameTokens.includes(token));
    const isMeasured = (token) => isIn(figures, token) && !hasRole(token, 'waste') && !hasRole(token, 'wasteStart');
    const isGrave = (token) => GRAVE_SUBSTANCES.includes(substanceNamedBy(token.word));
    const isCleared = (token) =>
        isMeasured(token) && isGrave(token) && (answered === 'no' || !isIn(judged.over, token));
    const words = wordsUnder(verdict.stance, note, isCleared).map((word) =>
        isMeasured(word.token) ? { ...word, weight: isGrave(word.token) ? 1 : FIGURE_WEIGHT } : word,
    );
    const quoted = judged.over.length > 0 ? judged.over : figures;
    const hazard = {
        ...verdict,
        // An answer against what the note states is obeyed, but one of the two is wrong.
        ...(answered && { isSure: found.stance === answered || (found.stance !== 'yes' && found.stance !== 'no') }),
        ...substancesIn(words.filter(({ token }) => !hasRole(token, 'aside'))),
        negatedStems: words.filter(({ negator }) => negator).map(({ key }) => key.slice(NEGATED.length)),
        hasAmount: hasAmount(ownText),
        rows: figures.map(({ rows }) => rows[0]),
        figureQuotes: quoted.map(({ tokens }) => textOf({ text: note.text, tokens })),
    };
    return { hazard, words };
}
