import { useFeedback } from '../../contexts/FeedbackContext';
import { calculationProblem, codesCalledFor } from '../../domain/cases/signing';
import { calculationSummary } from '../../domain/cases/values';
import { removingAssessment, withAssessment } from '../../domain/cases/wasteCase';
import { displayCode } from '../../domain/catalogue/entries';
import { assessDraft, draftOf } from '../../domain/hazard/draft';
import { useCaseField, useCaseValue } from '../../hooks/useCase';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Column, Notice } from '../common';
import { CheckField, problemText } from '../inputs';
import { HpField } from './HpField';
import { useFieldProblem } from './useFieldProblem';

export const Calculation = ({ draft: { caseId, change } }) => {
    const { t, language } = useText();
    const { confirm } = useFeedback();
    const open = useOpen();
    const basis = useCaseValue(caseId, ({ assessment, code, physicalState }) => ({ assessment, code, physicalState }));

    function calculate() {
        change({});
        open('HpAssessment', { caseId });
    }

    async function remove() {
        const isAgreed = await confirm({
            title: t('cases.calculation.removeTitle'),
            message: t('cases.calculation.removeMessage'),
            confirmLabel: t('cases.photos.removeConfirm'),
            destructive: true,
        });
        if (isAgreed) change(removingAssessment);
    }

    if (!basis?.assessment) {
        return (
            <ActionButton
                variant="secondary"
                icon="flask-outline"
                label={t('cases.calculation.add')}
                onPress={calculate}
            />
        );
    }
    const problem = problemText(t, calculationProblem(basis), 'cases.problems');
    const { physicalState } = basis;
    function recalculate() {
        const { assessment } = assessDraft({ ...draftOf(basis.assessment, language), physicalState }, language);
        return assessment ? change((draft) => withAssessment(draft, assessment)) : calculate();
    }
    const actions = [
        physicalState &&
            physicalState !== basis.assessment.conditions.physicalState && {
                label: t('cases.calculation.forState', { state: t(`common.states.${physicalState}`) }),
                onPress: recalculate,
            },
        { label: t('cases.calculation.review'), onPress: calculate },
        { label: t('cases.calculation.remove'), onPress: remove },
    ];
    return (
        <Notice
            icon="flask-outline"
            tone={problem ? 'danger' : 'info'}
            title={problem}
            actions={actions.filter(Boolean)}
        >
            {calculationSummary(basis.assessment, language)}
        </Notice>
    );
};

/** The declared HPs, and the way to the hazardous mirror entry when they call for it. */
export const DeclaredHps = ({ draft: { caseId, change }, showsProblem }) => {
    const { t } = useText();
    const codes = useCaseValue(caseId, codesCalledFor) ?? [];
    return (
        <Column>
            <HpField
                label={t('cases.fields.declaredHps')}
                code={useCaseField(caseId, 'code')}
                value={useCaseField(caseId, 'declaredHps') ?? []}
                error={useFieldProblem(caseId, 'declaredHps', showsProblem)}
                onChange={(declaredHps) => change({ declaredHps })}
            />
            {codes.map((code) => (
                <ActionButton
                    key={code}
                    variant="secondary"
                    icon="swap-horizontal"
                    label={t('cases.editor.switchTo', { code: displayCode(code) })}
                    onPress={() => change({ code })}
                />
            ))}
        </Column>
    );
};

export const PopGround = ({ draft: { caseId, change } }) => (
    <CheckField
        label={useText().t('cases.popGround')}
        value={useCaseField(caseId, 'popGround')}
        onChange={(popGround) => change({ popGround })}
    />
);
