import { readNote, stanceOf, wordsUnder } from '../../domain/classifier/note.js';
import { NO_WASTE, ROLES } from '../../domain/classifier/readings.js';
import { tokenise } from '../../domain/classifier/tokens.js';
import { LEAST_WEIGHT } from '../../domain/classifier/wordVectors.js';

const CERTAIN_ROLES = Object.fromEntries(
    ROLES.map((role) => [role, Object.fromEntries(ROLES.map((other) => [other, other === role ? 1 : 0]))]),
);

const exampleOf = (label, stance, note) => ({
    label,
    stance,
    words: wordsUnder(stance, note)
        .filter(({ weight }) => weight >= LEAST_WEIGHT)
        .map(({ key, weight }) => ({ key, weight })),
});

const markedNote = (spans) => ({
    tokens: spans.flatMap(({ role, words }) => words.map((word) => ({ word, roles: CERTAIN_ROLES[role] }))),
});

/** Each waste of a list under the list's heading. Nothing marks which waste a clause is about, so such lists are left out. */
function fromList(codes, spans) {
    const wastes = spans.filter(({ role }) => role === 'waste');
    if (wastes.length !== codes.length || spans.some(({ role }) => role === 'clause')) return [];
    const heading = spans.slice(0, spans.indexOf(wastes[0]));
    return wastes.map((waste, at) => exampleOf(codes[at], 'silent', markedNote([...heading, waste])));
}

function fromSentence({ kind, codes, spans }) {
    if (kind === NO_WASTE) return exampleOf(NO_WASTE, 'silent', markedNote(spans));
    if (kind === 'several') return fromList(codes, spans);
    return codes.length === 1 ? exampleOf(codes[0], kind, markedNote(spans)) : [];
}

/** Each text as `{ label, also, stance, words }`: a sentence by its marks, a phrase as the app's reader would read it. */
export function namingExamples({ phrases, sentences, designations }, read) {
    const fromPhrase = ({ text, label, also }) => {
        const note = readNote(read, text, tokenise(text));
        return { ...exampleOf(label, stanceOf(note), note), also };
    };
    const readable = [...phrases, ...designations].filter(({ text }) => tokenise(text).length > 0);
    return [...readable.map(fromPhrase), ...sentences.flatMap(fromSentence)].filter(({ words }) => words.length > 0);
}
