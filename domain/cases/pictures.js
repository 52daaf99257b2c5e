import { CaseFault } from './fault.js';

const PHOTO = { longestSide: 1280, extension: 'jpg', encoding: { format: 'jpeg', compress: 0.7 } };
// PNG keeps a transparent background, which JPEG would turn black.
const DRAWING = { longestSide: 1024, extension: 'png', encoding: { format: 'png' } };
export const LOGO = { ...DRAWING, longestSide: 600 };

const [MARKER, START_OF_SCAN, END_OF_IMAGE] = [0xff, 0xda, 0xd9];

const textAt = (bytes, start, length) => String.fromCharCode(...bytes.subarray(start, start + length));

/** The end must follow the picture's own data: the thumbnail before it has an end too, and a video may come after. */
function isWholeJpeg(bytes) {
    let at = 2;
    while (bytes[at] === MARKER && bytes[at + 1] !== START_OF_SCAN) {
        at += bytes[at + 1] === MARKER ? 1 : 2 + bytes[at + 2] * 256 + bytes[at + 3];
    }
    for (let end = bytes.length - 2; end > at; end--) {
        if (bytes[end] === MARKER && bytes[end + 1] === END_OF_IMAGE) return true;
    }
    return false;
}

/** The names of a PNG's whole chunks. */
function pngChunks(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const names = [];
    for (let at = 8; at + 12 <= bytes.length; at += 12 + view.getUint32(at)) names.push(textAt(bytes, at + 4, 4));
    return names;
}

/** How to store a picked file as a photo. Throws for one that was cut short, which decoders fill with black. */
export function photoKindOf(bytes) {
    if (bytes[0] === MARKER && bytes[1] === 0xd8) {
        if (!isWholeJpeg(bytes)) throw new CaseFault('incompletePicture');
        return PHOTO;
    }
    if (textAt(bytes, 1, 3) === 'PNG') {
        const chunks = pngChunks(bytes);
        if (!chunks.includes('IEND')) throw new CaseFault('incompletePicture');
        const hasAlpha = [4, 6].includes(bytes[25]) || chunks.includes('tRNS');
        return hasAlpha ? DRAWING : PHOTO;
    }
    return textAt(bytes, 0, 3) === 'GIF' || textAt(bytes, 8, 4) === 'WEBP' ? DRAWING : PHOTO;
}
