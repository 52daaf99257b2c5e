const INK = '#1c2030';
const MUTED = '#555b6e';
const RULE = '#c9cddb';
const ACCENT = '#3b3f94';
const HAZARD = '#a81d1d';
const PEN = '#14206b';

const cssString = (text) => `"${text.replace(/["\\<\n]/g, ' ')}"`;
const MARGIN_TEXT = `font: 7pt Helvetica, Roboto, Arial, sans-serif; color: ${MUTED};`;

/** Meaning rests on text and borders, never on a background: iOS may drop those, and sheets get photocopied. */
export const documentCss = (runningTitle) => `
@page {
    @bottom-left { content: ${cssString(runningTitle)}; ${MARGIN_TEXT} }
    @bottom-right { content: counter(page) " / " counter(pages); ${MARGIN_TEXT} }
}
main { position: relative; padding: 0 1px; color: ${INK}; font-size: 9.5pt; line-height: 1.3; overflow-wrap: anywhere; }
p, figure { margin: 0; }
small { display: block; font-size: 7.5pt; color: ${MUTED}; }
.whole, .row, .remark, .hazards, .photos, table { break-inside: avoid; page-break-inside: avoid; }
.label { font-size: 7.5pt; font-weight: 400; color: ${MUTED}; }
.value { white-space: pre-wrap; }
.missing { font-style: italic; color: ${MUTED}; }

header { display: flex; align-items: center; gap: 5mm; padding-bottom: 3mm; border-bottom: 1.5pt solid ${ACCENT}; }
.logo { flex: none; max-width: 50mm; max-height: 17mm; }
.company { flex: 1; font-size: 8pt; color: ${MUTED}; }
.company strong { font-size: 12pt; color: ${INK}; }
.identity { flex: none; text-align: right; font-size: 8pt; color: ${MUTED}; }
.identity strong { font-size: 9.5pt; color: ${INK}; }
h1 { margin: 3mm 0 2.5mm; font-size: 16pt; color: ${ACCENT}; }
h2 { margin: 0; padding: 3mm 0 0.8mm; border-bottom: 0.75pt solid ${ACCENT}; color: ${ACCENT};
    font-size: 8.5pt; letter-spacing: 0.05em; text-transform: uppercase; }
h2 span { display: inline-block; width: 5mm; }

.banner { display: flex; align-items: center; gap: 5mm; padding: 2.5mm 4mm; border: 1pt solid ${ACCENT};
    border-left-width: 5pt; }
.code { flex: none; font-size: 21pt; font-weight: 700; line-height: 1.1; }
.wording { flex: 1; font-size: 10.5pt; }
.wording p::first-letter { text-transform: uppercase; }
.verdict { flex: none; max-width: 36mm; padding: 1.2mm 2.5mm; border: 1pt solid; color: ${ACCENT};
    font-size: 8pt; font-weight: 700; text-align: center; text-transform: uppercase; }
.hazardous { border-color: ${HAZARD}; }
.hazardous .verdict { color: ${HAZARD}; }

.row { display: grid; grid-template-columns: repeat(3, 1fr); column-gap: 4mm; padding: 0.9mm 0; }
.row, .hazards, .remark, td, th { border-bottom: 0.5pt solid ${RULE}; }
.cell:last-child { grid-column-end: -1; }
.cell:nth-child(1) { grid-column-start: 1; }
.cell:nth-child(2) { grid-column-start: 2; }
.remark { padding: 1.2mm 0; font-size: 8.5pt; }
.hazards { padding: 2mm 0 1.2mm; }
.boxes { display: flex; gap: 1mm; margin-bottom: 1.5mm; }
.boxes span { flex: 1; border: 0.5pt solid ${RULE}; color: ${MUTED}; font-size: 7.5pt; line-height: 5mm;
    text-align: center; white-space: nowrap; }
.boxes .ticked { border: 1.75pt solid ${HAZARD}; color: ${HAZARD}; font-weight: 700; line-height: 4.2mm; }
.declared { display: inline-block; margin-right: 4mm; }
.declared b { color: ${HAZARD}; }

table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: 8.5pt; }
td, th { padding: 1mm 3mm 1mm 0; text-align: left; vertical-align: top; }
th { padding-top: 2.5mm; }
.strong td:not(:last-child) { color: ${HAZARD}; font-weight: 700; }

.declaration { padding: 1.5mm 0 2mm; }
.signing { display: flex; min-height: 30mm; border: 0.5pt solid ${MUTED}; }
.signing > div { display: flex; flex: 1; flex-direction: column; padding: 1.5mm 2.5mm; }
.signing > div + div { border-left: 0.5pt solid ${MUTED}; }
.signing > .ink { flex: 1.3; }
.signing small { margin-top: auto; }
.signature { display: block; margin: auto; fill: none; stroke: ${PEN}; stroke-linecap: round; stroke-linejoin: round; }
footer { padding-top: 2mm; font-size: 7pt; color: ${MUTED}; }

.photos { display: grid; grid-template-columns: 1fr 1fr; column-gap: 5mm; padding-top: 3mm; }
figure div { display: flex; align-items: center; justify-content: center; height: 66.5mm; background: #f3f4f8; }
figure img { width: 100%; height: 100%; object-fit: contain; }
figcaption { padding-top: 1mm; font-size: 8.5pt; }

.marks { position: absolute; top: 0; right: 0; bottom: 0; left: 0; overflow: hidden; }
.marks div { height: 120mm; padding-top: 50mm; text-align: center; }
.marks span { display: inline-block; transform: rotate(-20deg); color: rgba(168, 29, 29, 0.2);
    font-size: 34pt; font-weight: 700; text-transform: uppercase; }
`;
