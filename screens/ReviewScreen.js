import { useState } from 'react';
import { ActionButton } from '../components/buttons';
import { MissingCase, PhotoProgress, ReviewCard, UnsavedNotice } from '../components/cases';
import { Column, Copy, Notice, Page, PageList, RecordNotice, ResponsibilityNotice } from '../components/common';
import { useProfile } from '../contexts/ProfileContext';
import { canSign } from '../domain/cases/signing';
import { isDraft } from '../domain/cases/wasteCase';
import { useCases } from '../hooks/useCase';
import { useOpen } from '../hooks/useOpen';
import { usePrintProblems } from '../hooks/usePrintProblems';
import { useText } from '../hooks/useText';
import { useUnsavedResults } from '../hooks/useUnsavedResults';

const Letterhead = () => {
    const { t } = useText();
    const open = useOpen();
    const { profile, record } = useProfile();
    const fill = { label: t('cases.signature.fillProfile'), onPress: () => open('CompanyProfile') };
    return (
        <>
            <RecordNotice record={record} title={t('cases.profile.title')} />
            {!profile.name.trim() && !profile.logoPath && (
                <Notice tone="warning" actions={[fill]}>
                    {t('cases.signature.noCompany')}
                </Notice>
            )}
        </>
    );
};

const ReviewPage = ({ drafts, unsaved }) => {
    const { t } = useText();
    const open = useOpen();
    const printProblems = usePrintProblems(drafts);
    const isReady = (draft) => canSign(draft) && !printProblems[draft.id] && !unsaved[draft.id];
    const readyIds = drafts.filter(isReady).map(({ id }) => id);
    // Those that need attention come first, and stay there while they are seen to.
    const [readyAtFirst] = useState(readyIds);
    const isLast = ({ id }) => Number(readyAtFirst.includes(id));
    const heldBack = drafts.length - readyIds.length;

    const footer = (
        <>
            <UnsavedNotice />
            <PhotoProgress />
            {heldBack > 0 && (
                <Copy variant="caption" color="danger">
                    {readyIds.length > 0
                        ? t('cases.review.heldBack', { count: heldBack })
                        : t('cases.review.noneReady')}
                </Copy>
            )}
            <ActionButton
                icon="create-outline"
                label={t('cases.review.sign', { count: Math.max(1, readyIds.length) })}
                disabled={readyIds.length === 0}
                onPress={() => open('Signature', { caseIds: readyIds })}
            />
        </>
    );
    return (
        <Page
            title={t('cases.review.title')}
            subtitle={
                heldBack > 0 && drafts.length > 1
                    ? t('cases.review.someReady', { ready: readyIds.length, total: drafts.length })
                    : t('cases.review.subtitle', { count: drafts.length })
            }
            scroll={false}
            footer={footer}
        >
            <PageList
                initialNumToRender={1}
                data={[...drafts].sort((a, b) => isLast(a) - isLast(b))}
                renderItem={({ item }) => <ReviewCard wasteCase={item} printProblem={printProblems[item.id]} />}
                ListHeaderComponent={
                    <Column gap="sm">
                        <Letterhead />
                    </Column>
                }
                ListFooterComponent={ResponsibilityNotice}
            />
        </Page>
    );
};

/** The step before the pad, for the drafts among `caseIds`. */
export default function ReviewScreen({ route }) {
    const drafts = useCases(route.params.caseIds, isDraft);
    const unsaved = useUnsavedResults(route.params.caseIds);
    if (drafts.length === 0) return <MissingCase />;
    // One small record a case, read while the screen slides in.
    return Object.values(unsaved).includes(undefined) ? null : <ReviewPage drafts={drafts} unsaved={unsaved} />;
}
