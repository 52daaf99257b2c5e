import { translatorFor } from '../../locales/index.js';
import { fileNameOf } from '../documents/fileName.js';
import { htmlDocument, markup } from '../documents/html.js';
import { drawLabel, LABEL_SIZE } from './drawing.js';

const MARGIN_MM = 14;

const attributeName = (prop) =>
    prop === 'preserveAspectRatio' ? prop : prop.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function svgOf({ tag, props, text, children = [] }) {
    const attributes = Object.entries(props).map(([prop, value]) => markup` ${attributeName(prop)}="${value}"`);
    return markup`<${tag}${attributes}>${text ?? children.map(svgOf)}</${tag}>`;
}

/** `{ html, name }` for `sharePdf`. */
export function labelDocument(draft, company, language) {
    const name = fileNameOf(translatorFor(language)('labels.fileName'), draft.code, draft.producer);
    const drawing = svgOf(drawLabel(draft, company, language));
    const html = htmlDocument({
        language,
        title: name,
        css: `body { padding: ${MARGIN_MM}mm ${MARGIN_MM}mm 0; } svg { display: block; width: 100%; }`,
        body: markup`<svg viewBox="0 0 ${LABEL_SIZE.width} ${LABEL_SIZE.height}">${drawing}</svg>`,
    });
    return { html, name };
}
