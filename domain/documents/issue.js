import * as v from 'valibot';
import { LANGUAGES } from '../../locales/index.js';
import { caseFolder, isDraft } from '../cases/wasteCase.js';
import { canSign } from '../cases/signing.js';
import { reportContent } from './report.js';
import { sheetContent } from './sheet.js';

export const CONTENT_BUILDERS = { sheet: sheetContent, report: reportContent };

const inEachLanguage = (valueFor) => Object.fromEntries(LANGUAGES.map((language) => [language, valueFor(language)]));
const documentsSchema = v.object(
    inEachLanguage(() => v.looseObject({ title: v.string(), sections: v.array(v.any()) })),
);

export const frozenSchema = v.object({
    signature: v.object({ width: v.number(), height: v.number(), path: v.string() }),
    sheet: documentsSchema,
    report: documentsSchema,
});

/**
 * Signs a case. Returns the signed `wasteCase`, its new `revision`, the `frozen` documents to store at the revision's
 * path, and `logoCopy`, where the profile's logo must be copied.
 */
export function issueRevision(draft, profile, { signerName, signerRole, signature }, now = new Date()) {
    if (!isDraft(draft) || !canSign(draft, now)) throw new Error('The case does not meet the signing rules');
    const folder = caseFolder(draft.id);
    const number = draft.revisions.length + 1;
    const logoCopy = profile.logoPath && `${folder}/logo-${number}.png`;
    const revision = {
        number,
        signedAt: now.toISOString(),
        signerName: signerName.trim(),
        signerRole: signerRole.trim(),
        path: `${folder}/revision-${number}.json`,
        imagePaths: [logoCopy, ...draft.photos.map(({ path }) => path)].filter(Boolean),
        attachments: draft.attachments,
    };
    const wasteCase = { ...draft, status: 'signed', revisions: [...draft.revisions, revision] };
    const company = { ...profile, logoPath: logoCopy };
    const freeze = (build) => inEachLanguage((language) => build(wasteCase, company, language));
    const frozen = { signature, sheet: freeze(sheetContent), report: freeze(reportContent) };
    return { wasteCase, revision, frozen, logoCopy };
}
