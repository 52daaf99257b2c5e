// A stroke is a list of [x, y] points on the pad, in screen points.
const MIN_EXTENT = 30;
const MIN_INK_LENGTH = 60;
const PAD_MARGIN = 12;

function boundsOf(strokes) {
    const [left, top, right, bottom] = strokes
        .flat()
        .reduce(
            (box, [x, y]) => [Math.min(box[0], x), Math.min(box[1], y), Math.max(box[2], x), Math.max(box[3], y)],
            [Infinity, Infinity, -Infinity, -Infinity],
        );
    return { left, top, width: right - left, height: bottom - top };
}

const lengthOf = (stroke) =>
    stroke.slice(1).reduce((sum, [x, y], index) => sum + Math.hypot(x - stroke[index][0], y - stroke[index][1]), 0);

const movePoints = (strokes, move) => strokes.map((stroke) => stroke.map(move));

/** False for an empty pad, and for the dots and specks that a glove leaves. */
export function isSignature(strokes) {
    const { width, height } = boundsOf(strokes);
    const ink = strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0);
    return Math.max(width, height) >= MIN_EXTENT && ink >= MIN_INK_LENGTH;
}

/** The same strokes centred on a pad of another size: shrunk if they must be, never stretched. */
function refitStrokes(strokes, pad) {
    const { left, top, width, height } = boundsOf(strokes);
    const room = (side) => Math.max(side - 2 * PAD_MARGIN, PAD_MARGIN);
    const scale = Math.min(1, room(pad.width) / width, room(pad.height) / height);
    return movePoints(strokes, ([x, y]) => [
        pad.width / 2 + (x - left - width / 2) * scale,
        pad.height / 2 + (y - top - height / 2) * scale,
    ]);
}

/** Strokes, with the size of the pad that they were drawn on. */
export const BLANK_DRAWING = { strokes: [], pad: { width: 0, height: 0 } };

/** The strokes as a pad of this size shows them. Turning the screen and back again changes nothing. */
export const strokesOn = (drawing, pad) =>
    drawing.pad.width === pad.width && drawing.pad.height === pad.height
        ? drawing.strokes
        : refitStrokes(drawing.strokes, pad);

export const withNewStroke = (drawing, pad, point) => ({ pad, strokes: [...strokesOn(drawing, pad), [point]] });

/** Continues the last stroke. A finger that leaves the pad draws along its edge, as the user sees it. */
export function withPoint({ strokes, pad }, [x, y]) {
    const within = (value, limit) => Math.max(0, Math.min(limit, value));
    const last = [...(strokes[strokes.length - 1] ?? []), [within(x, pad.width), within(y, pad.height)]];
    return { pad, strokes: [...strokes.slice(0, -1), last] };
}

const pair = (x, y) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** SVG path data that curves through the midpoints, so that a quick stroke has no corners. One point is a dot. */
export function strokePath(stroke) {
    const curves = stroke
        .slice(1, -1)
        .map(
            ([x, y], index) => `Q${pair(x, y)} ${pair((x + stroke[index + 2][0]) / 2, (y + stroke[index + 2][1]) / 2)}`,
        );
    return `M${pair(...stroke[0])}${curves.join('')}L${pair(...stroke[stroke.length - 1])}`;
}

/** The signature as it is stored and printed: one path, cropped to the ink. */
export function signatureOf(strokes) {
    const { left, top, width, height } = boundsOf(strokes);
    const cropped = movePoints(strokes, ([x, y]) => [x - left, y - top]);
    return { width: Math.ceil(width), height: Math.ceil(height), path: cropped.map(strokePath).join('') };
}
