import { useFeedback } from '../../contexts/FeedbackContext';
import { codesCalledFor, hazardWarning } from '../../domain/cases/signing';
import { calculationSummary } from '../../domain/cases/values';
import { displayCode } from '../../domain/catalogue/entries';
import { useCaseField, useCaseValue } from '../../hooks/useCase';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Column, Notice } from '../common';
import { CheckField, problemText } from '../inputs';
import { CaseField } from './CaseField';
import { CaseChoice } from './ChosenFields';

const Calculation = ({ draft: { caseId, change } }) => {
    const { t, language } = useText();
    const { confirm } = useFeedback();
    const open = useOpen();
    const assessment = useCaseField(caseId, 'assessment');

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
        if (isAgreed) change({ assessment: null });
    }

    if (!assessment) {
        return (
            <ActionButton
                variant="secondary"
                icon="flask-outline"
                label={t('cases.calculation.add')}
                onPress={calculate}
            />
        );
    }
    const actions = [
        { label: t('cases.calculation.review'), onPress: calculate },
        { label: t('cases.calculation.remove'), onPress: remove },
    ];
    return (
        <Notice icon="flask-outline" actions={actions}>
            {calculationSummary(assessment, language)}
        </Notice>
    );
};

/** What the technician declares about hazard, and the calculation behind it. */
export const HazardFields = ({ draft, showsProblem, ref }) => {
    const { t } = useText();
    const { caseId, change } = draft;
    const declaredHps = useCaseField(caseId, 'declaredHps');
    const popGround = useCaseField(caseId, 'popGround');
    const codes = useCaseValue(caseId, codesCalledFor);
    const warning = problemText(t, useCaseValue(caseId, hazardWarning), 'cases.problems');
    return (
        <Column ref={ref} collapsable={false}>
            <CaseChoice
                field="declaredHps"
                draft={draft}
                hint={declaredHps.map((hp) => `${hp} ${t(`hazard.names.${hp}`)}`).join('\n')}
                showsProblem={showsProblem}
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
            <CheckField
                label={t('cases.popGround')}
                value={popGround}
                onChange={(isTicked) => change({ popGround: isTicked })}
            />
            {warning ? <Notice tone="warning">{warning}</Notice> : null}
            <Calculation draft={draft} />
            <CaseField field="hazardBasis" draft={draft} />
        </Column>
    );
};
