import { describeEntries } from '../../domain/hazard/describe';
import { rowName } from '../../domain/hazard/describeRows';
import { defaultSubstance, symbolOf } from '../../domain/hazard/library';
import { ROW_BASES, ROW_UNITS } from '../../domain/hazard/rows';
import { classificationText } from '../../domain/hazard/wording';
import { parameterById } from '../../domain/lab/parameters';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Copy, Fact, Row } from '../common';
import { ChoiceField } from '../inputs';
import { BottomSheet } from '../modals';

/** Everything about one row that the table leaves out. `show` opens the sheets that lead on from here. */
export const RowSheet = ({ work, row, assessment, show, onRemove, onClose }) => {
    const { t, language } = useText();
    const { id, parameterId } = row;
    const entry = assessment && describeEntries(assessment, language).find((one) => one.id === id);
    const kind = parameterById(parameterId)?.kind;
    const substance = kind === 'hydrocarbon' ? null : (row.substance ?? defaultSubstance(parameterId));
    const classes = substance && classificationText(substance, language);
    const units = [...new Set([...ROW_UNITS, row.unit ?? ROW_UNITS[0]])];
    const canBeCustom = substance || !parameterId || kind === 'unlisted' || kind === 'general';
    const button = (key, sheet) => (
        <ActionButton variant="secondary" compact label={t(key)} onPress={() => show(sheet)} />
    );

    return (
        <BottomSheet visible title={rowName(row, language)} onClose={onClose}>
            {entry?.calculated ? <Fact label={t('hazard.row.calculated')}>{entry.calculated}</Fact> : null}
            {entry?.treatment ? <Copy variant="caption">{entry.treatment}</Copy> : null}
            {classes ? <Fact label={t('hazard.row.classes')}>{classes}</Fact> : null}
            {entry?.cas ? <Copy variant="caption" color="muted">{`CAS ${entry.cas}`}</Copy> : null}
            {substance?.advice && (
                <Copy variant="caption" color="warning">
                    {substance.advice[language]}
                </Copy>
            )}
            <ChoiceField
                label={t('hazard.row.unit')}
                options={units.map((unit) => ({ value: unit, label: unit }))}
                value={row.unit}
                onChange={(unit) => work.edit.changeRow(id, { unit })}
            />
            <ChoiceField
                label={t('hazard.row.basis')}
                options={ROW_BASES.map((basis) => ({ value: basis, label: t(`hazard.row.bases.${basis}`) }))}
                value={row.basis}
                onChange={(basis) => work.edit.changeRow(id, { basis })}
            />
            <Row wrap>
                {symbolOf(parameterId) && button('hazard.row.chooseCompound', { type: 'compound', rowId: id })}
                {kind === 'hydrocarbon' && button('hazard.origin.title', { type: 'origin' })}
                {canBeCustom && button('hazard.row.customise', { type: 'substance', source: substance, rowId: id })}
                {button('hazard.row.reassign', { type: 'picker', rowId: id })}
                <ActionButton
                    variant="danger"
                    compact
                    icon="trash-outline"
                    label={t('hazard.row.remove')}
                    onPress={onRemove}
                />
            </Row>
        </BottomSheet>
    );
};
