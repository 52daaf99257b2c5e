import { ActionButton } from '../components/buttons';
import { Card, LinkRow, RowCard } from '../components/cards';
import {
    CaseFacts,
    CasePhotos,
    ExportProgress,
    MissingCase,
    ReviewDayNotice,
    RevisionList,
    StatusTag,
    UnsavedNotice,
    UnsavedResultsNotice,
} from '../components/cases';
import { CodeSummary } from '../components/catalogue';
import { Copy, Fact, Glyph, Page, Row, Section } from '../components/common';
import { useCaseStore } from '../contexts/CasesContext';
import { useExports } from '../contexts/ExportContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useSubscription } from '../contexts/SubscriptionContext';
import { describeDoubts } from '../domain/cases/doubts';
import { jobIdsOf } from '../domain/cases/listing';
import { replacedIds } from '../domain/cases/renewal';
import { originNote } from '../domain/cases/values';
import { isDraft } from '../domain/cases/wasteCase';
import { findEntry } from '../domain/catalogue/entries';
import { useAfterPaywall } from '../hooks/useAfterPaywall';
import { useCase } from '../hooks/useCase';
import { useCaseActions } from '../hooks/useCaseActions';
import { useCaseRows, useDueIds } from '../hooks/useCaseList';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

/** The actions on a case. Without a subscription, all but deleting lead to the paywall. */
function useRowActions(wasteCase, jobIds, navigation) {
    const { t } = useText();
    const open = useOpen();
    const afterPaywall = useAfterPaywall();
    const { notify } = useFeedback();
    const { active } = useSubscription();
    const store = useCaseStore();
    const { reopenCase, deleteCase } = useCaseActions();
    const caseId = wasteCase.id;

    const actions = {
        async edit() {
            if (isDraft(wasteCase) || (await reopenCase(caseId))) open('CaseEditor', { caseId });
        },
        export: () => open('Export', { caseId }),
        labels: () => open('Labels', { caseId }),
        anotherWaste: () => open('CaseEditor', { caseId: store.addToJob(caseId), isNew: true }),
        wholeJob: () => open('Job', { caseIds: jobIds }),
        duplicate() {
            open('CaseEditor', { caseId: store.duplicate(caseId) });
            notify(t('cases.detail.duplicated'));
        },
        async delete() {
            if (await deleteCase(caseId)) navigation.goBack();
        },
    };
    return (name) =>
        active || name === 'delete'
            ? { onPress: actions[name] }
            : { isLocked: true, onPress: () => afterPaywall(actions[name]) };
}

const CasePage = ({ wasteCase, navigation }) => {
    const { t, language } = useText();
    const { active } = useSubscription();
    const { progress, shareDocument } = useExports();
    const { rows } = useCaseRows();
    const isDue = useDueIds(rows).has(wasteCase.id);
    const jobIds = jobIdsOf(rows, wasteCase.id);
    const actionFor = useRowActions(wasteCase, jobIds, navigation);
    const open = useOpen();
    const entry = findEntry(wasteCase.code);
    const canCalculate = active && isDraft(wasteCase);

    const mainAction = isDraft(wasteCase)
        ? {
              icon: active ? 'create-outline' : 'lock-closed',
              label: t('cases.detail.continue'),
              onPress: actionFor('edit').onPress,
          }
        : {
              icon: 'share-outline',
              label: t('cases.detail.shareSheet'),
              busy: progress !== null,
              onPress: () => shareDocument(wasteCase, 'sheet', language),
          };
    const row = (name, icon, tone) => (
        <LinkRow
            icon={icon}
            tone={tone}
            title={t(`cases.detail.${name}`, { cases: jobIds.length })}
            trailing={actionFor(name).isLocked ? <Glyph name="lock-closed" /> : undefined}
            onPress={actionFor(name).onPress}
        />
    );

    return (
        <Page
            title={t('cases.detail.title', { reference: wasteCase.reference })}
            subtitle={originNote(wasteCase, language)}
            footer={
                <>
                    <ExportProgress />
                    <ActionButton {...mainAction} />
                </>
            }
        >
            <UnsavedNotice />
            {canCalculate && <UnsavedResultsNotice caseId={wasteCase.id} />}
            <Card>
                <Row wrap>
                    <StatusTag status={wasteCase.status} />
                    <Copy variant="strong">{wasteCase.client.trim() || t('cases.list.noClient')}</Copy>
                </Row>
                {entry ? <CodeSummary entry={entry} /> : <Copy color="muted">{t('cases.list.noCode')}</Copy>}
            </Card>
            <ReviewDayNotice wasteCase={wasteCase} isDue={isDue} isReplaced={replacedIds(rows).has(wasteCase.id)} />
            <RevisionList wasteCase={wasteCase} />
            <RowCard>
                {!isDraft(wasteCase) && row('edit', 'create-outline')}
                {(canCalculate || wasteCase.assessment) && (
                    <LinkRow
                        icon="flask-outline"
                        title={t('hazard.saved.title')}
                        onPress={() =>
                            open(canCalculate ? 'HpAssessment' : 'SavedAssessment', { caseId: wasteCase.id })
                        }
                    />
                )}
                {row('export', 'download-outline')}
                {row('labels', 'pricetag-outline')}
                {row('anotherWaste', 'add-circle-outline')}
                {jobIds.length > 1 && row('wholeJob', 'albums-outline')}
                {row('duplicate', 'copy-outline')}
            </RowCard>
            <Section title={t('cases.detail.data')}>
                <Card>
                    <CaseFacts wasteCase={wasteCase} />
                    {describeDoubts(wasteCase, language)
                        .filter(({ reason }) => reason)
                        .map(({ key, text, reason }) => (
                            <Fact key={key} label={text}>
                                {reason}
                            </Fact>
                        ))}
                    {wasteCase.photos.length > 0 && <CasePhotos photos={wasteCase.photos} />}
                </Card>
            </Section>
            <RowCard>{row('delete', 'trash-outline', 'danger')}</RowCard>
        </Page>
    );
};

export default function CaseDetailScreen({ route, navigation }) {
    const { wasteCase } = useCase(route.params.caseId);
    return wasteCase ? <CasePage wasteCase={wasteCase} navigation={navigation} /> : <MissingCase />;
}
