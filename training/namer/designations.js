import { findEntry, findHeading } from '../../domain/catalogue/entries.js';
import { rootOf } from '../../domain/classifier/terms.js';
import { ownKeys } from '../../domain/classifier/wording.js';

// A root or concept that more than this share of the entries hold tells nothing.
const COMMONEST = 0.25;

/** The index that `openDesignations` reads. Concepts are numbered, since a root never starts with a digit. */
export function indexDesignations(labels, lexicon) {
    const names = [...new Set([...lexicon.values()].flatMap((concepts) => [...concepts]))];
    const conceptsOf = (key) => [...(lexicon.get(key) ?? [])].map((name) => names.indexOf(name));
    const all = new Map();
    labels.forEach((label, at) => {
        const entry = findEntry(label);
        const keys = entry ? [entry, findHeading(entry.subchapter)].flatMap(ownKeys) : [];
        for (const name of new Set(keys.flatMap((key) => [rootOf(key), ...conceptsOf(key)]))) {
            all.set(name, [...(all.get(name) ?? []), at]);
        }
    });
    const labelsWith = Object.fromEntries([...all].filter(([, found]) => found.length <= COMMONEST * labels.length));
    const useful = [...lexicon.keys()].map((key) => [key, conceptsOf(key).filter((concept) => labelsWith[concept])]);
    return { labelsWith, conceptsOf: Object.fromEntries(useful.filter(([, concepts]) => concepts.length > 0)) };
}
