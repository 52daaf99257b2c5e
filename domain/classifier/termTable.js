import { addRow, packRow, rowLength } from './packing.js';

function positionIn(sorted, key) {
    let low = 0;
    let high = sorted.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (sorted[middle] < key) low = middle + 1;
        else high = middle;
    }
    return sorted[low] === key ? low : -1;
}

/** The stored form of a vector for each key. Keys hold no space, and are sorted for binary search. */
export function storeTermTable(keys, vectorOf) {
    const sorted = [...keys].sort();
    return { keys: sorted.join(' '), rows: sorted.map((key) => packRow(vectorOf(key))).join('') };
}

/** Throws if the table's keys and rows do not match. */
export function openTermTable({ keys, rows }, dimensions) {
    const sorted = keys.split(' ');
    if (rows.length !== sorted.length * rowLength(dimensions)) throw new Error('The terms are damaged');
    return {
        has: (key) => positionIn(sorted, key) >= 0,
        /** Adds a term to a vector, and says whether the table holds it. */
        add(vector, key, weight) {
            const row = positionIn(sorted, key);
            if (row >= 0) addRow(vector, rows, row, weight);
            return row >= 0;
        },
    };
}
