import * as v from 'valibot';

/** A PDF file that belongs to a case. `path` is in the archive, and `size` in bytes. */
export const attachmentSchema = v.object({ id: v.string(), path: v.string(), name: v.string(), size: v.number() });
