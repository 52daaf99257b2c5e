// The user's check of a report. An entry is a reading or an unread line, and is `open`, `kept` or `left` out.
import { conditionsOf, isCondition, isPossibleCondition } from './conditions.js';
import { findingsOf } from './findings.js';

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

function without(entry, doubt) {
    const doubts = entry.doubts.filter((other) => other !== doubt);
    return {
        ...entry,
        doubts,
        status: isOpen(entry) && doubts.length === 0 && isComplete(entry) ? 'kept' : entry.status,
    };
}

/** An entry is no longer repeated once its repeats are left out. */
function withRepeatsSettled(entries) {
    const counts = new Map();
    for (const key of entries.flatMap(({ repeats = [], status }) => (status === 'left' ? [] : repeats)))
        counts.set(key, (counts.get(key) ?? 0) + 1);
    const isAlone = (entry) =>
        isOpen(entry) && entry.doubts.includes('repeated') && entry.repeats.every((key) => counts.get(key) === 1);
    return entries.map((entry) => (isAlone(entry) ? without(entry, 'repeated') : entry));
}

const rowOf = ({ parameterId, name, value, sign, unit, basis }) => ({ parameterId, name, value, sign, unit, basis });

/** A settled reading keeps what it was `asRead` through any correction. An open one had no sure figure. */
const changed = (entry, changes) => ({ asRead: isOpen(entry) ? null : rowOf(entry), ...entry, ...changes });

export const withChanges = (entries, key, changes) =>
    withRepeatsSettled(entries.map((entry) => (entry.key === key ? changed(entry, changes) : entry)));

/** The samples to choose from, while the lines of any but the main one are open. */
export function samplesToChoose(entries) {
    const isAsked = entries.some((entry) => isOpen(entry) && entry.sample && entry.doubts.includes('otherReport'));
    return isAsked
        ? [...new Set([...entries].sort((a, b) => a.key - b.key).flatMap(({ sample }) => sample ?? []))]
        : [];
}

/** Keeps the entries of `samples`. Those of the others are left out, and go last. */
export function withSamples(entries, samples) {
    const isOther = ({ sample }) => sample && !samples.includes(sample);
    return withRepeatsSettled([
        ...entries
            .filter((entry) => !isOther(entry))
            .map((entry) => (entry.sample ? without(entry, 'otherReport') : entry)),
        ...entries.filter(isOther).map((entry) => ({ ...entry, status: 'left' })),
    ]);
}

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
    const all = entries.map((entry) => {
        const changes = keys.has(entry.key) && changesFor(entry);
        if (!changes) return entry;
        const doubts = [...entry.doubts.filter((other) => other !== doubt), ...(changes.doubts ?? [])];
        const answered = { ...entry, ...changes, doubts: [...new Set(doubts)] };
        return {
            ...answered,
            status: changes.status ?? (doubts.length === 0 && isComplete(answered) ? 'kept' : 'open'),
        };
    });
    return withRepeatsSettled(all);
}

/** What the assessment takes from the entries: `{ rows, findings, dryMatterPercent, ph, asRead }`. */
export function resultsOf(entries) {
    const kept = entries.filter(({ status }) => status === 'kept').sort((a, b) => a.key - b.key);
    const results = kept.filter((entry) => !isCondition(entry));
    const uncorrected = (entry) => ({ ...entry, ...entry.asRead });
    return {
        rows: results.map(rowOf),
        findings: findingsOf(entries, results),
        ...conditionsOf(kept),
        asRead: { rows: results.map(uncorrected).map(rowOf), ...conditionsOf(kept.map(uncorrected)) },
    };
}

/** The number and date that go with the kept entries. */
export function keptIdentity(entries, report) {
    const numbered = entries.filter((entry) => entry.status === 'kept' && entry.reportNumber);
    const isFirst = numbered.length === 0 || numbered.some((entry) => entry.reportNumber === report.reportNumber);
    const { reportNumber, reportDate } = isFirst ? report : numbered[0];
    return { reportNumber, reportDate };
}
