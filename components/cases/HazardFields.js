import { useFeedback } from '../../contexts/FeedbackContext';
import { codesCalledFor, hazardWarning } from '../../domain/cases/signing';
import { calculationSummary } from '../../domain/cases/values';
import { displayCode } from '../../domain/catalogue/entries';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Column, Notice } from '../common';
import { CheckField } from '../inputs';
import { CaseField } from './CaseField';
import { CaseChoice } from './ChosenFields';
import { problemText } from './problemText';

const Calculation = ({ draft: { record, change } }) => {
    const { t, language } = useText();
    const { confirm } = useFeedback();
    const open = useOpen();

    function calculate() {
        change({});
        open('HpAssessment', { caseId: record.id });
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

    if (!record.assessment) {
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
            {calculationSummary(record.assessment, language)}
        </Notice>
    );
};

/** What the technician declares about hazard, and the calculation behind it. */
export const HazardFields = ({ draft, error, ref }) => {
    const { t } = useText();
    const { record, change } = draft;
    const warning = problemText(t, hazardWarning(record));
    return (
        <Column ref={ref} collapsable={false}>
            <CaseChoice
                field="declaredHps"
                value={record.declaredHps}
                hint={record.declaredHps.map((hp) => `${hp} ${t(`hazard.names.${hp}`)}`).join('\n')}
                error={error}
                onChange={change}
            />
            {codesCalledFor(record).map((code) => (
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
                value={record.popGround}
                onChange={(popGround) => change({ popGround })}
            />
            {warning ? <Notice tone="warning">{warning}</Notice> : null}
            <Calculation draft={draft} />
            <CaseField field="hazardBasis" draft={draft} />
        </Column>
    );
};
