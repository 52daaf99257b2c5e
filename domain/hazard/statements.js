import statements from '../../data/hazard/statements.json' with { type: 'json' };
import { LANGUAGES, translatorFor } from '../../locales/index.js';
import { foldedWords } from '../text.js';
import { readStatement } from './classification.js';
import { criterionSummary, usesOf } from './thresholds.js';

/** `{ h, classes, text }` for each base code. Only a code whose limit depends on the category has several classes. */
export const STATEMENTS = statements;

// A number, with whatever prefix and suffix a safety data sheet gives it: "H 360Df", "euh032", "41".
const CODE_IN_QUERY = /\b(?:(euh|h) ?)?(\d{2,3})[ifda]{0,2}\b/gi;
const PROPERTY_IN_QUERY = /^\s*hp ?(\d{1,2})\b/i;

const hpsOf = (h) => [...new Set(usesOf(h).map(({ criterion }) => criterion.hp))];
const namesOf = (hp) => LANGUAGES.map((language) => translatorFor(language)(`hazard.names.${hp}`));

/** Finds statements by a word of their text, class or property, by an HP, or by codes, as in a pasted "H302+H332, H410". */
export function searchStatements(query) {
    const [, property] = PROPERTY_IN_QUERY.exec(query) ?? [];
    if (property) return STATEMENTS.filter(({ h }) => hpsOf(h).includes(`HP${Number(property)}`));

    const codes = [...query.matchAll(CODE_IN_QUERY)];
    // EUH205 and H205 are different statements, so a prefix that was typed must match.
    const isMeant = (h, [, prefix, digits]) =>
        prefix ? h.startsWith(prefix.toUpperCase() + digits) : h.slice(-3).startsWith(digits);
    if (codes.length) return STATEMENTS.filter(({ h }) => codes.some((code) => isMeant(h, code)));

    const words = foldedWords(query);
    if (words.length === 0) return STATEMENTS;
    return STATEMENTS.filter(({ h, classes, text }) => {
        const known = foldedWords([h, ...classes, text.it, text.en, ...hpsOf(h).flatMap(namesOf)].join(' '));
        return words.every((word) => known.some((candidate) => candidate.startsWith(word)));
    });
}

/** The properties that a base code can trigger, as `{ hp, criteria }` in HP order. */
export function propertiesOf(h) {
    const uses = usesOf(h);
    return hpsOf(h).map((hp) => ({
        hp,
        criteria: uses
            .filter(({ criterion }) => criterion.hp === hp)
            .map(({ criterion }) => criterionSummary(criterion)),
    }));
}

export const isSameStatement = (a, b) => {
    const [first, second] = [readStatement(a), readStatement(b)];
    return first.code === second.code && first.category === second.category;
};

/** Adds a `{ class, h }` statement to a classification, or takes it out. A code keeps one category only. */
export function toggleStatement(classification, statement) {
    const others = classification.filter((held) => readStatement(held).code !== statement.h);
    return classification.some((held) => isSameStatement(held, statement)) ? others : [...others, statement];
}
