import { useCaseStore } from '../../contexts/CasesContext';
import { CaseFault } from '../../domain/cases/fault';
import { useCaseState, useLoadedCases } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { EmptyState, Notice, Page, Waiting } from '../common';

/** Shown for as long as an edit is only in memory. */
export const UnsavedNotice = () => {
    const { t } = useText();
    const store = useCaseStore();
    const fault = useCaseState(
        ({ saveFault }) => saveFault && (saveFault instanceof CaseFault ? saveFault.reason : 'save'),
    );
    if (!fault) return null;
    return (
        <Notice tone="danger" actions={[{ label: t('common.retry'), onPress: store.flush }]}>
            {t(`cases.faults.${fault}`)}
        </Notice>
    );
};

/** Why the list may be incomplete: it is loading, it could not be read, or some records are damaged. */
export const ArchiveNotices = () => {
    const { t } = useText();
    const load = useLoadedCases();
    const [status, damagedCount] = useCaseState((state) => [state.status, state.unreadableIds.length]);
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
    const status = useCaseState((state) => state.status);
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
