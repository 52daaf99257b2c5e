import { MAX_PAGES } from '../domain/lab/limits.js';

/**
 * pdf.js passes null options to `structuredClone`, which Expo's version rejects, so a read would hang on phones. It also
 * needs the global `Iterator`, which Hermes lacks.
 */
function prepareGlobals() {
    globalThis.Iterator ??= Object.assign(function Iterator() {}, {
        prototype: Object.getPrototypeOf(Object.getPrototypeOf([][Symbol.iterator]())),
    });
    const clone = globalThis.structuredClone;
    globalThis.structuredClone = (value, options) => (options?.transfer ? value : clone(value));
    return () => (globalThis.structuredClone = clone);
}

/** The page's pieces of text as it is read, whichever way it is turned. Slanted text, such as a watermark, is left out. */
async function piecesOf(page) {
    const { items } = await page.getTextContent();
    const pieces = items
        .filter(({ str }) => str?.trim())
        .map(({ str, width, transform: [a, b, c, d, e, f] }) => {
            const angle = Math.atan2(b, a);
            const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
            const direction = Math.round(angle * 10);
            return {
                text: str,
                x: e * cos + f * sin,
                y: e * sin - f * cos,
                width,
                height: Math.hypot(c, d),
                direction,
            };
        });
    const counts = new Map();
    for (const { direction } of pieces) counts.set(direction, (counts.get(direction) ?? 0) + 1);
    const most = Math.max(...counts.values());
    return pieces.filter(({ direction }) => counts.get(direction) === most);
}

async function pagesOf(bytes, getDocumentProxy) {
    let pdf;
    try {
        pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, stopAtErrors: true });
        if (pdf.numPages > MAX_PAGES) return { error: 'tooManyPages' };
        const pages = [];
        for (let number = 1; number <= pdf.numPages; number++) pages.push(await piecesOf(await pdf.getPage(number)));
        return { pages };
    } catch (error) {
        return { error: error.name === 'PasswordException' ? 'locked' : 'damaged' };
    } finally {
        await pdf?.loadingTask.destroy();
    }
}

/** Resolves to `{ pages }`, or to `{ error }` with `locked`, `tooManyPages` or `damaged`. */
export async function pdfPages(bytes) {
    const restoreGlobals = prepareGlobals();
    try {
        const { definePDFJSModule, getDocumentProxy } = await import('unpdf');
        await definePDFJSModule(() => import('unpdf/pdfjs'));
        return await pagesOf(bytes, getDocumentProxy);
    } finally {
        restoreGlobals();
    }
}
