import * as fc from 'fast-check';
import { gate, squash } from '../../../domain/classifier/gru';
import { openMatrix, storeMatrix } from '../../../domain/classifier/matrix';
import { addRow, packRow, rowLength } from '../../../domain/classifier/packing';
import { correctSpelling, shelfOf } from '../../../domain/spelling';

const SIZE = 32;
const dot = (first, second) => first.reduce((sum, value, at) => sum + value * second[at], 0);
const scaledTo = (length, vector) => vector.map((value) => (value * length) / Math.sqrt(dot(vector, vector)));
const vectors = fc
    .array(fc.integer({ min: -100, max: 100 }), { minLength: SIZE, maxLength: SIZE })
    .filter((vector) => dot(vector, vector) > 100 * SIZE ** 2);

test('a packed row is plain ASCII that JSON need not escape, and keeps its direction and length', () => {
    fc.assert(
        fc.property(vectors, (raw) => {
            const vector = scaledTo(2, raw);
            const row = packRow(vector);
            expect(JSON.stringify(row)).toHaveLength(rowLength(SIZE) + 2);

            const read = Array(SIZE).fill(0);
            addRow(read, packRow(Array(SIZE).fill(0)) + row, 1, 1);
            expect(dot(scaledTo(1, read), scaledTo(1, vector))).toBeGreaterThan(0.95);
            expect(Math.abs(Math.sqrt(dot(read, read)) - 2)).toBeLessThan(0.3);
        }),
    );
});

test('multiplying three rows at a time gives each its own product, even at a cosine of +1 and -1', () => {
    fc.assert(
        fc.property(fc.array(vectors, { minLength: 1, maxLength: 6 }), (raw) => {
            const query = scaledTo(1, raw[0]);
            const rows = [...raw.map((vector) => scaledTo(1, vector)), query.map((value) => -value)];
            const biases = rows.map((_, at) => at);
            const products = openMatrix(storeMatrix(rows.flat(), SIZE, biases), SIZE)(query);

            expect(products).toHaveLength(rows.length);
            rows.forEach((row, at) => expect(Math.abs(products[at] - at - dot(row, query))).toBeLessThan(0.02));
        }),
    );
});

test('the activations stay close to tanh and the logistic curve', () => {
    fc.assert(
        fc.property(fc.double({ min: -50, max: 50, noNaN: true }), (x) => {
            expect(Math.abs(squash(x) - Math.tanh(x))).toBeLessThan(0.03);
            expect(Math.abs(gate(x) - 1 / (1 + Math.exp(-x)))).toBeLessThan(0.015);
        }),
    );
});

describe('spelling', () => {
    const spellings = { [shelfOf('solvent')]: 'sawdust solvent' };

    test.each(['slvent', 'sollvent', 'solvant', 'sovlent', 'solven'])('"%s" is one slip from "solvent"', (typed) => {
        expect(correctSpelling(typed, spellings)).toBe('solvent');
    });

    test.each(['salvant', 'slvnt', 'constructor'])('"%s" is left alone', (typed) => {
        expect(correctSpelling(typed, spellings)).toBeUndefined();
    });
});
