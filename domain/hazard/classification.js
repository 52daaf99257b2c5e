// H350i and H360Df belong to H350 and H360. Asterisks are CLP's marks for a minimum classification.
const STATEMENT = /^(?:(H[2-4]\d\d)(?:I|FD?|DF?)?|(EUH\d{3}A?))$/;

const ACUTE_TOXICITY = { pattern: /^ACUTETOX(?:ICITY)?([12])(?!\d)/, expected: 'Acute Tox. 1 or 2' };

// Only these four codes have limits that differ by category. Every other code fixes its own limit.
const CATEGORY_READERS = {
    H300: ACUTE_TOXICITY,
    H310: ACUTE_TOXICITY,
    H330: ACUTE_TOXICITY,
    H314: { pattern: /^SKINCORR(?:OSION)?(1[ABC]?)$/, expected: 'Skin Corr. 1, 1A, 1B or 1C' },
};

const compact = (text) => text.replace(/[\s.*]/g, '').toUpperCase();

/** The base `code` of a `{ class, h }` pair, and its `category` where a limit depends on it. Throws rather than guess. */
export function readStatement({ class: hazardClass = '', h }) {
    const match = STATEMENT.exec(compact(h));
    if (!match) throw new Error(`"${h}" is not one H statement code, such as H350, H360Df or EUH032.`);

    const code = match[1] ?? match[2];
    const reader = CATEGORY_READERS[code];
    if (!reader) return { code, category: null };

    const category = reader.pattern.exec(compact(hazardClass))?.[1];
    if (!category)
        throw new Error(`The limit for ${code} depends on its category: give the class as ${reader.expected}.`);
    return { code, category };
}
