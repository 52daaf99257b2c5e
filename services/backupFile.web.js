import { BACKUP_CACHE, emptyCache, parkInCache } from './files.web';
import { download } from './share.web';

const PART_BYTES = 8_000_000;

const sourceOf = (blob) => ({
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
});

/** The ZIP waits on disk in parts: Chromium may stop at 500 MB of blobs in memory. Its settings place the download. */
export async function createBackupFile(name) {
    const parts = [];
    let [pending, pendingBytes] = [[], 0];
    let whole;
    return {
        async append(chunks) {
            pending.push(...chunks);
            pendingBytes += chunks.reduce((sum, { length }) => sum + length, 0);
            if (pendingBytes < PART_BYTES) return;
            parts.push(await parkInCache(`${BACKUP_CACHE}/${parts.length}`, new Blob(pending)));
            [pending, pendingBytes] = [[], 0];
        },
        finish: () => sourceOf((whole = new Blob([...parts, ...pending], { type: 'application/zip' }))),
        // A page never learns whether its download was cancelled or failed.
        deliver(askIfSaved) {
            download(whole, name);
            return askIfSaved();
        },
        close: () => emptyCache(BACKUP_CACHE),
    };
}

export const pickBackupFile = () =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.zip' });
        input.onchange = () => resolve(async () => sourceOf(input.files[0]));
        input.oncancel = () => resolve(null);
        input.click();
    });
