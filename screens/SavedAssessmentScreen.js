import { MissingCase } from '../components/cases';
import { EmptyState, Page, ResponsibilityNotice } from '../components/common';
import { AssessmentDetails, PointList, SavedRows, VerdictCard } from '../components/hazard';
import { dayOf, displayDay } from '../domain/dates';
import { useCase } from '../hooks/useCase';
import { useText } from '../hooks/useText';

const ALL_POINTS = ['open', 'missing', 'closed'];

/** A case's calculation, to read. It needs no subscription. */
export default function SavedAssessmentScreen({ route }) {
    const { t } = useText();
    const { wasteCase } = useCase(route.params.caseId);
    if (!wasteCase) return <MissingCase />;

    const { assessment, code, physicalState } = wasteCase;
    return (
        <Page
            title={t('hazard.saved.title')}
            subtitle={assessment && t('hazard.saved.on', { date: displayDay(dayOf(assessment.createdAt)) })}
        >
            {assessment ? (
                <>
                    <VerdictCard reading={{ assessment }} code={code} caseState={physicalState} />
                    <PointList assessment={assessment} code={code} groups={ALL_POINTS} />
                    <SavedRows assessment={assessment} />
                    <AssessmentDetails assessment={assessment} />
                </>
            ) : (
                <EmptyState icon="flask-outline" title={t('hazard.saved.none')} />
            )}
            <ResponsibilityNotice />
        </Page>
    );
}
