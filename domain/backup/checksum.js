import CRC32 from 'crc-32';

const STEP_BYTES = 512 * 1024;

/** CRC-32, in steps short enough for a phone to redraw between them. `advance(bytes)` is awaited after each. */
export async function checksumOf(bytes, advance) {
    let crc = 0;
    for (let start = 0; start < bytes.length; start += STEP_BYTES) {
        const step = bytes.subarray(start, start + STEP_BYTES);
        crc = CRC32.buf(step, crc);
        await advance(step.length);
    }
    return crc >>> 0;
}

/** Makes the `advance` of a job of `total` bytes. `onProgress(share)` may throw, to stop the job. */
export function progressOver(total, onProgress) {
    let done = 0;
    return (bytes) => onProgress(Math.min(1, (done += bytes) / total));
}
