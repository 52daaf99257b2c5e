import { translatorFor } from '../../locales/index.js';
import { MERGED_KINDS } from './format.js';

const CHANGES = ['add', 'update', 'copy', 'files', ...MERGED_KINDS];

/** What a restore will do, from the counts of `planRestore`. */
export function restorePreview(counts, language) {
    const t = translatorFor(language);
    const changes = CHANGES.filter((name) => counts[name] > 0).map(
        (name) => `• ${t(`backup.preview.${name}`, { count: counts[name] })}`,
    );
    if (changes.length === 0) return { hasChanges: false, message: t('backup.preview.nothing') };
    const kept = counts.keep > 0 ? `${t('backup.preview.keep', { count: counts.keep })} ` : '';
    return { hasChanges: true, message: `${changes.join('\n')}\n\n${kept}${t('backup.preview.promise')}` };
}

/** What a finished backup holds, and what it had to leave out. */
export function backupSummary({ name, caseCount, unreadableCount, missingFileCount }, language) {
    const t = translatorFor(language);
    return [
        `${name}\n${t('cases.list.count', { count: caseCount })}`,
        unreadableCount > 0 && t('backup.unreadable', { count: unreadableCount }),
        missingFileCount > 0 && t('backup.missingFiles', { count: missingFileCount }),
        t('backup.keepElsewhere'),
    ]
        .filter(Boolean)
        .join('\n\n');
}
