import { hasRole } from './note.js';
import { rootOf } from './terms.js';

const MATCH_WEIGHT = 0.15;

/**
 * Opens the index of the list's own wording. The function returned says, for a word's key, how well it matches the
 * designation and heading of each label: once for its root, and once for the rarest root or concept that they share.
 */
export function openDesignations({ labelsWith, conceptsOf }, labelCount) {
    const listed = (table, name) => (Array.isArray(table[name]) ? table[name] : []);
    const rarityOf = (labels) => Math.log(labelCount / labels.length);

    return (key) => {
        const withRoot = listed(labelsWith, rootOf(key));
        const shared = [withRoot, ...listed(conceptsOf, key).map((concept) => labelsWith[concept])];
        const matches = new Map();
        for (const labels of shared.sort((first, second) => second.length - first.length)) {
            const rarity = rarityOf(labels);
            for (const label of labels) matches.set(label, rarity);
        }
        for (const label of withRoot) matches.set(label, matches.get(label) + rarityOf(withRoot));
        return matches;
    };
}

/**
 * In a sum one strong word can hide another, so an entry also gains for each word that its own wording has. The
 * function returned gives each word its gains, by label.
 */
export const wordingGains = (matchesOf) => (words) => {
    const matches = words.map(({ key }) => matchesOf(key));
    // "Olio del trasformatore" is an oil: an entry that lacks the waste's first word gains nothing from the others.
    const named = matches[words.findIndex(({ token }) => hasRole(token, 'wasteStart'))];
    return words.map(({ weight, token }, at) => {
        // A verdict's words would match the hazardous entry whatever they say.
        const scale = (MATCH_WEIGHT * weight * (1 - token.roles.clause)) / Math.sqrt(words.length);
        const gains = new Map();
        matches[at].forEach((match, label) => {
            if (!named?.size || named.has(label)) gains.set(label, scale * match);
        });
        return gains;
    });
};
