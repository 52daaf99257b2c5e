import { findEntry } from '../catalogue/entries.js';
import { keysOf } from './terms.js';

const EXCLUSION =
    /,? ?\((?:except|excluding|tranne|eccetto|ad eccezione|esclus[aeio])[^)]*\)|,? (?:other than|except|divers[aeio] da|tranne|ad eccezione).*$/g;

/** A designation without its "other than…" clause, whose words describe a different entry. */
export const ownWording = (designation) => designation.replace(EXCLUSION, '');

/** The keys of an entry's or a heading's own words, in both languages. */
export const ownKeys = ({ description }) => Object.values(description).flatMap((text) => keysOf(ownWording(text)));

/** What an entry is, with neither its exclusions nor its hazard: the same for both sides of a mirror pair. */
export const subjectOf = (entry) =>
    ownWording(entry.description.en).replace(/,? (?:containing|contaminated|consisting).*$/, '');

/** A follow-up's option in plain words: a chapter, a subchapter, or an entry without its "other than" clause. */
export function choiceName(prefix, t, language) {
    const designation = findEntry(prefix)?.description[language];
    return designation
        ? ownWording(designation[0].toUpperCase() + designation.slice(1))
        : t(`classifier.chapters.c${prefix}`);
}
