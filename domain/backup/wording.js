import { translatorFor } from '../../locales/index.js';
import { numberedName } from './caseMerge.js';
import { MERGED_KINDS } from './format.js';

const CHANGES = ['add', 'update', 'copy', 'files', ...MERGED_KINDS];

const MOST_NAMED = 5;

/** Those with two signed sheets under one number come first. */
function conflictsText(conflicts, t) {
    const lines = [...conflicts]
        .sort((a, b) => b.revisions.length - a.revisions.length)
        .slice(0, MOST_NAMED)
        .map(({ name, revisions }) =>
            t(`backup.preview.${revisions.length > 0 ? 'signedTwice' : 'keptTwice'}`, {
                name,
                numbers: revisions.join(', '),
            }),
        );
    const others = conflicts.length - lines.length;
    return [...lines, ...(others > 0 ? [t('backup.preview.otherConflicts', { count: others })] : [])].join('\n');
}

/** What a restore will do, from the counts of `planRestore`. */
export function restorePreview(counts, language) {
    const t = translatorFor(language);
    const changes = CHANGES.filter((name) => counts[name] > 0).map(
        (name) => `• ${t(`backup.preview.${name}`, { count: counts[name] })}`,
    );
    if (changes.length === 0) return { hasChanges: false, message: t('backup.preview.nothing') };
    const kept = counts.keep > 0 ? `${t('backup.preview.keep', { count: counts.keep })} ` : '';
    const paragraphs = [changes.join('\n'), conflictsText(counts.conflicts, t), kept + t('backup.preview.promise')];
    return { hasChanges: true, message: paragraphs.filter(Boolean).join('\n\n') };
}

function unsavedText(cases, t) {
    const names = cases.slice(0, MOST_NAMED).map(numberedName);
    const more = cases.length > MOST_NAMED ? ['…'] : [];
    return [t('backup.unsaved', { count: cases.length }), ...names, ...more].join('\n• ');
}

/** What a finished backup holds, and what it had to leave out. */
export function backupSummary({ name, caseCount, unsavedCases, unreadableCount, missingFileCount }, language) {
    const t = translatorFor(language);
    return [
        `${name}\n${t('cases.list.count', { count: caseCount })}`,
        unsavedCases.length > 0 && unsavedText(unsavedCases, t),
        unreadableCount > 0 && t('backup.unreadable', { count: unreadableCount }),
        missingFileCount > 0 && t('backup.missingFiles', { count: missingFileCount }),
        t('backup.keepElsewhere'),
    ]
        .filter(Boolean)
        .join('\n\n');
}
