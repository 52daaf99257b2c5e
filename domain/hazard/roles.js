import { defaultSubstance, ELEMENTS, symbolOf } from './library.js';
import { membersOf } from './terms.js';

/** How a row enters the calculation. Each has its wording under `hazard.roles`. */
export const ROLES = [
    'substance',
    'assumed',
    'chosen',
    'part',
    'hydrocarbon',
    'sum',
    'pop',
    'chromiumTotal',
    'matrix',
    'general',
    'unclassified',
    'otherUnit',
    'eluate',
];

// Unlike the other general parameters, these stand for compounds that can be hazardous.
const HAZARDOUS_FAMILIES = ['sulphide'];
const POP_SUMS = ['pcdd-pcdf', 'pcb-dioxin-like'];

function roleByParameter(parameter) {
    const { id, kind } = parameter ?? {};
    if (id === 'Cr') return 'chromiumTotal';
    if (ELEMENTS.matrix.includes(id)) return 'matrix';
    if (symbolOf(id)) return ELEMENTS.compounds[symbolOf(id)].isMeasured ? 'substance' : 'assumed';
    if (kind === 'hydrocarbon' || kind === 'part') return kind;
    if (POP_SUMS.includes(id)) return 'pop';
    if (membersOf(parameter).length) return 'sum';
    if ((kind === 'general' || kind === 'condition') && !HAZARDOUS_FAMILIES.includes(id)) return 'general';
    const substance = defaultSubstance(id);
    return substance && !substance.classesUnknown ? 'substance' : 'unclassified';
}

/** The role of a line, or of a row that has no result yet. */
export function roleOf({ parameter, substance, standing }) {
    if (standing === 'eluate') return 'eluate';
    const chosenRole = symbolOf(parameter?.id) ? 'chosen' : 'substance';
    const role = substance ? chosenRole : roleByParameter(parameter);
    return standing === 'otherUnit' && role !== 'general' && role !== 'matrix' ? 'otherUnit' : role;
}
