import { download } from './share.web';

const sourceOf = (blob) => ({
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
});

/** A browser keeps large blobs on disk, and its own settings decide where a download goes. */
export async function createBackupFile(name) {
    const parts = [];
    let whole;
    return {
        append: async (chunks) => void parts.push(new Blob(chunks)),
        finish: () => sourceOf((whole = new Blob(parts.splice(0), { type: 'application/zip' }))),
        // A page never learns whether its download was cancelled or failed.
        deliver(askIfSaved) {
            download(whole, name);
            return askIfSaved();
        },
        close: async () => undefined,
    };
}

export const pickBackupFile = () =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.zip' });
        input.onchange = () => resolve(async () => sourceOf(input.files[0]));
        input.oncancel = () => resolve(null);
        input.click();
    });
