// Multiplying is the costliest step, and phones run it in an interpreter. Whole-number weights let three rows share one
// multiplication, each in its own 17 bits of a double. The sums are exact, so every engine agrees on them.

// Rows and vectors are scaled to these lengths, so that no product outgrows its 17 bits.
const ROW_LENGTH = 127;
const VECTOR_LENGTH = 480;
const LANES = 3;
const LANE_SIZE = 2 ** 17;
const BLOCK = 8;

export function dot(vector, matrix, row = 0) {
    let sum = 0;
    for (let index = 0, at = row * vector.length; index < vector.length;) sum += vector[index++] * matrix[at++];
    return sum;
}

export const lengthOf = (vector) => Math.sqrt(dot(vector, vector));

const shortened = (number) => Number(number.toPrecision(4));

/** The stored form of a flat matrix whose rows hold `width` weights, a multiple of eight. */
export function storeMatrix(values, width, biases) {
    const rows = Array.from({ length: values.length / width }, (_, at) => values.slice(at * width, (at + 1) * width));
    const scales = rows.map((row) => shortened(lengthOf(row) / ROW_LENGTH));
    return {
        scales,
        biases: scales.map((_, at) => shortened(biases?.[at] ?? 0)),
        weights: rows.flatMap((row, at) => Array.from(row, (weight) => Math.round(weight / scales[at]) || 0)),
    };
}

/** Each run of eight columns of each three rows, as a record: an interpreter reads a field quicker than an index. */
function blocksOf(weights, count, width) {
    const packed = new Array(Math.ceil(count / LANES) * width).fill(0);
    for (let row = 0, from = 0; row < count; row++) {
        const lane = LANE_SIZE ** (row % LANES);
        for (let to = Math.floor(row / LANES) * width, end = to + width; to < end;)
            packed[to++] += lane * weights[from++];
    }
    const blocks = [];
    for (let column = 0; column < width; column += BLOCK) {
        for (let at = column; at < packed.length; at += width) {
            const [a, b, c, d, e, f, g, h] = packed.slice(at, at + BLOCK);
            blocks.push({ a, b, c, d, e, f, g, h });
        }
    }
    return blocks;
}

/** Returns a function that multiplies a stored matrix by a vector and adds its biases. Throws if it is damaged. */
export function openMatrix({ scales, biases, weights }, width) {
    const count = scales.length;
    if (weights.length !== count * width || biases.length !== count) throw new Error('A matrix is damaged');
    const blocks = blocksOf(weights, count, width);

    return (vector) => {
        const step = lengthOf(vector) / VECTOR_LENGTH || 1;
        const whole = vector.map((weight) => Math.round(weight / step));
        const groups = Math.ceil(count / LANES);
        const sums = new Array(groups).fill(0);
        for (let column = 0, at = 0; column < width;) {
            // prettier-ignore
            const a = whole[column++], b = whole[column++], c = whole[column++], d = whole[column++],
                e = whole[column++], f = whole[column++], g = whole[column++], h = whole[column++];
            for (let group = 0; group < groups; group++) {
                const w = blocks[at++];
                sums[group] += a * w.a + b * w.b + c * w.c + d * w.d + e * w.e + f * w.f + g * w.g + h * w.h;
            }
        }
        const products = new Array(count);
        for (let group = 0, row = 0; group < groups; group++) {
            let sum = sums[group];
            for (let lane = 0; lane < LANES && row < count; lane++, row++) {
                const upper = Math.round(sum / LANE_SIZE);
                products[row] = (sum - upper * LANE_SIZE) * step * scales[row] + biases[row];
                sum = upper;
            }
        }
        return products;
    };
}
