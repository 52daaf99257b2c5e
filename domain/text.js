/** Lower case without accents, so that "Umidità" and "umidita" compare equal. */
export const foldText = (text) =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

/** The folded runs of Latin letters and digits in a text. */
export const foldedWords = (text) => foldText(text).match(/[a-z0-9]+/g) ?? [];
