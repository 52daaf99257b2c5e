import { wideRow, widthOf } from './blocks.js';
import { markup } from './html.js';
import { COLUMN_GAP, HEIGHTS, LOGO, PAGE } from './metrics.js';
import { stack } from './rows.js';

// The parts around a document's sections, as pieces for `paginate`.

const IDENTITY_WIDTH = 190;
const BANNER = { code: 135, wording: 365, verdict: 125, frame: 20 };
const SIGNING = { signer: 195, ink: 235, frame: 14 };
const SIGNATURE_BOX_MM = { width: 58, height: 15 };
const PEN_MM = 0.35;
const MOST_LINES = 6;

const tallest = (...parts) => Math.max(...parts.map((part) => part.height ?? part));

/** For a text in a part that is never cut, which a run of short lines could make taller than a page. */
function inFewLines(text) {
    const lines = text.split('\n').filter((line) => line.trim());
    return lines.join(lines.length > MOST_LINES ? ' · ' : '\n');
}

export const heading = (number, title) => ({
    html: markup`<h2><span>${number}</span>${title}</h2>`,
    height: HEIGHTS.heading,
    keepWithNext: true,
});

export function letterhead({ company, title, identity, dateLine }, images) {
    const logo = company.logoPath && markup`<img class="logo" alt="" src="${images[company.logoPath]}">`;
    const width = PAGE.width - IDENTITY_WIDTH - COLUMN_GAP - (logo ? LOGO.width + COLUMN_GAP : 0);
    const name = stack(width, ['company', company.name], ['label', inFewLines(company.details)]);
    const number = stack(IDENTITY_WIDTH, ['strong', identity], ['label', dateLine]);
    const height = tallest(name, number, logo ? LOGO.height : 0) + 10;
    return [
        { html: markup`<header style="height: ${height}px">${logo}${name.html}${number.html}</header>`, height },
        wideRow([['title', title]], { className: 'plain' }),
    ];
}

const withWholeCodes = (text) => text.replace(/\b\d\d \d\d \d\d\b/g, (code) => code.replaceAll(' ', '\u00a0'));

export function banner({ label, code, wording, hazardous, verdict, remarks }) {
    const number = stack(BANNER.code, ['label', label], ['code', code]);
    const words = stack(
        BANNER.wording,
        ['wording', withWholeCodes(wording)],
        ...remarks.map((remark) => ['label', withWholeCodes(remark)]),
    );
    return {
        html: markup`<div class="banner${hazardous && ' hazardous'}">${number.html}${words.html}${
            verdict && markup`<div class="verdict" style="max-width: ${BANNER.verdict}px">${verdict}</div>`
        }</div>`,
        height: tallest(number, words) + BANNER.frame,
    };
}

/** Drawn in millimetres, so that the pen is as fine for a signature made on a tablet as on a phone. */
function signatureMarkup({ width, height, path }) {
    const scale = Math.min(SIGNATURE_BOX_MM.width / width, SIGNATURE_BOX_MM.height / height);
    const box = [-1, -1, width * scale + 2, SIGNATURE_BOX_MM.height + 2];
    return markup`<svg class="signature" width="${box[2]}mm" height="${box[3]}mm" viewBox="${box.join(' ')}">
        <path transform="scale(${scale})" stroke-width="${PEN_MM / scale}" d="${path}"/></svg>`;
}

export function signingBoxes(signing, signature) {
    const signer = stack(
        SIGNING.signer,
        ['label', signing.signerLabel],
        ['strong', signing.signerName],
        ['value', signing.signerRole],
        ['label', signing.dateLine],
    );
    const label = (text) => markup`<div class="label">${text}</div>`;
    const height = tallest(signer.height + SIGNING.frame, HEIGHTS.signing);
    const html = markup`<div class="signing" style="height: ${height}px">
        <div>${signer.html}</div>
        <div><div style="width: ${SIGNING.ink}px">${label(signing.signatureLabel)}
            <div class="ink">${signature && signatureMarkup(signature)}</div>${label(signing.signatureNote)}</div></div>
        <div>${label(signing.producerLabel)}</div></div>`;
    return { html, height, keepWithNext: true };
}

/** Two to a row. A draft's mark is on each, as the page's own is too faint to show over a picture. */
export function photoRows({ photos, draftMark }, images) {
    const figures = photos.map(({ path, label, caption }) => {
        const text = stack(widthOf(1 / 2), ['remark', [label, inFewLines(caption)].filter(Boolean).join(' · ')]);
        const picture = markup`<img alt="${label}" src="${images[path]}">${draftMark && markup`<b>${draftMark}</b>`}`;
        return {
            html: markup`<figure><div class="picture">${picture}</div>${text.html}</figure>`,
            height: text.height,
        };
    });
    return Array.from({ length: Math.ceil(figures.length / 2) }, (_, index) => {
        const pair = figures.slice(2 * index, 2 * index + 2);
        const height = HEIGHTS.photo + tallest(...pair) + 12;
        return { html: markup`<div class="photos">${pair.map(({ html }) => html)}</div>`, height };
    });
}
