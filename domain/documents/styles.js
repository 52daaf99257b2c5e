import { COLUMN_GAP, HEIGHTS, LOGO, PAGE, ROW, TYPES } from './metrics.js';

const INK = '#1c2030';
const MUTED = '#555b6e';
const RULE = '#c9cddb';
const ACCENT = '#3b3f94';
const HAZARD = '#a81d1d';
const PEN = '#14206b';

const typeCss = ([name, { size, line, bold }]) =>
    `.${name} { font-size: ${size}px; line-height: ${line}px; font-weight: ${bold ? 700 : 400}; }`;

/** Meaning rests on text and borders, never on a background: iOS may drop those, and sheets get photocopied. */
export const DOCUMENT_CSS = `
${Object.entries(TYPES).map(typeCss).join('\n')}
.text { white-space: pre-wrap; overflow-wrap: anywhere; tab-size: 2; }
.label, .fine, .missing { color: ${MUTED}; }
.missing { font-style: italic; }
.alert { color: ${HAZARD}; }
.title { color: ${ACCENT}; }
.wording::first-letter { text-transform: uppercase; }

.page { position: relative; padding: ${PAGE.top}px ${PAGE.margin}px 0; color: ${INK}; }
.page + .page { break-before: page; page-break-before: always; }
.sheet { min-height: ${PAGE.height + 8}px; }
header, footer, .running, .banner, .row, .boxes, .signing, .photos { display: flex; column-gap: ${COLUMN_GAP}px; }
footer, .running { justify-content: space-between; white-space: nowrap; }
footer { padding-top: 4px; border-top: 1px solid ${RULE}; }
.running { height: ${HEIGHTS.runningHead}px; }
.running span:first-child { overflow: hidden; text-overflow: ellipsis; }

header { align-items: center; padding-bottom: 8px; border-bottom: 2px solid ${ACCENT}; }
header > :last-child { margin-left: auto; text-align: right; }
.logo { flex: none; max-width: ${LOGO.width}px; max-height: ${LOGO.height}px; }
h2 { height: ${HEIGHTS.heading}px; margin: 0; padding-top: 11px; border-bottom: 1px solid ${ACCENT}; color: ${ACCENT};
    font-size: 11px; line-height: 14px; letter-spacing: 0.05em; text-transform: uppercase; }
h2 span { display: inline-block; width: 20px; }

.banner { align-items: center; padding: 9px 14px; border: 1px solid ${ACCENT}; border-left-width: 6px; }
.verdict { margin-left: auto; padding: 4px 7px; border: 1px solid; color: ${ACCENT};
    font-size: 10.5px; line-height: 13px; font-weight: 700; text-align: center; text-transform: uppercase; }
.hazardous { border-color: ${HAZARD}; }
.hazardous .verdict { color: ${HAZARD}; }

.row { padding: ${ROW.padding}px 0; border-bottom: ${ROW.rule}px solid ${RULE}; }
.row.plain { border-color: transparent; }
.row.head { border-color: ${MUTED}; }
.head .label { font-weight: 700; }
.boxes { height: ${HEIGHTS.boxes}px; padding: 7px 0 2px; column-gap: 4px; }
.boxes span { flex: 1; border: 1px solid ${RULE}; color: ${MUTED}; font-size: 10px; line-height: 19px;
    text-align: center; white-space: nowrap; }
.boxes .ticked { border: 2px solid ${HAZARD}; color: ${HAZARD}; font-weight: 700; line-height: 17px; }

.signing { column-gap: 0; border: 1px solid ${MUTED}; }
.signing > div { padding: 6px 9px; }
.signing > div + div { border-left: 1px solid ${MUTED}; }
.ink { height: 68px; padding-top: 2px; }
.signature { display: block; margin: auto; fill: none; stroke: ${PEN}; stroke-linecap: round; stroke-linejoin: round; }

.photos { padding-top: 8px; }
figure { margin: 0; }
.picture { position: relative; height: ${HEIGHTS.photo}px; margin-bottom: 4px; background: #f3f4f8; }
.picture img { display: block; width: 100%; height: 100%; object-fit: contain; }
.picture b { position: absolute; top: 8px; left: 8px; padding: 3px 8px; border: 2px solid; background: #fff;
    color: ${HAZARD}; font-size: 12px; text-transform: uppercase; }

.mark { position: absolute; top: 500px; right: 60px; left: 60px; transform: rotate(-25deg); text-align: center;
    color: rgba(168, 29, 29, 0.2); font-size: 54px; font-weight: 700; text-transform: uppercase; }
`;
