import * as fc from 'fast-check';
import {
    BLANK_DRAWING,
    isSignature,
    signatureOf,
    strokesOn,
    withNewStroke,
    withPoint,
} from '../../../domain/cases/signature.js';

const UPRIGHT = { width: 358, height: 520 };
const ON_ITS_SIDE = { width: 540, height: 216 };
const drawn = ([first, ...rest], drawing = BLANK_DRAWING, pad = UPRIGHT) =>
    rest.reduce(withPoint, withNewStroke(drawing, pad, first));
const line = (x, y, length) => [0, length].map((step) => [x + step, y]);

test('an empty pad, dots and a speck are no signature', () => {
    expect(isSignature([])).toBe(false);
    expect(isSignature([[[5, 5]], [[200, 200]]])).toBe(false);
    expect(isSignature(Array(20).fill(line(0, 0, 8)))).toBe(false);
    expect(isSignature([line(10, 10, 120)])).toBe(true);
});

test('a finger that leaves the pad draws along its edge', () => {
    expect(drawn(line(300, 50, 400)).strokes).toEqual([line(300, 50, 58)]);
});

test('a signature is cropped to its ink', () => {
    expect(signatureOf([line(100, 200, 80), [[120, 230]]])).toEqual({
        width: 80,
        height: 30,
        path: 'M0 0L80 0M20 30L20 30',
    });
});

test('on a pad of another size, strokes fit and keep their proportions', () => {
    const point = fc.tuple(fc.nat(UPRIGHT.width), fc.nat(UPRIGHT.height));
    fc.assert(
        fc.property(fc.array(point, { maxLength: 30 }), (points) => {
            const stroke = [...line(0, 0, 100), ...points];
            const [turned] = strokesOn(drawn(stroke), ON_ITS_SIDE);
            const scale = (turned[1][0] - turned[0][0]) / 100;
            turned.forEach(([x, y], index) => {
                expect(x >= 0 && x <= ON_ITS_SIDE.width && y >= 0 && y <= ON_ITS_SIDE.height).toBe(true);
                expect(x - turned[0][0]).toBeCloseTo(stroke[index][0] * scale);
                expect(y - turned[0][1]).toBeCloseTo(stroke[index][1] * scale);
            });
        }),
    );
});

test('a stroke added after turning lands beside the others as they are shown', () => {
    const first = drawn(line(20, 500, 100));
    const both = drawn(line(220, 130, 100), first, ON_ITS_SIDE);
    expect(both.strokes).toEqual([line(220, 108, 100), line(220, 130, 100)]);
});
