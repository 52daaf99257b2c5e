import { useCallback } from 'react';
import { ActionButton, IconAction } from '../components/buttons';
import { ArchiveNotices, BackupNotice, CaseCard, CaseFilterChips, UnsavedNotice } from '../components/cases';
import { Column, EmptyState, Notice, Page, PageList } from '../components/common';
import { useOpenDetail } from '../contexts/PaneContext';
import { useSubscription } from '../contexts/SubscriptionContext';
import { useCaseList } from '../hooks/useCaseList';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

export default function CasesScreen() {
    const { t } = useText();
    const open = useOpen();
    const { active } = useSubscription();
    const { caseId: openCaseId } = useOpenDetail();
    const list = useCaseList();
    const showCase = useCallback((caseId) => open('CaseDetail', { caseId }), [open]);

    const hasRows = list.rows.length > 0;
    const create = {
        icon: active ? 'add' : 'lock-closed',
        label: t('cases.list.create'),
        onPress: () => open('CaseEditor', {}),
    };
    const header = (
        <Column gap="sm">
            <UnsavedNotice />
            <ArchiveNotices />
            {hasRows && !active && <Notice icon="lock-closed">{t('cases.list.readOnly')}</Notice>}
            {hasRows && <ActionButton {...create} />}
            <BackupNotice />
            <CaseFilterChips list={list} />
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

    return (
        <Page
            icon="folder-open"
            title={t('cases.list.title')}
            subtitle={hasRows && [t('cases.list.count', { count: list.rows.length }), ...list.names].join(' · ')}
            actions={
                hasRows && (
                    <IconAction
                        onDark
                        icon="download-outline"
                        label={t('cases.list.exportCsv')}
                        onPress={() => open('Export', {})}
                    />
                )
            }
            scroll={false}
        >
            <PageList
                name="cases"
                showing={list.names.join('\n')}
                data={list.rows}
                extraData={openCaseId}
                renderItem={({ item }) => (
                    <CaseCard caseId={item.id} selected={item.id === openCaseId} onPress={showCase} />
                )}
                ListHeaderComponent={header}
                ListEmptyComponent={list.isEmpty ? empty : null}
            />
        </Page>
    );
}
