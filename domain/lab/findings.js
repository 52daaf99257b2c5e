// The lines of a report that find a hazardous substance in this waste, and so may not leave the calculation unexplained.
import { roleOf } from '../hazard/roles.js';
import { foldText } from '../text.js';
import { parameterById } from './parameters.js';
import { FOUND, NOT_FOUND } from './value.js';

const HARMLESS_ROLES = ['general', 'matrix'];

const isPositive = ({ sign, value, basis }) => basis !== 'eluate' && (sign === '>' || (sign === '=' && value > 0));

/** A line that was not read has only its text to go by. */
function looksPositive(source) {
    const text = foldText(source);
    const says = (words) => new RegExp(`\\b${words}(?![a-z])`).test(text);
    return !/[<≤]|g\/l\b/.test(text) && !says(NOT_FOUND) && (says(FOUND) || (/\/kg|%/.test(text) && /\d/.test(text)));
}

function isFinding(entry) {
    const { parameterId, doubts, choices, isAside, status, source } = entry;
    const parameter = parameterById(parameterId);
    if (!parameter || HARMLESS_ROLES.includes(roleOf({ parameter }))) return false;
    if (status === 'kept') return isPositive(entry);
    if (isAside || doubts.includes('otherReport')) return false;
    if (doubts.includes('unread')) return looksPositive(source);
    return [entry, ...(doubts.length > 0 ? choices : [])].some(isPositive);
}

const repeats = (entry, row) =>
    entry.doubts.includes('repeated') &&
    ['parameterId', 'sign', 'value', 'unit', 'basis'].every((field) => entry[field] === row[field]);

/** Each finding as `{ parameterId, source, rowIndex }`. `rowIndex` is its place among the kept `rows`, or -1. */
export const findingsOf = (entries, rows) =>
    entries
        .filter((entry) => isFinding(entry) && (rows.includes(entry) || !rows.some((row) => repeats(entry, row))))
        .map((entry) => ({
            parameterId: entry.parameterId,
            source: entry.source.trim().replace(/\s+/g, ' '),
            rowIndex: rows.indexOf(entry),
        }));
