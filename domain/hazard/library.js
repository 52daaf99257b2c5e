import substances from '../../data/hazard/substances.json' with { type: 'json' };
import { translatorFor } from '../../locales/index.js';
import { foldedWords } from '../text.js';

export const BUNDLED_SUBSTANCES = substances;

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
