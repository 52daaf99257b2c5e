import { measuredWords, wrapWords } from '../documents/wrap.js';
import { labelContent } from './content.js';
import { tidy } from './draft.js';
import { ASBESTOS_MARK, BIOHAZARD_MARK, group, R_MARK, R_SIDE, shape, SIDE_MARK_WIDTH } from './marks.js';
import { largestFit, LINE_HEIGHT, textShapes } from './typeset.js';

/** In tenths of a millimetre: A4 inside its margins, less 7 mm so that no printer adds a blank page. */
export const LABEL_SIZE = { width: 1820, height: 2620 };

const { width: WIDTH, height: HEIGHT } = LABEL_SIZE;
const FONT = 'Helvetica, Roboto, Arial, sans-serif';
const GAP = 30;
const LOGO = { width: 460, height: 150 };
const CAPTION = { width: 330, largest: 38, fill: '#444444' };
const LARGEST_TYPE = 84;
const ROW_PADDING = 0.45;
const EMPHASES = {
    code: { scale: 3.6, fontWeight: 'bold' },
    warning: { scale: 1.4, fontWeight: 'bold' },
    strong: { scale: 1, fontWeight: 'bold' },
    plain: { scale: 1, fontWeight: 'normal' },
};

function block(words, size, width) {
    const lines = wrapWords(words, width / size);
    return { lines, size, height: lines.length * size * LINE_HEIGHT };
}

const centredIn = ({ lines, size, height }, top, room, props) =>
    textShapes(lines, { top: top + (room - height) / 2, size, ...props });

function companyBand({ name, logo }) {
    const words = measuredWords(tidy(name));
    const width = logo ? WIDTH - LOGO.width - GAP : WIDTH;
    const text = largestFit(70, LOGO.height, (size) => block(words, size, width));
    const place = logo ? { x: WIDTH, textAnchor: 'end' } : { x: WIDTH / 2, textAnchor: 'middle' };
    return [
        ...(logo ? [shape('image', { ...LOGO, href: logo, preserveAspectRatio: 'xMinYMid meet' })] : []),
        ...centredIn(text, 0, LOGO.height, { ...place, fontWeight: 'bold' }),
    ];
}

function marksBand({ asbestos, infectious }) {
    const sideMarks = [asbestos && ASBESTOS_MARK, infectious && BIOHAZARD_MARK].filter(Boolean);
    return [
        group(`translate(${sideMarks.length > 0 ? 0 : (WIDTH - R_SIDE) / 2} 0)`, R_MARK),
        ...sideMarks.map((mark, index) => group(`translate(${WIDTH - SIDE_MARK_WIDTH} ${(index * R_SIDE) / 2})`, mark)),
    ];
}

function rowsAt(rows, size) {
    const laid = rows.map(({ words, captionWords, emphasis }) => {
        const { scale, fontWeight } = EMPHASES[emphasis];
        const value = block(words, size * scale, captionWords ? WIDTH - CAPTION.width - GAP : WIDTH);
        const caption = captionWords && block(captionWords, Math.min(CAPTION.largest, size * 0.8), CAPTION.width);
        return {
            value,
            caption,
            fontWeight,
            height: Math.max(value.height, caption?.height ?? 0) + size * ROW_PADDING,
        };
    });
    return { rows: laid, height: laid.reduce((sum, row) => sum + row.height, 0) };
}

/** The rows in the largest type that fits `height`, with what is left shared out between them. */
function textBand(rows, height) {
    const measured = rows.map(({ text, caption, emphasis }) => ({
        emphasis,
        words: measuredWords(text),
        captionWords: caption && measuredWords(caption),
    }));
    const layout = largestFit(LARGEST_TYPE, height, (size) => rowsAt(measured, size));
    const spare = (height - layout.height) / rows.length;

    let bottom = 0;
    return layout.rows.flatMap(({ value, caption, fontWeight, height: ownHeight }) => {
        const [top, room] = [bottom, ownHeight + spare];
        bottom += room;
        const place = caption ? { x: CAPTION.width + GAP } : { x: WIDTH / 2, textAnchor: 'middle' };
        return [
            ...(caption ? centredIn(caption, top, room, { x: 0, fill: CAPTION.fill }) : []),
            ...centredIn(value, top, room, { ...place, fontWeight }),
            shape('rect', { y: bottom - 2, width: WIDTH, height: 2, fill: CAPTION.fill }),
        ];
    });
}

/**
 * A label as one SVG group, `{ tag, props, text?, children? }`, that both the preview and the PDF draw. Its size is
 * fixed and its type shrinks to fit, so it is always one page. `company` is `{ name, logo, logoPosition }`, with the
 * logo as a data URI or null.
 */
export function drawLabel(draft, company, language) {
    const content = labelContent(draft, language);
    const band = (height, shapes) => ({ height: height + GAP, shapes });
    const marks = content.hazardous && band(R_SIDE, marksBand(content));
    const brand = Boolean(company.logo || company.name.trim()) && band(LOGO.height, companyBand(company));
    const textHeight = HEIGHT - (marks ? marks.height : 0) - (brand ? brand.height : 0);
    const text = band(textHeight, textBand(content.rows, textHeight));

    let top = 0;
    const bands = company.logoPosition === 'top' ? [brand, marks, text] : [marks, text, brand];
    const children = bands.filter(Boolean).map(({ height, shapes }) => {
        top += height;
        return group(`translate(0 ${top - height})`, shapes);
    });
    return { tag: 'g', props: { fontFamily: FONT }, children };
}
