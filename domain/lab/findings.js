// The lines of a report that find a hazardous substance in this waste, and so may not leave the calculation unexplained.
import { roleOf } from '../hazard/roles.js';
import { foldText } from '../text.js';
import { findParameter, parameterById } from './parameters.js';
import { FOUND, NOT_FOUND } from './value.js';

const MAX_SOURCE_LENGTH = 400;

const isHazardous = (parameter) => Boolean(parameter) && !['general', 'matrix'].includes(roleOf({ parameter }));

const isUnread = ({ status, doubts }) => status === 'left' && doubts.includes('unread');

/** An unread line may be a sentence, with the name anywhere in it. */
function substanceOf(entry) {
    const words = isUnread(entry) ? (entry.source.slice(0, MAX_SOURCE_LENGTH).match(/[a-z]{3,}/gi) ?? []) : [];
    return [parameterById(entry.parameterId), ...words.map(findParameter)].find(isHazardous);
}

const isPositive = ({ sign, value, basis }) => basis !== 'eluate' && (sign === '>' || (sign === '=' && value > 0));

function looksPositive(source) {
    const text = foldText(source);
    const says = (words) => new RegExp(`\\b${words}(?![a-z])`).test(text);
    if (says(NOT_FOUND) || /g\/l\b/.test(text)) return false;
    return says(FOUND) || (/\/kg|%/.test(text) && /\d/.test(text) && !/[<≤]/.test(text));
}

const isOtherSample = ({ doubts, sample }, rows) =>
    doubts.includes('otherReport') || (Boolean(sample) && !rows.some((row) => row.sample === sample));

const isRepeat = (entry, rows) =>
    entry.doubts.includes('repeated') &&
    rows.some((row) => ['parameterId', 'sign', 'value', 'unit', 'basis'].every((field) => entry[field] === row[field]));

function isFinding(entry, rows) {
    if (entry.status === 'kept') return isPositive(entry);
    if (isUnread(entry)) return looksPositive(entry.source);
    if (entry.isAside || isOtherSample(entry, rows) || isRepeat(entry, rows)) return false;
    return [entry, ...(entry.doubts.length > 0 ? entry.choices : [])].some(isPositive);
}

/** Each finding as `{ parameterId, source, rowIndex }`. `rowIndex` is its place among the kept `rows`, or -1. */
export const findingsOf = (entries, rows) =>
    entries
        .filter((entry) => isFinding(entry, rows) && substanceOf(entry))
        .map((entry) => ({
            parameterId: substanceOf(entry).id,
            source: entry.source.trim().replace(/\s+/g, ' ').slice(0, MAX_SOURCE_LENGTH),
            rowIndex: rows.indexOf(entry),
        }));
