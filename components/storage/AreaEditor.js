import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorageAreas } from '../../contexts/StorageAreasContext';
import { quantityText } from '../../domain/conversion/quantity';
import { displayDay } from '../../domain/dates';
import {
    AREA_KINDS,
    AREA_MODES,
    emptyAreaForm,
    formOfArea,
    MAX_NAME_LENGTH,
    quantityFields,
    readAreaForm,
} from '../../domain/storage/area';
import { scheduleOf } from '../../domain/storage/deadlines';
import { VOLUME_LIMITS } from '../../domain/storage/limits';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Copy, Notice, Row } from '../common';
import { ChoiceField, DateField, NumberField, TextField, problemText } from '../inputs';
import { BottomSheet } from '../modals';

function termsText({ kind, mode }, { t, language }) {
    if (kind === 'infectious') return t('storage.terms.infectious');
    const { total, hazardous } = VOLUME_LIMITS[kind];
    return t(`storage.terms.${mode}`, {
        total: quantityText(total, 'm³', language),
        hazardous: quantityText(hazardous, 'm³', language),
    });
}

const labelKey = (field, { kind }) =>
    `storage.form.${field === 'startDate' && kind === 'infectious' ? 'closingDate' : field}`;

const AreaFields = ({ form, problems, isNew, onChange }) => {
    const { t, language } = useText();
    const isInfectious = form.kind === 'infectious';
    const optionsOf = (values, group) => values.map((value) => ({ value, label: t(`storage.${group}.${value}`) }));
    return (
        <>
            <TextField
                label={t('storage.form.name')}
                hint={t('storage.form.nameHint', { limit: MAX_NAME_LENGTH })}
                error={problemText(t, problems.name, 'tools.refusals')}
                maxLength={MAX_NAME_LENGTH}
                value={form.name}
                onChangeText={(name) => onChange({ name })}
            />
            <ChoiceField
                label={t('storage.form.kind')}
                options={optionsOf(AREA_KINDS, 'kinds')}
                value={form.kind}
                onChange={(kind) => onChange({ kind })}
            />
            {!isInfectious && (
                <ChoiceField
                    label={t('storage.form.mode')}
                    options={optionsOf(AREA_MODES, 'modes')}
                    value={form.mode}
                    onChange={(mode) => onChange({ mode })}
                />
            )}
            <Notice>{`${termsText(form, { t, language })} ${t(`storage.sources.${form.kind}`)}`}</Notice>
            <DateField
                label={t(labelKey('startDate', form))}
                hint={isNew ? undefined : t('storage.form.restartHint')}
                error={problemText(t, problems.startDate, 'tools.refusals')}
                value={form.startDate}
                onChange={(startDate) => onChange({ startDate })}
            />
            {quantityFields(form).map((field) => (
                <NumberField
                    key={field}
                    label={t(`storage.form.${field}`)}
                    suffix={field === 'litres' ? t('storage.form.litresUnit') : 'm³'}
                    error={problemText(t, problems[field], 'tools.refusals')}
                    value={form[field]}
                    onChangeText={(text) => onChange({ [field]: text })}
                />
            ))}
        </>
    );
};

/** Edits `area`, or adds one when it is null. Mount it afresh for each. */
export const AreaEditor = ({ area, onClose }) => {
    const { t, language } = useText();
    const { confirm, notify } = useFeedback();
    const { today, saveArea, removeArea } = useStorageAreas();
    const [initial] = useState(() => (area ? formOfArea(area, language) : emptyAreaForm(today)));
    const [form, setForm] = useState(initial);
    const [wasRefused, setRefused] = useState(false);
    const read = readAreaForm(form, today, language);

    async function save() {
        Keyboard.dismiss();
        setRefused(!read.area);
        if (!read.area || !(await saveArea(read.area))) return;
        notify(t('storage.form.saved', { due: displayDay(scheduleOf(read.area).due) }));
        onClose();
    }

    async function remove() {
        const isAgreed = await confirm({
            title: t('storage.form.deleteTitle', { name: area.name }),
            message: t('storage.form.deleteMessage'),
            confirmLabel: t('storage.form.deleteConfirm'),
            destructive: true,
        });
        if (isAgreed && (await removeArea(area.id))) onClose();
    }

    async function leave() {
        const isUnchanged = Object.keys(form).every((field) => form[field] === initial[field]);
        const question = {
            title: t('storage.form.discardTitle'),
            confirmLabel: t('storage.form.discard'),
            destructive: true,
        };
        if (isUnchanged || (await confirm(question))) onClose();
    }

    const problems = (wasRefused && read.problems) || {};
    // On a small screen the fields at fault may be scrolled out of sight.
    const faultyLabels = Object.keys(problems)
        .filter((field) => problems[field])
        .map((field) => t(labelKey(field, form)));
    const footer = (
        <>
            {faultyLabels.length > 0 ? (
                <Copy variant="caption" color="danger">
                    {t('storage.form.notSaved', { fields: faultyLabels.join(', ') })}
                </Copy>
            ) : null}
            <Row wrap>
                {area ? <ActionButton variant="danger" label={t('common.delete')} onPress={remove} /> : null}
                <ActionButton grow label={t('common.save')} onPress={save} />
            </Row>
        </>
    );

    return (
        <BottomSheet
            visible
            title={t(area ? 'storage.form.editTitle' : 'storage.form.newTitle')}
            onClose={leave}
            footer={footer}
        >
            <AreaFields
                form={form}
                problems={problems}
                isNew={!area}
                onChange={(changes) => setForm((current) => ({ ...current, ...changes }))}
            />
        </BottomSheet>
    );
};
