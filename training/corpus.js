import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENTRIES_IN_FORCE, findEntry, findHeading } from '../domain/catalogue/entries.js';
import { NO_WASTE } from '../domain/classifier/network.js';
import { ownWording } from '../domain/classifier/wording.js';

// Paths are from the project's root, where npm runs its scripts.
export const CORPUS = 'training/corpus';
const LANGUAGES = ['it', 'en'];

export const filesUnder = (folder, ending) =>
    readdirSync(folder, { recursive: true })
        .filter((name) => name.endsWith(ending))
        .sort()
        .map((name) => join(folder, name));

export const readJsonLines = (file) =>
    readFileSync(file, 'utf8')
        .split('\n')
        .filter((line) => line.trim() !== '')
        .map((line) => JSON.parse(line));

/** The labelled `phrases` ({ text, label, language }), and how `common` each code is in practice, from 1 to 3. */
export function readCorpus(folder = CORPUS) {
    const phrases = [];
    const common = {};
    for (const file of filesUnder(folder, '.jsonl')) {
        for (const line of readJsonLines(file)) {
            const entry = findEntry(line.code);
            if (line.code !== NO_WASTE && (!entry || entry.withdrawn)) {
                throw new Error(`${file}: ${line.code} is not a code in force`);
            }
            if (line.common) common[line.code] = line.common;
            for (const language of LANGUAGES) {
                for (const text of line[language] ?? []) phrases.push({ text, label: line.code, language });
            }
        }
    }
    return { phrases, common };
}

/** The list's own words for each code, alone and followed by the heading that names its origin. */
export const designationPhrases = () =>
    ENTRIES_IN_FORCE.flatMap((entry) =>
        LANGUAGES.flatMap((language) => {
            const own = ownWording(entry.description[language]);
            const origin = ownWording(findHeading(entry.subchapter).description[language]);
            return [own, `${own}, ${origin}`].map((text) => ({ text, label: entry.code, language }));
        }),
    );
