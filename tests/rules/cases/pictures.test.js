import { photoKindOf } from '../../../domain/cases/pictures.js';

const bytes = (...parts) =>
    Uint8Array.from(parts.flatMap((part) => (typeof part === 'string' ? [...Buffer.from(part)] : part)));

// The Exif segment holds a thumbnail, with its own start of scan and end.
const JPEG = bytes(
    [0xff, 0xd8],
    [0xff, 0xe1, 0, 8, 0xff, 0xd8, 0xff, 0xda, 0xff, 0xd9],
    [0xff, 0xda, 0, 2, 7, 0xff, 0, 9],
    [0xff, 0xd9],
);

const chunk = (name, data = []) => [...bytes([0, 0, 0, data.length], name, data, [0, 0, 0, 0])];
const png = (colourType, ...more) =>
    bytes(
        [0x89],
        'PNG\r\n\x1a\n',
        chunk('IHDR', [0, 0, 0, 1, 0, 0, 0, 1, 8, colourType, 0, 0, 0]),
        ...more,
        chunk('IDAT', [1, 2, 3]),
        chunk('IEND'),
    );

test.each([
    ['a JPEG', JPEG, 'jpg'],
    ['a JPEG with a video after it', bytes([...JPEG], 'ftypmp42'), 'jpg'],
    ['an opaque PNG', png(2), 'jpg'],
    ['a PNG with alpha', png(6), 'png'],
    ['a PNG with a transparent colour', png(3, chunk('tRNS', [0])), 'png'],
    ['a WebP', bytes('RIFF0000WEBP'), 'png'],
])('%s is stored without turning black', (_name, file, extension) =>
    expect(photoKindOf(file).extension).toBe(extension),
);

test.each([
    ['JPEG', JPEG, 2],
    ['PNG', png(6), 4],
])('a %s cut at any byte is refused', (_name, file, magicLength) => {
    for (let length = magicLength; length < file.length; length++) {
        expect(() => photoKindOf(file.slice(0, length))).toThrow('incompletePicture');
    }
});
