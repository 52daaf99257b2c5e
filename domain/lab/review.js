// The user's check of a report. An entry is a reading or an unread line, and is `open`, `kept` or `left` out.
import { conditionsOf, isCondition, isPossibleCondition } from './conditions.js';

const BLANK = { name: '', parameterId: null, value: null, sign: '=', unit: null, basis: 'asReceived', choices: [] };

/** Those to settle come first, in the order of the report. */
export function entriesOf({ readings, unread }) {
    const entries = [
        ...readings.map((reading) => ({ ...reading, status: reading.doubts.length > 0 ? 'open' : 'kept' })),
        ...unread.map((line) => ({ ...BLANK, ...line, doubts: [line.reason], status: 'open' })),
    ].map((entry, key) => ({ ...entry, key }));
    return [...entries.filter(isOpen), ...entries.filter((entry) => !isOpen(entry))];
}

export const isOpen = ({ status }) => status === 'open';

/** Whether an entry holds enough to be kept as it stands. */
export function isComplete(entry) {
    if (isCondition(entry)) return isPossibleCondition(entry);
    if (entry.name === '') return false;
    return entry.value === null ? entry.sign !== '=' : entry.unit !== null || entry.parameterId === 'ph';
}

export const withChanges = (entries, key, changes) =>
    entries.map((entry) => (entry.key === key ? { ...entry, ...changes } : entry));

// Doubts that one answer settles for every line that has them.
const SHARED = ['otherReport', 'sample', 'unit', 'basis', 'number', 'aside', 'unread'];

/** The first doubt that several open entries share, as `{ doubt, entries }`, or null. */
export function sharedDoubt(entries) {
    const sharing = (doubt) =>
        entries.filter((entry) => isOpen(entry) && entry.doubts.includes(doubt) && canShare(entry, doubt));
    return (
        SHARED.map((doubt) => ({ doubt, entries: sharing(doubt) })).find((group) => group.entries.length > 2) ?? null
    );
}

function canShare(entry, doubt) {
    const hasOtherChoice = entry.doubts.includes('sample') || entry.doubts.includes('column');
    if (doubt === 'sample') return entry.choices.length > 1;
    if (doubt === 'number') return entry.choices.length === 2 && !hasOtherChoice;
    return doubt === 'unit' ? entry.unit === null : !isCondition(entry) || doubt !== 'basis';
}

/** Answers a shared doubt. `changesFor` gives an entry's changes, or nothing where the answer does not fit it. */
export function withSharedAnswer(entries, { doubt, entries: sharing }, changesFor) {
    const keys = new Set(sharing.map(({ key }) => key));
    return entries.map((entry) => {
        const changes = keys.has(entry.key) && changesFor(entry);
        if (!changes) return entry;
        const doubts = [...entry.doubts.filter((other) => other !== doubt), ...(changes.doubts ?? [])];
        const answered = { ...entry, ...changes, doubts: [...new Set(doubts)] };
        return {
            ...answered,
            status: changes.status ?? (doubts.length === 0 && isComplete(answered) ? 'kept' : 'open'),
        };
    });
}

/** What the assessment takes from the kept entries: `{ rows, dryMatterPercent, ph }`. */
export function resultsOf(entries) {
    const kept = entries.filter(({ status }) => status === 'kept').sort((a, b) => a.key - b.key);
    const rows = kept
        .filter((entry) => !isCondition(entry))
        .map(({ parameterId, name, value, sign, unit, basis }) => ({ parameterId, name, value, sign, unit, basis }));
    return { rows, ...conditionsOf(kept) };
}
