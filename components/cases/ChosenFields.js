import { CHOICE_FIELDS, UNITS } from '../../domain/cases/fields';
import { HP_CODES } from '../../domain/hazard/properties';
import { useCaseField } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { CodeField } from '../catalogue';
import { ChoiceField } from '../inputs';
import { useFieldProblem } from './useFieldProblem';

// The fields that are chosen rather than typed.

const CHOICES = {
    unit: { values: UNITS, labels: 'cases.units' },
    declaredHps: { values: HP_CODES, multiple: true },
};

export const CaseChoice = ({ field, draft: { caseId, change }, showsProblem, hint }) => {
    const { t } = useText();
    const { values, labels, ...behaviour } = CHOICES[field] ?? { ...CHOICE_FIELDS[field], clearable: true };
    return (
        <ChoiceField
            label={t(`cases.fields.${field}`)}
            options={values.map((value) => ({ value, label: labels ? t(`${labels}.${value}`) : value }))}
            value={useCaseField(caseId, field)}
            hint={hint}
            error={useFieldProblem(caseId, field, showsProblem)}
            onChange={(value) => change({ [field]: value })}
            {...behaviour}
        />
    );
};

export const CaseCode = ({ draft: { caseId, change }, showsProblem }) => (
    <CodeField
        label={`${useText().t('cases.fields.code')} *`}
        value={useCaseField(caseId, 'code')}
        error={useFieldProblem(caseId, 'code', showsProblem)}
        onChange={(code) => change({ code })}
    />
);
