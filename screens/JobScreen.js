import { useCallback, useLayoutEffect, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { CaseCard, ExportProgress, JobFields, MissingCase, UnsavedNotice, WasteCard } from '../components/cases';
import { Page, PageList } from '../components/common';
import { useCaseStore } from '../contexts/CasesContext';
import { useExports } from '../contexts/ExportContext';
import { canSign } from '../domain/cases/signing';
import { isDraft } from '../domain/cases/wasteCase';
import { useCaseIds } from '../hooks/useCase';
import { useSuggester } from '../hooks/useCaseDraft';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';
import { useUnsavedResults } from '../hooks/useUnsavedResults';

const JobActions = ({ draftIds, signedIds, onReview }) => {
    const { t, language } = useText();
    const store = useCaseStore();
    const { progress, shareSheets } = useExports();
    const unsaved = useUnsavedResults(draftIds);
    const ready = useCaseIds(draftIds, (draft) => canSign(draft) && !unsaved[draft.id]).length;
    return (
        <>
            <UnsavedNotice />
            <ExportProgress />
            {signedIds.length > 0 && (
                <ActionButton
                    variant={draftIds.length > 0 ? 'secondary' : 'primary'}
                    icon="share-outline"
                    label={t('cases.job.share', { count: signedIds.length })}
                    busy={progress !== null}
                    onPress={() => shareSheets(signedIds.map(store.get), language)}
                />
            )}
            {draftIds.length > 0 && (
                <ActionButton
                    icon="create-outline"
                    label={t('cases.job.review', { ready, total: draftIds.length })}
                    onPress={onReview}
                />
            )}
        </>
    );
};

const JobPage = ({ caseIds, navigation }) => {
    const { t } = useText();
    const open = useOpen();
    const store = useCaseStore();
    const suggester = useSuggester(caseIds);
    const draftIds = useCaseIds(caseIds, isDraft);
    const signedIds = useCaseIds(caseIds, (wasteCase) => !isDraft(wasteCase));
    const isRenewal = useCaseIds(caseIds, ({ renews }) => !renews).length === 0;
    // Nothing is marked wrong until the user has been to the review.
    const [showsProblems, setShowsProblems] = useState(false);
    const showCase = useCallback((caseId) => open('CaseDetail', { caseId }), [open]);

    const ids = [...draftIds, ...signedIds];
    if (ids.length === 0) return <MissingCase />;

    function review() {
        setShowsProblems(true);
        open('Review', { caseIds: draftIds });
    }
    const addWaste = () => navigation.setParams({ caseIds: [...caseIds, store.addToJob(ids[0])] });
    const shared = { suggester, showsProblems };

    return (
        <Page
            title={t(isRenewal ? 'cases.renewal.title' : 'cases.job.title')}
            subtitle={t('cases.list.count', { count: ids.length })}
            scroll={false}
            footer={<JobActions draftIds={draftIds} signedIds={signedIds} onReview={review} />}
        >
            <PageList
                showing={signedIds.length}
                data={ids}
                keyExtractor={(id) => id}
                initialNumToRender={isRenewal ? 2 : 1}
                // Android would detach a field that scrolls out of view, and close the keyboard.
                removeClippedSubviews={false}
                renderItem={({ item, index }) =>
                    index < draftIds.length ? (
                        <WasteCard caseId={item} number={index + 1} jobIds={draftIds} {...shared} />
                    ) : (
                        <CaseCard caseId={item} onPress={showCase} />
                    )
                }
                ListHeaderComponent={
                    !isRenewal && draftIds.length > 0 ? <JobFields caseIds={draftIds} {...shared} /> : null
                }
                ListFooterComponent={
                    isRenewal ? null : (
                        <ActionButton
                            variant="secondary"
                            icon="add"
                            label={t('cases.detail.anotherWaste')}
                            onPress={addWaste}
                        />
                    )
                }
            />
        </Page>
    );
};

/** Several cases in one sitting: those of `caseIds`, or new drafts for the sheets that it is `renewing`. */
export default function JobScreen({ route, navigation }) {
    const store = useCaseStore();
    const { caseIds, renewing } = route.params;

    // The drafts are made here, past the Paywall that may have stood in this screen's place.
    useLayoutEffect(() => {
        if (renewing) navigation.setParams({ caseIds: renewing.map(store.renew), renewing: undefined });
    }, [renewing, store, navigation]);

    return caseIds ? <JobPage caseIds={caseIds} navigation={navigation} /> : null;
}
