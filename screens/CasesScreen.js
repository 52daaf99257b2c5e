import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActionButton, IconAction } from '../components/buttons';
import {
    ArchiveNotices,
    BackupNotice,
    CaseCard,
    CaseFilterChips,
    DueSheetsNotice,
    UnsavedNotice,
} from '../components/cases';
import { Column, EmptyState, Notice, Page, PageList } from '../components/common';
import { SearchField } from '../components/inputs';
import { useCaseFilter } from '../contexts/CaseFilterContext';
import { useOpenDetail } from '../contexts/PaneContext';
import { useSubscription } from '../contexts/SubscriptionContext';
import { jobIdsOf } from '../domain/cases/listing';
import { useCaseList } from '../hooks/useCaseList';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

// Under this height the notices leave no room for a case, so the button for a new one moves to the header.
const LOW_SCREEN = 700;

export default function CasesScreen() {
    const { t } = useText();
    const open = useOpen();
    const { active } = useSubscription();
    const { caseId: openCaseId } = useOpenDetail();
    const { filter, setFilter } = useCaseFilter();
    const list = useCaseList();
    const showCase = useCallback((caseId) => open('CaseDetail', { caseId }), [open]);

    const isLow = useWindowDimensions().height < LOW_SCREEN;
    const hasRows = list.hasCases;
    const create = {
        icon: active ? 'add' : 'lock-closed',
        label: t('cases.list.create'),
        onPress: () => open('CaseEditor', {}),
    };
    const openJob = () => open('Job', { caseIds: jobIdsOf(list.client.rows, list.job.rows[0].id) });
    const header = (
        <Column gap="sm">
            <UnsavedNotice />
            <ArchiveNotices />
            {hasRows && !active && <Notice icon="lock-closed">{t('cases.list.readOnly')}</Notice>}
            {hasRows && !isLow && <ActionButton {...create} />}
            <BackupNotice />
            {list.due.size > 0 && <DueSheetsNotice due={list.due} />}
            <CaseFilterChips list={list} />
            {list.job && (
                <ActionButton variant="secondary" icon="albums-outline" label={t('cases.job.open')} onPress={openJob} />
            )}
        </Column>
    );
    const empty = (
        <EmptyState
            icon="folder-open-outline"
            title={t('cases.list.empty')}
            message={t('cases.list.emptyHint')}
            action={create}
        />
    );
    const noMatch = (
        <EmptyState icon="search-outline" title={t('cases.list.noMatch')} message={t('cases.list.noMatchHint')} />
    );

    return (
        <Page
            icon="folder-open"
            title={t('cases.list.title')}
            subtitle={hasRows && [t('cases.list.count', { count: list.rows.length }), ...list.names].join(' · ')}
            actions={
                hasRows && (
                    <>
                        {isLow && <IconAction onDark {...create} />}
                        <IconAction
                            onDark
                            icon="download-outline"
                            label={t('cases.list.exportCsv')}
                            onPress={() => open('Export', {})}
                        />
                    </>
                )
            }
            headerContent={
                hasRows && (
                    <SearchField
                        label={t('cases.list.search')}
                        value={filter.query}
                        onChangeText={(query) => setFilter({ query })}
                    />
                )
            }
            scroll={false}
        >
            <PageList
                name="cases"
                showing={[...list.names, filter.isDue].join('\n')}
                data={list.rows}
                extraData={openCaseId}
                renderItem={({ item }) => (
                    <CaseCard
                        caseId={item.id}
                        selected={item.id === openCaseId}
                        isDue={list.due.has(item.id)}
                        onPress={showCase}
                    />
                )}
                ListHeaderComponent={header}
                ListEmptyComponent={list.isEmpty ? empty : hasRows ? noMatch : null}
            />
        </Page>
    );
}
