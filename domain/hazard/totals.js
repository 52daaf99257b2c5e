import { added, largest } from './range.js';

/** What a line measures: its parameter, or else the substance that the technician gave it. */
export const measuredId = ({ parameter, substance }) => parameter?.id ?? substance?.id;

function grouped(lines, keyOf) {
    const groups = new Map();
    for (const line of lines) {
        const key = keyOf(line);
        if (key) groups.set(key, [...(groups.get(key) ?? []), line]);
    }
    return groups;
}

/** The laboratory's own total stands, unless its parts already come to more. */
export function totalOrParts(total, parts) {
    const sum = added(parts);
    if (!total || !sum) return total ?? sum;
    return largest([total, { ...sum, high: sum.low, doubts: [] }]);
}

/** Looks up the counted lines of a report by what they measure. Each look-up gives a range, or null if unreported. */
export function totalsOf(allLines) {
    const lines = allLines.filter(({ range }) => range);
    const byId = grouped(lines, measuredId);
    const byWhole = grouped(lines, ({ parameter }) => parameter?.partOf);

    const linesOf = (id) => byId.get(id) ?? [];
    // A parameter printed twice is one amount, so its results are never added.
    const own = (id) => largest(linesOf(id).map(({ range }) => range));
    const partsOf = (id) => [...new Set((byWhole.get(id) ?? []).map(measuredId))].map(own);
    return {
        lines,
        ids: [...new Set([...byId.keys(), ...byWhole.keys()])],
        linesOf,
        own,
        partsOf,
        whole: (id) => totalOrParts(own(id), partsOf(id)),
        chosenFor: (id) => linesOf(id).find(({ substance }) => substance)?.substance ?? null,
    };
}
