import { DAY_FIELDS, TEXT_FIELDS } from '../../domain/cases/fields';
import { useText } from '../../hooks/useText';
import { Chip, ChipStrip } from '../buttons';
import { Column } from '../common';
import { DateField } from '../inputs';
import { LimitedField } from './LimitedField';

const KEYBOARDS = {
    client: { autoCapitalize: 'words', autoCorrect: false },
    destinationFacility: { autoCapitalize: 'words', autoCorrect: false },
    producerName: { autoCapitalize: 'words', autoCorrect: false },
    producerTaxCode: { autoCapitalize: 'characters', autoCorrect: false },
    testReport: { autoCorrect: false },
    quantity: { inputMode: 'decimal', autoCorrect: false },
};

/** One typed or dated field of a draft, with what earlier cases suggest for it. `draft` comes from `useCaseDraft`. */
export const CaseField = ({ field, draft, required, error, ref }) => {
    const { t } = useText();
    const { record, change, suggester } = draft;
    const label = t(`cases.fields.${field}`) + (required ? ' *' : '');

    if (DAY_FIELDS.includes(field)) {
        const clearable = field !== 'date';
        const setDay = (day) => (day || clearable) && change({ [field]: day });
        return <DateField label={label} value={record[field]} clearable={clearable} onChange={setDay} />;
    }

    const { maxLength, multiline, suggest } = TEXT_FIELDS[field];
    const suggestions = suggest ? suggester.valuesFor(field, record) : [];
    // A known job brings its site into the next field, where the user sees it.
    const take = (value) =>
        change(
            field === 'job' && !record.site
                ? { job: value, site: suggester.siteOf(value, record) }
                : { [field]: value },
        );

    return (
        <Column gap="sm" ref={ref} collapsable={false}>
            <LimitedField
                field={field}
                label={label}
                placeholder={t(`cases.examples.${field}`, { defaultValue: '' })}
                value={record[field]}
                error={error}
                maxLength={maxLength}
                multiline={multiline}
                onChange={change}
                {...KEYBOARDS[field]}
            />
            {suggestions.length > 0 && (
                <ChipStrip>
                    {suggestions.map((value) => (
                        <Chip key={value} icon="time-outline" label={value} onPress={() => take(value)} />
                    ))}
                </ChipStrip>
            )}
        </Column>
    );
};
