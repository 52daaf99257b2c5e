import { findEntry } from '../catalogue/entries.js';

// Model-labelled trade practice, not law. They only decide which HPs are offered first.
const BY_CODE = {
    150110: [3, 4, 14],
    150202: [4, 5, 14],
    160107: [4, 5, 14],
    160504: [3, 4, 14],
    160601: [8, 10, 14],
    170503: [7, 14],
    170603: [4, 7],
};

const BY_WORDING = [
    [/asbestos/, [5, 7]],
    [/infection/, [9]],
    [/cytotoxic/, [6, 7, 10, 11]],
    [/solvent/, [3, 4, 5]],
    [/paint|varnish|\bink\b|adhesive/, [3, 4, 14]],
    [/fuel|petrol\b|diesel/, [3, 5, 7, 14]],
    [/\boil/, [4, 5, 14]],
    [/acid|alkal|\bbases\b|hydroxide|electrolyte/, [8]],
    [/mercury/, [5, 6, 10, 14]],
    [/\blead\b/, [10, 14]],
    [/\btars?\b/, [7, 14]],
    [/pcb/, [5, 14]],
    [/cyanide/, [6, 12, 14]],
    [/pesticide|agrochemical/, [6, 14]],
    [/chlorofluorocarbons/, [14]],
    [/explosive|ammunition|fireworks/, [1]],
    [/oxidising|peroxides|permanganates/, [2]],
];

/** The HPs that wastes under a hazardous code often have. Empty for any other code, or when none stands out. */
export function usualHpsOf(code) {
    const entry = findEntry(code);
    if (!entry?.hazardous) return [];
    const [wording] = entry.description.en.toLowerCase().split(/other than|except|excluding|not containing/);
    const numbers = BY_CODE[code] ?? BY_WORDING.flatMap(([words, hps]) => (words.test(wording) ? hps : []));
    return [...new Set(numbers)].sort((a, b) => a - b).map((number) => `HP${number}`);
}
