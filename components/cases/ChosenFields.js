import { memo } from 'react';
import { UNITS } from '../../domain/cases/fields';
import { HP_CODES } from '../../domain/hazard/properties';
import { PHYSICAL_STATES } from '../../domain/physicalStates';
import { useText } from '../../hooks/useText';
import { CodeField } from '../catalogue';
import { ChoiceField } from '../inputs';

// The fields that are chosen rather than typed. Each is memoised, so that typing elsewhere does not redraw it.

const CHOICES = {
    physicalState: { values: PHYSICAL_STATES, labels: 'common.states', clearable: true },
    unit: { values: UNITS, labels: 'cases.units' },
    declaredHps: { values: HP_CODES, multiple: true },
};

export const CaseChoice = memo(function CaseChoice({ field, onChange, ...props }) {
    const { t } = useText();
    const { values, labels, ...behaviour } = CHOICES[field];
    return (
        <ChoiceField
            label={t(`cases.fields.${field}`)}
            options={values.map((value) => ({ value, label: labels ? t(`${labels}.${value}`) : value }))}
            onChange={(value) => onChange({ [field]: value })}
            {...behaviour}
            {...props}
        />
    );
});

export const CaseCode = memo(function CaseCode({ onChange, ...props }) {
    const { t } = useText();
    return <CodeField label={`${t('cases.fields.code')} *`} onChange={(code) => onChange({ code })} {...props} />;
});
