import { readBytes } from './files';

const FRAME_ID = 'print-frame';

export const LONGEST_BUNDLE = Infinity;

export const discardExports = async () => document.getElementById(FRAME_ID)?.remove();

/** Opens the browser's print dialog, which can save a PDF. The frame stays, since printing may outlast the call. */
export async function sharePdf(html, name) {
    await discardExports();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name, srcdoc: html });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    // Browsers propose the outer page's title as the file's name.
    const { title } = document;
    document.title = name;
    frame.contentWindow.print();
    document.title = title;
}

export function download(blob, fileName) {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
}

export const shareStoredPdf = async (path, name) =>
    download(new Blob([await readBytes(path)], { type: 'application/pdf' }), `${name}.pdf`);

export const shareCsv = async (text, name) =>
    download(new Blob([text], { type: 'text/csv;charset=utf-8' }), `${name}.csv`);
