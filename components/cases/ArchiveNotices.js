import { useSyncExternalStore } from 'react';
import { useArchive } from '../../contexts/ArchiveContext';
import { useText } from '../../hooks/useText';
import { EmptyState, Notice, Page, Waiting } from '../common';

/** Shown for as long as an edit is only in memory. */
export const UnsavedNotice = () => {
    const { t } = useText();
    const { archive } = useArchive();
    const fault = useSyncExternalStore(archive.subscribe, archive.saveFault);
    if (!fault) return null;
    return (
        <Notice tone="danger" actions={[{ label: t('common.retry'), onPress: archive.flush }]}>
            {t('cases.faults.save')}
        </Notice>
    );
};

/** Why the list may be incomplete: it is loading, it could not be read, or some records are damaged. */
export const ArchiveNotices = () => {
    const { t } = useText();
    const { status, damagedCount, load } = useArchive();
    if (status === 'loading') return <Waiting />;
    if (status === 'failed') {
        return (
            <Notice tone="danger" actions={[{ label: t('common.retry'), onPress: load }]}>
                {t('cases.faults.load')}
            </Notice>
        );
    }
    return damagedCount > 0 && <Notice tone="warning">{t('cases.list.damaged', { count: damagedCount })}</Notice>;
};

/** Stands in for a screen whose case is not at hand. */
export const MissingCase = () => {
    const { t } = useText();
    const { status } = useArchive();
    return (
        <Page title={t('cases.list.title')}>
            {status === 'ready' ? (
                <EmptyState
                    icon="folder-open-outline"
                    title={t('cases.detail.missing')}
                    message={t('cases.detail.missingHint')}
                />
            ) : (
                <ArchiveNotices />
            )}
        </Page>
    );
};
