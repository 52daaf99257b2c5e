import { piecesOf, wideRow } from './blocks.js';
import { banner, heading, letterhead, photoRows, signingBoxes } from './frame.js';
import { htmlDocument, markup } from './html.js';
import { HEIGHTS, PAGE } from './metrics.js';
import { keepEndWithNext, keepWholeUpTo, paginate } from './paginate.js';
import { DOCUMENT_CSS } from './styles.js';

// How much of what is signed shares the signature's page: three rows or so.
const WITH_SIGNATURE = 100;
// A heading and three rows.
const SHORT_SECTION = 140;

/** The image files that `renderPages` needs for this content. */
export const imagePathsOf = ({ company, photos }) =>
    [company.logoPath, ...photos.map(({ path }) => path)].filter(Boolean);

// Neither is ever cut, so the signature's page has all of both.
const wholeRow = (text, extra) => ({ ...wideRow([text], { className: 'plain', ...extra }), cut: null });

function piecesOfDocument(content, images, signature) {
    const { sections, signing, photos } = content;
    const body = sections.flatMap(({ title, blocks }, index) =>
        keepWholeUpTo([heading(index + 1, title), ...blocks.flatMap(piecesOf)], SHORT_SECTION),
    );
    const signed = signing && [
        heading(sections.length + 1, signing.title),
        wholeRow(['remark', signing.declaration], { keepWithNext: true }),
        signingBoxes(signing, signature),
    ];
    const photosHeading = heading(sections.length + (signing ? 2 : 1), content.photosTitle);
    return [
        ...letterhead(content, images),
        banner(content.banner),
        ...keepEndWithNext(body, WITH_SIGNATURE),
        ...(signed ?? []),
        wholeRow(['fine', `${content.notice} ${content.dataVersions}`]),
        ...(photos.length > 0 ? [photosHeading, ...photoRows(content, images)] : []),
    ];
}

/** A sheet or a report as numbered pages. It adds no words. `images` maps each path to a `data:` address. */
export function renderPages(content, images, signature = null) {
    const { title, identity, draftMark } = content;
    const roomOn = (index) => PAGE.height - (index > 0 ? HEIGHTS.runningHead : 0);
    const pages = paginate(piecesOfDocument(content, images, signature), roomOn);
    const subject = [content.banner.code, content.subject].filter(Boolean).join(' · ');
    const runningHead = markup`<div class="running label"><span>${subject}</span><span>${identity}</span></div>`;
    return pages.map(
        (pieces, index) => markup`<section class="page">
            <div class="sheet">${index > 0 && runningHead}${pieces.map(({ html }) => html)}</div>
            <footer class="fine"><span>${title} · ${identity}</span><span>${index + 1} / ${pages.length}</span></footer>
            ${draftMark && markup`<div class="mark" aria-hidden="true">${draftMark}</div>`}
        </section>`,
    );
}

/** The pages of one document or of several, as the HTML to print. */
export const pagesHtml = ({ language, title }, pages) =>
    htmlDocument({ language, title, css: DOCUMENT_CSS, body: markup`<main>${pages}</main>` });

export const renderDocument = (content, images, signature) =>
    pagesHtml(
        { language: content.language, title: `${content.title} ${content.identity}` },
        renderPages(content, images, signature),
    );
