import { ENTRIES_IN_FORCE, findEntry, isResidual } from '../catalogue/entries.js';

// Not mirror entries in the catalogue, yet chosen in the same way: one waste, with or without its hazardous part.
const UNLISTED_PAIRS = [
    ['160104', '160106'],
    ['160213', '160214'],
    ['160215', '160216'],
    ['170605', '170904'],
    ['180103', '180104'],
    ['180108', '180109'],
    ['180202', '180203'],
    ['180207', '180208'],
    ['200131', '200132'],
    ['200135', '200136'],
];

const counterparts = new Map(
    ENTRIES_IN_FORCE.map(({ code, mirrorPartners }) => [
        code,
        [...mirrorPartners, ...UNLISTED_PAIRS.filter((pair) => pair.includes(code)).flat()].filter(
            (other) => other !== code && !findEntry(other).withdrawn && !isResidual(other) && !isResidual(code),
        ),
    ]),
);

/** The codes that the same waste takes on the other side of the hazard line. A 99 code is a last resort, not a side. */
export const counterpartsOf = (code) => counterparts.get(code);
