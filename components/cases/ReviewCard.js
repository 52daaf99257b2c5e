import { memo, useMemo, useState } from 'react';
import { useCaseStore } from '../../contexts/CasesContext';
import { describeDoubts, settling } from '../../domain/cases/doubts';
import { signingProblems } from '../../domain/cases/signing';
import { findEntry } from '../../domain/catalogue/entries';
import { useCaseDraft } from '../../hooks/useCaseDraft';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Card } from '../cards';
import { CodeSummary } from '../catalogue';
import { Copy, Notice } from '../common';
import { problemText } from '../inputs';
import { CaseFacts, CasePhotos } from './CaseFacts';
import { CaseField } from './CaseField';
import { DoubtNotice } from './DoubtNotice';
import { UnsavedResultsNotice } from './UnsavedResultsNotice';

/** What stops a draft from being signed, its doubts, and then all that will print. */
export const ReviewCard = memo(function ReviewCard({ wasteCase, printProblem }) {
    const { t, language } = useText();
    const open = useOpen();
    const store = useCaseStore();
    const { id: caseId, code, bases, photos } = wasteCase;
    const draft = useCaseDraft(useMemo(() => [caseId], [caseId]));
    const [asksBasis] = useState(bases.length === 0);

    const entry = findEntry(code);
    const mend = (field) => open('CaseEditor', { caseId, wanted: field, isSideTrip: true });
    const problems = Object.entries({ ...signingProblems(wasteCase), photos: printProblem }).filter(
        ([field, problem]) => problem && !(field === 'bases' && asksBasis),
    );

    return (
        <Card>
            {entry ? <CodeSummary entry={entry} /> : <Copy variant="heading">{t('cases.list.noCode')}</Copy>}
            <UnsavedResultsNotice caseId={caseId} />
            {problems.map(([field, problem]) => (
                <Notice
                    key={field}
                    tone="danger"
                    actions={[{ label: t('cases.review.mend'), onPress: () => mend(field) }]}
                >
                    {problemText(t, problem, 'cases.problems')}
                </Notice>
            ))}
            {describeDoubts(wasteCase, language).map((doubt) => (
                <DoubtNotice
                    key={doubt.key}
                    wasteCase={wasteCase}
                    doubt={doubt}
                    onMend={mend}
                    onSettle={(reason) => store.edit(caseId, (latest) => settling(latest, doubt.key, reason))}
                />
            ))}
            {asksBasis && <CaseField field="bases" draft={draft} showsProblem />}
            <CaseFacts wasteCase={wasteCase} omitted={asksBasis ? ['bases'] : []} />
            {photos.length > 0 && <CasePhotos photos={photos} />}
            <ActionButton
                compact
                variant="plain"
                icon="create-outline"
                label={t('cases.detail.edit')}
                onPress={() => mend()}
            />
        </Card>
    );
});
