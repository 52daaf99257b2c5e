import { ENTRIES_IN_FORCE, findHeading } from '../domain/catalogue/entries.js';
import { isInForce } from '../domain/classifier/ranking.js';
import { NO_WASTE } from '../domain/classifier/readings.js';
import { ownWording } from '../domain/classifier/wording.js';
import { filesUnder, readJsonLines } from './files.js';

export const CORPUS = 'training/corpus';
const LANGUAGES = ['it', 'en'];

/**
 * The labelled `phrases`, and how `common` each code is in practice, from 1 to 3. A phrase is
 * { text, label, also, language }, where `also` lists the other codes that could be right for the same words.
 */
export function readCorpus(folder = CORPUS) {
    const phrases = [];
    const common = {};
    for (const file of filesUnder(folder, '.jsonl')) {
        for (const { code: label, also = [], ...line } of readJsonLines(file)) {
            const unknown = [label, ...also].find((code) => code !== NO_WASTE && !isInForce(code));
            if (unknown) throw new Error(`${file}: ${unknown} is not a code in force`);
            if (line.common) common[label] = line.common;
            for (const language of LANGUAGES) {
                for (const text of line[language] ?? []) phrases.push({ text, label, also, language });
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
