import { htmlDocument, markup } from './html.js';
import { documentCss } from './styles.js';

const COLUMNS = 3;
const SHORT_VALUE = 70;
const SIGNATURE_BOX_MM = { width: 58, height: 17 };
const PEN_MM = 0.35;
// One mark for each 120 mm of a document far longer than any that the field limits allow.
const DRAFT_MARKS = 80;

const chunks = (items, size) =>
    Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

const isLong = ({ value }) => value.length > SHORT_VALUE || value.includes('\n');

/** Short answers share a row; a long one takes its own. */
function rowsOf(cells) {
    const rows = [];
    for (const cell of cells) {
        const last = rows[rows.length - 1];
        if (last && last.length < COLUMNS && !isLong(cell) && !isLong(last[0])) last.push(cell);
        else rows.push([cell]);
    }
    return rows;
}

const cellMarkup = ({ label, value, missing }) =>
    markup`<div class="cell"><div class="label">${label}</div><div class="value${missing && ' missing'}">${value}</div></div>`;

const tableRow = ({ cells, strong }) =>
    markup`<tr class="${strong ? 'strong' : ''}">${cells.map((cell) => markup`<td class="value">${cell}</td>`)}</tr>`;

// Each block is a list of pieces that never split across pages.
const BLOCKS = {
    fields: ({ cells }) => rowsOf(cells).map((row) => markup`<div class="row">${row.map(cellMarkup)}</div>`),
    text: ({ paragraphs }) => paragraphs.map((paragraph) => markup`<p class="remark">${paragraph}</p>`),
    hazards: ({ boxes, declared, none }) => [
        markup`<div class="hazards">
            <div class="boxes">${boxes.map(({ code, ticked }) => markup`<span class="${ticked && 'ticked'}">${code}</span>`)}</div>
            ${declared.map(({ code, name }) => markup`<span class="declared"><b>${code}</b> ${name}</span> `)}${none}
        </div>`,
    ],
    // A table for each row, since iOS does not keep a row of a long table whole.
    table: ({ columns, rows }) => {
        const widths = columns.map(({ width }) => markup`<col style="width: ${width}%">`);
        const head = markup`<tr>${columns.map(({ title }) => markup`<th class="label">${title}</th>`)}</tr>`;
        return rows.map((row, index) => markup`<table>${widths}${index === 0 && head}${tableRow(row)}</table>`);
    },
};

/** The heading travels with the first piece, so it is never left alone at the foot of a page. */
const sectionMarkup = (number, title, [first, ...rest]) =>
    markup`<section><div class="whole"><h2><span>${number}</span>${title}</h2>${first}</div>${rest}</section>`;

const headerMarkup = ({ company, title, identity, dateLine }, images) => markup`
    <header>
        ${company.logoPath && markup`<img class="logo" alt="" src="${images[company.logoPath]}">`}
        <div class="company"><strong>${company.name}</strong><div class="value">${company.details}</div></div>
        <div class="identity"><strong>${identity}</strong><div>${dateLine}</div></div>
    </header>
    <h1>${title}</h1>`;

const bannerMarkup = ({ label, code, wording, hazardous, verdict, remarks }) => markup`
    <div class="banner${hazardous && ' hazardous'}">
        <div class="code"><div class="label">${label}</div>${code}</div>
        <div class="wording"><p>${wording}</p>${remarks.map((remark) => markup`<small>${remark}</small>`)}</div>
        ${verdict && markup`<div class="verdict">${verdict}</div>`}
    </div>`;

/** Drawn in millimetres, so that the pen is as fine for a signature made on a tablet as on a phone. */
function signatureMarkup({ width, height, path }) {
    const scale = Math.min(SIGNATURE_BOX_MM.width / width, SIGNATURE_BOX_MM.height / height);
    const box = [-1, -1, width * scale + 2, SIGNATURE_BOX_MM.height + 2];
    return markup`<svg class="signature" width="${box[2]}mm" height="${box[3]}mm" viewBox="${box.join(' ')}">
        <path transform="scale(${scale})" stroke-width="${PEN_MM / scale}" d="${path}"/></svg>`;
}

const signingMarkup = (signing, signature) => markup`
    <p class="declaration">${signing.declaration}</p>
    <div class="signing">
        <div class="signer"><div class="label">${signing.signerLabel}</div>
            <strong class="value">${signing.signerName}</strong><div class="value">${signing.signerRole}</div>
            <small>${signing.dateLine}</small></div>
        <div class="ink"><div class="label">${signing.signatureLabel}</div>
            <div>${signature && signatureMarkup(signature)}</div><small>${signing.signatureNote}</small></div>
        <div><div class="label">${signing.producerLabel}</div></div>
    </div>`;

const photoRows = ({ photos, draftMark }, images) =>
    chunks(photos, 2).map(
        (row) =>
            markup`<div class="photos">${row.map(
                ({ path, label, caption }) => markup`<figure>
                    <div><img alt="${label}" src="${images[path]}"></div>
                    <figcaption class="value"><b>${label}</b> ${caption}</figcaption>
                    ${draftMark && markup`<small>${draftMark}</small>`}</figure>`,
            )}</div>`,
    );

/** The image files that `renderDocument` needs for this content. */
export const imagePathsOf = ({ company, photos }) =>
    [company.logoPath, ...photos.map(({ path }) => path)].filter(Boolean);

/** Lays out a sheet or a report. It adds no words. `images` maps each path to a `data:` address. */
export function renderDocument(content, images, signature = null) {
    const { signing, photos, draftMark } = content;
    // It names the document, as the signature may fall on a page of its own.
    const notice = markup`<footer><b>${content.identity}.</b> ${content.notice} ${content.dataVersions}</footer>`;
    const sections = content.sections.map(({ title, blocks }) => [
        title,
        blocks.flatMap((block) => BLOCKS[block.type](block)),
    ]);
    if (signing) {
        sections.push([signing.title, [markup`${signingMarkup(signing, signature)}${notice}`]]);
    } else {
        const [, pieces] = sections[sections.length - 1];
        pieces.push(markup`<div class="whole">${pieces.pop()}${notice}</div>`);
    }
    if (photos.length > 0) sections.push([content.photosTitle, photoRows(content, images)]);

    // iOS repeats neither fixed boxes nor page margins on each page, so a draft also has marks all down its length.
    const marks = draftMark && Array(DRAFT_MARKS).fill(markup`<div><span>${draftMark}</span></div>`);
    return htmlDocument({
        language: content.language,
        title: `${content.title} ${content.identity}`,
        css: documentCss(`${content.title} · ${content.identity}`),
        body: markup`<main>
            ${headerMarkup(content, images)}${bannerMarkup(content.banner)}
            ${sections.map(([title, pieces], index) => sectionMarkup(index + 1, title, pieces))}
            ${marks && markup`<div class="marks" aria-hidden="true">${marks}</div>`}
        </main>`,
    });
}
