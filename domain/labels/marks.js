import { textShapes } from './typeset.js';

// Each mark is drawn from its top left corner, in tenths of a millimetre.
const BLACK = '#000000';
const WHITE = '#ffffff';

export const R_SIDE = 1500;
export const SIDE_MARK_WIDTH = 290;

export const shape = (tag, props) => ({ tag, props });
export const group = (transform, children) => ({ tag: 'g', props: { transform }, children });

/** 15 × 15 cm, with an R 10 cm high and 8 cm wide in a stroke of 1.5 cm. */
export const R_MARK = [
    shape('rect', { width: R_SIDE, height: R_SIDE, fill: '#ffdd00' }),
    group('translate(350 250)', [
        shape('path', { d: 'M75 1000V75H490A235 235 0 0 1 490 545H75', fill: 'none', stroke: BLACK, strokeWidth: 150 }),
        shape('path', { d: 'M350 545H525L800 1000H625Z', fill: BLACK }),
    ]),
];

const centred = { x: SIDE_MARK_WIDTH / 2, textAnchor: 'middle', fontWeight: 'bold', fill: WHITE };
const ASBESTOS_ADVICE = [
    'Respirare polvere',
    'di amianto è',
    'pericoloso',
    'per la salute.',
    'Seguire le norme',
    'di sicurezza.',
];

/** After REACH Annex XVII, Appendix 7: a white "a" on black in the top 40 %, the wording on red below. */
export const ASBESTOS_MARK = [
    shape('rect', { width: SIDE_MARK_WIDTH, height: 280, fill: BLACK }),
    shape('rect', { y: 280, width: SIDE_MARK_WIDTH, height: 420, fill: '#d0121b' }),
    ...textShapes(['a'], { ...centred, top: -60, size: 300 }),
    ...textShapes(['ATTENZIONE', 'CONTIENE', 'AMIANTO'], { ...centred, top: 305, size: 40 }),
    ...textShapes(ASBESTOS_ADVICE, { ...centred, top: 472, size: 28 }),
];

const eachThird = (shapes) => [0, 120, 240].map((angle) => group(`rotate(${angle})`, shapes));

/** The biohazard trefoil: three discs, hollowed by three more, with a ring that shows through the hollows. */
export const BIOHAZARD_MARK = [
    group(`translate(${SIDE_MARK_WIDTH / 2} 160) scale(5.8)`, [
        ...eachThird([shape('circle', { cy: -11, r: 15, fill: BLACK })]),
        ...eachThird([
            shape('circle', { cy: -15, r: 10.5, fill: WHITE }),
            shape('rect', { x: -2, y: -27, width: 4, height: 4, fill: WHITE }),
            shape('rect', { x: -0.5, y: -6, width: 1, height: 6, fill: WHITE }),
            shape('path', {
                d: 'M-7.2 -9.3A11.75 11.75 0 0 1 7.2 -9.3',
                fill: 'none',
                stroke: BLACK,
                strokeWidth: 3.5,
            }),
        ]),
        shape('circle', { r: 3, fill: WHITE }),
    ]),
];
