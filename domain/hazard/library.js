import { translatorFor } from '../../locales/index.js';
import { foldedWords } from '../text.js';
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

// What laboratory reports call a parameter, where the substance's name does not hold those words.
const REPORT_NAMES = {
    'chromium-trioxide': 'cromo esavalente hexavalent',
    'chromium-vi-compounds': 'cromo esavalente hexavalent',
    'hydrocarbons-c10-c40': 'idrocarburi totali pesanti C>12 olio minerale mineral oil TPH',
    'hydrocarbons-c5-c8': 'idrocarburi leggeri',
    'carbon-tetrachloride': 'tetraclorometano',
    xylenes: 'xilene',
    'cyanide-salts': 'cianuro',
    'mineral-wool': 'lana di roccia lana di vetro lana minerale FAV',
    'refractory-ceramic-fibres': 'FCR FAV',
    'sodium-hydroxide': 'soda caustica caustic',
};

// Without separators, "benzo(a)pirene" finds "Benzo[a]pirene" and "etil benzene" finds "Etilbenzene".
const runTogether = (text) => foldedWords(text).join('');

/** Finds substances by name in either language, group, CAS number or element symbol. The closest come first. */
export function searchSubstances(known, query, language) {
    const t = translatorFor(language);
    const words = foldedWords(query);
    if (words.length === 0) return known;

    const phrase = words.join('');
    const rankOf = ({ id, name, cas = '', group, element }) => {
        const names = [name.it, name.en, cas, element?.symbol ?? ''].map(runTogether);
        if (names.includes(phrase) || foldedWords(element?.symbol ?? '')[0] === phrase) return 3;
        if (names.some((text) => text.includes(phrase))) return 2;
        const all = [...names, runTogether(`${REPORT_NAMES[id] ?? ''} ${t(`hazard.groups.${group}`)}`)].join(' ');
        return words.every((word) => all.includes(word)) ? 1 : 0;
    };
    const ranks = new Map(known.map((substance) => [substance, rankOf(substance)]));
    return known.filter((substance) => ranks.get(substance) > 0).sort((a, b) => ranks.get(b) - ranks.get(a));
}

/** The one search result that the query settles on: the only one, or the one that it names in full. Else null. */
export function settledMatch(found, query) {
    const isNamed = ({ name }) => [name.it, name.en].map(runTogether).includes(runTogether(query));
    const matches = found.length === 1 ? found : found.filter(isNamed);
    return matches.length === 1 ? matches[0] : null;
}
