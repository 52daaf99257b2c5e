// Upper bounds in ems for bold Helvetica, Arial and Roboto: the phones give no way to measure text before printing.
const WIDTH_CLASSES = [
    [" \u00a0ijlI.,'’ì", 0.3],
    ['ftr:;!()[]-/·°²³', 0.39],
    ['acesvxyzkàè0123456789*"“”«»–_', 0.58],
    ['bdghnopquéòùFJLZT<>≤≥=+±×µ?', 0.64],
    ['ABCDEGHKNOPQRSUVXY&ÀÈ', 0.78],
    ['mwMW%', 0.95],
];
const WIDTHS = new Map(WIDTH_CLASSES.flatMap(([characters, width]) => [...characters].map((one) => [one, width])));
// Other signs, other alphabets and emoji.
const WIDEST = 1.25;

const emsOf = (text) => [...text].reduce((sum, character) => sum + (WIDTHS.get(character) ?? WIDEST), 0);
const SPACE = emsOf(' ');

/** A text's words with their widths. Measure once, then wrap at as many sizes as needed. */
export const measuredWords = (text) => text.split(' ').map((word) => ({ word, ems: emsOf(word) }));

/** Lines no wider than `limit` ems. A word wider than a line is broken. */
export function wrapWords(words, limit) {
    const lines = [];
    let used = Infinity;
    const place = (piece, ems, gap) => {
        const fits = used + gap + ems <= limit;
        lines.push(fits ? lines.pop() + (gap ? ' ' : '') + piece : piece);
        used = fits ? used + gap + ems : ems;
    };
    for (const { word, ems } of words) {
        if (ems <= limit) place(word, ems, SPACE);
        else [...word].forEach((character, index) => place(character, emsOf(character), index === 0 ? SPACE : 0));
    }
    return lines;
}
