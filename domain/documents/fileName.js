import { foldedWords } from '../text.js';

const MAX_PART_LENGTH = 40;

/** A name without extension that every file system and mail client takes: "scheda_17-06-05_officina-rossi". */
export const fileNameOf = (...parts) =>
    parts
        .map((part) => foldedWords(part).join('-').slice(0, MAX_PART_LENGTH))
        .filter(Boolean)
        .join('_');
