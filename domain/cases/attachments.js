import * as v from 'valibot';

export const ATTACHMENT_KINDS = ['labReport', 'safetyData'];
export const MAX_ATTACHMENTS = 20;
export const MAX_ATTACHMENT_MB = 20;

/** A PDF file that belongs to a case. `path` is in the archive, and `size` in bytes. */
export const attachmentSchema = v.object({
    id: v.string(),
    kind: v.optional(v.picklist(ATTACHMENT_KINDS), 'labReport'),
    path: v.string(),
    name: v.string(),
    size: v.number(),
});
