// Doubts that only the whole report shows: a parameter with two results, or a figure that cannot be.
import { foldText } from '../text.js';
import { isCondition, isPossibleCondition } from './conditions.js';
import { parameterById } from './parameters.js';
import { toMgPerKg } from './unit.js';

const WHOLE_SAMPLE = 1e6;
const MIN_REPEATS = 2;
// In points, between the dry matter and 100 less the moisture.
const MOST_DISAGREEMENT = 2;

const addDoubt = ({ doubts }, doubt) => doubts.includes(doubt) || doubts.push(doubt);

/** Readings that repeat one another share a key in `repeats`. */
function markRepeated(readings, key) {
    for (const reading of readings) {
        addDoubt(reading, 'repeated');
        reading.repeats = [...new Set([...(reading.repeats ?? []), key])];
    }
}

const isPossible = (reading) =>
    isCondition(reading) ? isPossibleCondition(reading) : !(toMgPerKg(reading.value ?? 0, reading.unit) > WHOLE_SAMPLE);

/** For each reading, the place of the first one of its parameter on the waste. */
function firstPlaces(readings) {
    const seen = new Map();
    return readings.map((reading, at) => {
        const { parameterId, name, basis } = reading;
        if (!parameterId || basis === 'eluate') return at;
        // Several fractions or sums share one parameter.
        const key = parameterById(parameterId).cas || isCondition(reading) ? parameterId : foldText(name);
        if (!seen.has(key)) seen.set(key, at);
        return seen.get(key);
    });
}

/** `rows` are those that the readings came from. */
export function addCrossChecks(readings, rows) {
    const repeatsUnder = new Map();
    firstPlaces(readings).forEach((first, at) => {
        if (!isPossible(readings[at])) addDoubt(readings[at], 'impossible');
        if (first === at) return;
        markRepeated([readings[first], readings[at]], first);
        const { header } = rows[at];
        if (header !== rows[first].header) repeatsUnder.set(header, (repeatsUnder.get(header) ?? 0) + 1);
    });
    const [dry, wet] = ['dry-matter', 'moisture'].map((id) =>
        readings.find((own) => own.parameterId === id && isCondition(own)),
    );
    if (dry && wet && Math.abs(dry.value + wet.value - 100) > MOST_DISAGREEMENT)
        markRepeated([dry, wet], readings.indexOf(dry));
    // A table that repeats an earlier one's parameters is of something else, such as an eluate, in its other rows too.
    readings.forEach((reading, at) => {
        if (
            repeatsUnder.get(rows[at].header) >= MIN_REPEATS &&
            reading.doubts.length === 0 &&
            reading.basis !== 'eluate'
        )
            addDoubt(reading, 'basis');
    });
}
