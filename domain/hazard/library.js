import elements from '../../data/hazard/elements.json' with { type: 'json' };
import substances from '../../data/hazard/substances.json' with { type: 'json' };

export const BUNDLED_SUBSTANCES = substances;
export const ELEMENTS = elements;

let byId;

export function substanceById(id) {
    byId ??= new Map(substances.map((substance) => [substance.id, substance]));
    return byId.get(id) ?? null;
}

export const substanceIdsIn = (group) => substances.filter((one) => one.group === group).map(({ id }) => id);

/** The symbol in which a parameter's result is expressed, or null when it is the substance itself. */
export function symbolOf(parameterId) {
    const symbol = parameterId === 'cyanide-salts' ? 'CN' : parameterId;
    return Object.hasOwn(elements.compounds, symbol) || elements.matrix.includes(symbol) || symbol === 'Cr'
        ? symbol
        : null;
}

/** The substance that a parameter counts as until the technician chooses another, or null. */
export const defaultSubstance = (parameterId) =>
    substanceById(elements.compounds[symbolOf(parameterId)]?.default ?? parameterId);

/** Laboratories report the element, and the limits apply to the compound. */
export const compoundFactor = (parameterId, substance) =>
    symbolOf(parameterId) ? (substance?.element?.factor ?? 1) : 1;

/** The compounds among `known` that an element's result may be taken as. Total chromium can only be set as Cr III. */
export function compoundsFor(parameterId, known) {
    const symbol = parameterId === 'Cr' ? 'Cr III' : symbolOf(parameterId);
    return symbol ? known.filter(({ element }) => element?.symbol === symbol) : [];
}
