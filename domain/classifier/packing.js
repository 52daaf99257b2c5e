// Vectors are kept as ASCII text and read in place, so that opening the model decodes almost nothing.
// A row is one character for its scale, then one character for every two weights of nine levels each.

const LEVELS = 9;
const MIDDLE = 4;
const SCALE_STEP = 1.125;
const SMALLEST_SCALE = 0.001;
// Printable, and free of the quote and the backslash that JSON would escape.
const DIGITS = Array.from({ length: 92 }, (_, at) => String.fromCharCode(35 + at)).filter((digit) => digit !== '\\');

const FIRST = new Int8Array(128);
const SECOND = new Int8Array(128);
const SCALES = new Float64Array(128);
DIGITS.reduce((scale, digit, value) => {
    const at = digit.charCodeAt(0);
    FIRST[at] = Math.floor(value / LEVELS) - MIDDLE;
    SECOND[at] = (value % LEVELS) - MIDDLE;
    SCALES[at] = scale;
    return scale * SCALE_STEP;
}, SMALLEST_SCALE);

export const rowLength = (dimensions) => 1 + dimensions / 2;

export function packRow(vector) {
    const spread = Math.sqrt(vector.reduce((sum, weight) => sum + weight * weight, 0) / vector.length);
    // For bell-shaped weights, nine levels lose least when they lie 0.53 standard deviations apart.
    const steps = Math.round(Math.log((0.53 * spread) / SMALLEST_SCALE) / Math.log(SCALE_STEP));
    let row = DIGITS[Math.max(0, Math.min(DIGITS.length - 1, steps))];
    const scale = SCALES[row.charCodeAt(0)];
    const level = (weight) => Math.max(-MIDDLE, Math.min(MIDDLE, Math.round(weight / scale))) + MIDDLE;
    for (let at = 0; at < vector.length; at += 2) row += DIGITS[level(vector[at]) * LEVELS + level(vector[at + 1])];
    return row;
}

/** Adds `weight` times row number `row` of `rows` to `sum`. */
export function addRow(sum, rows, row, weight) {
    let at = row * rowLength(sum.length);
    const scale = weight * SCALES[rows.charCodeAt(at)];
    for (let index = 0; index < sum.length; index += 2) {
        const digit = rows.charCodeAt(++at);
        sum[index] += scale * FIRST[digit];
        sum[index + 1] += scale * SECOND[digit];
    }
}
