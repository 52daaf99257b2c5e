import { DAY_FIELDS, TEXT_FIELDS } from '../../domain/cases/fields';
import { useCaseField, useCaseValue } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { Chip, ChipStrip } from '../buttons';
import { Column } from '../common';
import { DateField } from '../inputs';
import { LimitedField } from './LimitedField';
import { useFieldProblem } from './useFieldProblem';

const KEYBOARDS = {
    client: { autoCapitalize: 'words', autoCorrect: false },
    destinationFacility: { autoCapitalize: 'words', autoCorrect: false },
    producerName: { autoCapitalize: 'words', autoCorrect: false },
    producerTaxCode: { autoCapitalize: 'characters', autoCorrect: false },
    testReport: { autoCorrect: false },
    quantity: { inputMode: 'decimal', autoCorrect: false },
};

/** One typed or dated field of a draft, with what earlier cases suggest for it. `draft` comes from `useCaseDraft`. */
export const CaseField = ({ field, draft, required, showsProblem, ref }) => {
    const { t } = useText();
    const { caseId, change, suggester } = draft;
    const { maxLength, multiline, suggest } = TEXT_FIELDS[field] ?? {};
    const value = useCaseField(caseId, field);
    const error = useFieldProblem(caseId, field, showsProblem);
    const suggestions = useCaseValue(caseId, (wasteCase) => (suggest ? suggester.valuesFor(field, wasteCase) : []));
    const label = t(`cases.fields.${field}`) + (required ? ' *' : '');

    if (DAY_FIELDS.includes(field)) {
        const clearable = field !== 'date';
        const setDay = (day) => (day || clearable) && change({ [field]: day });
        return <DateField label={label} value={value} clearable={clearable} onChange={setDay} />;
    }

    // A known job brings its site into the next field, where the user sees it.
    const take = (name) =>
        change((wasteCase) =>
            field === 'job' && !wasteCase.site
                ? { job: name, site: suggester.siteOf(name, wasteCase) }
                : { [field]: name },
        );

    return (
        <Column gap="sm" ref={ref} collapsable={false}>
            <LimitedField
                field={field}
                label={label}
                placeholder={t(`cases.examples.${field}`, { defaultValue: '' })}
                value={value}
                error={error}
                maxLength={maxLength}
                multiline={multiline}
                onChange={change}
                {...KEYBOARDS[field]}
            />
            {suggestions.length > 0 && (
                <ChipStrip>
                    {suggestions.map((name) => (
                        <Chip key={name} icon="time-outline" label={name} onPress={() => take(name)} />
                    ))}
                </ChipStrip>
            )}
        </Column>
    );
};
