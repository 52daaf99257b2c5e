import { memo, useDeferredValue } from 'react';
import { ActionButton } from '../components/buttons';
import { Card, LinkRow, RowCard } from '../components/cards';
import { CaseFacts, ExportProgress, MissingCase, RevisionList, StatusTag, UnsavedNotice } from '../components/cases';
import { CodeSummary } from '../components/catalogue';
import { Copy, Glyph, Page, Row } from '../components/common';
import { useCases } from '../contexts/CasesContext';
import { useExports } from '../contexts/ExportContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useSubscription } from '../contexts/SubscriptionContext';
import { isDraft } from '../domain/cases/record';
import { findEntry } from '../domain/catalogue/entries';
import { useCase } from '../hooks/useCase';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

/** The actions on a case. Without a subscription, each leads to the paywall. */
function useCaseActions(record, navigation) {
    const { t } = useText();
    const open = useOpen();
    const { notify } = useFeedback();
    const { active } = useSubscription();
    const { reopenCase, duplicateCase, deleteCase } = useCases();
    const caseId = record.id;

    const actions = {
        async edit() {
            if (isDraft(record) || (await reopenCase(caseId))) open('CaseEditor', { caseId });
        },
        export: () => open('Export', { caseId }),
        labels: () => open('Labels', { caseId }),
        duplicate() {
            open('CaseEditor', { caseId: duplicateCase(caseId) });
            notify(t('cases.detail.duplicated'));
        },
        async delete() {
            if (!(await deleteCase(caseId))) return;
            notify(t('cases.detail.deleted'));
            navigation.goBack();
        },
    };
    return (name) => (active ? actions[name] : () => open('Paywall'));
}

const CasePage = memo(function CasePage({ record, navigation }) {
    const { t, language } = useText();
    const { active } = useSubscription();
    const { progress, shareDocument } = useExports();
    const actionFor = useCaseActions(record, navigation);
    const entry = findEntry(record.code);

    const mainAction = isDraft(record)
        ? {
              icon: active ? 'create-outline' : 'lock-closed',
              label: t('cases.detail.continue'),
              onPress: actionFor('edit'),
          }
        : {
              icon: 'share-outline',
              label: t('cases.detail.shareSheet'),
              busy: progress !== null,
              onPress: () => shareDocument(record, 'sheet', language),
          };
    const row = (name, icon, tone) => (
        <LinkRow
            icon={icon}
            tone={tone}
            title={t(`cases.detail.${name}`)}
            trailing={active ? undefined : <Glyph name="lock-closed" />}
            onPress={actionFor(name)}
        />
    );

    return (
        <Page
            title={t('cases.detail.title', { reference: record.reference })}
            footer={
                <>
                    <ExportProgress />
                    <ActionButton {...mainAction} />
                </>
            }
        >
            <UnsavedNotice />
            <Card>
                <Row>
                    <StatusTag status={record.status} />
                    <Copy variant="strong">{record.client.trim() || t('cases.list.noClient')}</Copy>
                </Row>
                {entry ? <CodeSummary entry={entry} /> : <Copy color="muted">{t('cases.list.noCode')}</Copy>}
            </Card>
            <RevisionList record={record} />
            <RowCard>
                {!isDraft(record) && row('edit', 'create-outline')}
                {row('export', 'download-outline')}
                {row('labels', 'pricetag-outline')}
                {row('duplicate', 'copy-outline')}
            </RowCard>
            <CaseFacts record={record} />
            <RowCard>{row('delete', 'trash-outline', 'danger')}</RowCard>
        </Page>
    );
});

export default function CaseDetailScreen({ route, navigation }) {
    const { record } = useCase(route.params.caseId);
    // The editor lies on top of this screen, and its typing comes first.
    const settled = useDeferredValue(record) ?? record;
    return record ? <CasePage record={settled} navigation={navigation} /> : <MissingCase />;
}
