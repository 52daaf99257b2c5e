import { memo } from 'react';
import { SUBJECTS } from '../../domain/cases/dependents';
import { BASES, CHOICE_FIELDS, DAY_FIELDS, TEXT_FIELDS, UNITS } from '../../domain/cases/fields';
import { useCaseField, useCaseValue } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { Chip, ChipStrip } from '../buttons';
import { CodeField } from '../catalogue';
import { Column } from '../common';
import { ChoiceField, DateField } from '../inputs';
import { ChangeQuestion } from './ChangeQuestion';
import { LimitedField } from './LimitedField';
import { useFieldProblem } from './useFieldProblem';

const REQUIRED = ['code', 'client', 'quantity', 'destinationFacility'];

const NAME = { autoCapitalize: 'words', autoCorrect: false };
const CAPITALS = { autoCapitalize: 'characters', autoCorrect: false };
const KEYBOARDS = {
    client: NAME,
    destinationFacility: NAME,
    producerName: NAME,
    contactPerson: NAME,
    producerTaxCode: CAPITALS,
    operation: CAPITALS,
    testReport: { autoCorrect: false },
    quantity: { inputMode: 'decimal', autoCorrect: false },
};

const CHOICES = {
    unit: { values: UNITS, labels: 'cases.units' },
    bases: { values: BASES, labels: 'cases.bases', multiple: true },
};

const Suggestions = memo(function Suggestions({ field, draft: { caseId, change, suggester } }) {
    const offers = useCaseValue(caseId, (wasteCase) => suggester.offersFor(field, wasteCase));
    const take = (offer) => change((draft) => suggester.taking(field, offer, draft));
    if (!offers?.length) return null;
    return (
        <ChipStrip>
            {offers.map((offer) => (
                <Chip key={offer.id} icon="time-outline" label={offer.label} onPress={() => take(offer)} />
            ))}
        </ChipStrip>
    );
});

const Control = ({ field, draft: { caseId, change }, showsProblem, inputRef, ...inputProps }) => {
    const { t, language } = useText();
    const value = useCaseField(caseId, field);
    const error = useFieldProblem(caseId, field, showsProblem);
    const frame = { label: t(`cases.fields.${field}`) + (REQUIRED.includes(field) ? ' *' : ''), value, error };
    const set = (next) => change({ [field]: next });

    if (field === 'code') return <CodeField {...frame} onChange={set} />;
    if (DAY_FIELDS.includes(field)) {
        const clearable = field !== 'date';
        return <DateField {...frame} clearable={clearable} onChange={(day) => (day || clearable) && set(day)} />;
    }
    if (!(field in TEXT_FIELDS)) {
        const { values, labels, ...behaviour } = CHOICES[field] ?? { ...CHOICE_FIELDS[field], clearable: true };
        const options = values.map((option) => ({ value: option, label: t(`${labels}.${option}`) }));
        return <ChoiceField {...frame} {...behaviour} options={options} onChange={set} />;
    }
    const { maxLength, multiline } = TEXT_FIELDS[field];
    return (
        <LimitedField
            {...frame}
            ref={inputRef}
            field={field}
            placeholder={t(`cases.examples.${field}`, { defaultValue: '' })}
            maxLength={maxLength}
            multiline={multiline}
            onChange={field === 'quantity' ? (typed) => change({ ...typed, quantityLanguage: language }) : change}
            {...KEYBOARDS[field]}
            {...inputProps}
        />
    );
};

/** One field of a draft, with what earlier cases suggest for it. `draft` comes from `useCaseDraft`. */
export const CaseField = ({ ref, ...props }) => {
    const { field, draft } = props;
    return (
        <Column gap="sm" ref={ref} collapsable={false}>
            <Control {...props} />
            {TEXT_FIELDS[field]?.suggest ? <Suggestions field={field} draft={draft} /> : null}
            {field in SUBJECTS ? <ChangeQuestion subject={field} draft={draft} /> : null}
        </Column>
    );
};
