import { useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { MAX_NAME_LENGTH, readSubstanceForm, substanceFormOf } from '../../domain/hazard/customSubstance';
import { isSameStatement, toggleStatement } from '../../domain/hazard/statements';
import { POP_KINDS } from '../../domain/hazard/substance';
import { statementText } from '../../domain/hazard/wording';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Copy } from '../common';
import { ChoiceField, FieldFrame, NumberField, PickerBox, TextField } from '../inputs';
import { BottomSheet } from '../modals';
import { StatementList } from './StatementList';

const Fields = ({ form, errors, symbol, onChange, onPickStatements }) => {
    const { t } = useText();
    const propsFor = (name) => ({
        label: t(`hazard.custom.fields.${name}`, { symbol }),
        error: errors[name] && t(`hazard.custom.errors.${errors[name]}`, { max: MAX_NAME_LENGTH }),
    });
    const textProps = (name) => ({
        ...propsFor(name),
        value: form[name],
        onChangeText: (text) => onChange(name, text),
    });
    const statements = propsFor('classification');
    const chosen = form.classification.map(statementText).join('; ') || t('hazard.statements.choose');

    return (
        <>
            <TextField {...textProps('name')} />
            <TextField {...textProps('cas')} autoCorrect={false} keyboardType="numbers-and-punctuation" />
            {symbol && <NumberField {...textProps('factor')} hint={t('hazard.custom.factorHint')} />}
            <FieldFrame {...statements}>
                <PickerBox
                    label={`${statements.label}: ${chosen}`}
                    icon="list-outline"
                    invalid={Boolean(statements.error)}
                    onPress={onPickStatements}
                >
                    <Copy color={form.classification.length ? 'text' : 'muted'}>{chosen}</Copy>
                </PickerBox>
            </FieldFrame>
            <NumberField {...textProps('mFactorAcute')} inputMode="numeric" />
            <NumberField {...textProps('mFactorChronic')} inputMode="numeric" hint={t('hazard.custom.mFactorHint')} />
            <ChoiceField
                {...propsFor('pop')}
                hint={t('hazard.custom.popHint')}
                options={[null, ...POP_KINDS].map((kind) => ({
                    value: kind,
                    label: t(`hazard.custom.pop.${kind ?? 'none'}`),
                }))}
                value={form.pop}
                onChange={(kind) => onChange('pop', kind)}
            />
        </>
    );
};

/** Makes a custom substance: new, edited, or copied from the bundled `source`. Mounted only while it is open. */
export const SubstanceEditor = ({ source, name: rowName, onSave, onDelete, onClose }) => {
    const { t, language } = useText();
    const { confirm } = useFeedback();
    const [opened] = useState(() => ({
        ...substanceFormOf(source, language),
        ...(!source && rowName && { name: rowName }),
    }));
    const [form, setForm] = useState(opened);
    const [errors, setErrors] = useState({});
    const [isPicking, setPicking] = useState(false);
    const [isSaving, setSaving] = useState(false);

    const change = (name, value) => {
        setForm((current) => ({ ...current, [name]: value }));
        setErrors((current) => ({ ...current, [name]: undefined }));
    };

    const save = async () => {
        const read = readSubstanceForm(form, source);
        setErrors(read.errors ?? {});
        if (read.errors) return;
        setSaving(true);
        await onSave(read.substance);
        setSaving(false);
    };

    const leave = async () => {
        const question = {
            title: t('hazard.discard.substance'),
            confirmLabel: t('hazard.discard.confirm'),
            destructive: true,
        };
        if (form === opened || (await confirm(question))) onClose();
    };

    const stopPicking = () => setPicking(false);

    if (isPicking) {
        return (
            <BottomSheet
                visible
                title={t('hazard.custom.fields.classification')}
                onClose={stopPicking}
                scroll={false}
                footer={
                    <ActionButton
                        label={t('hazard.picker.done', { total: form.classification.length })}
                        onPress={stopPicking}
                    />
                }
            >
                <StatementList
                    byCategory
                    isChosen={(statement) => form.classification.some((held) => isSameStatement(held, statement))}
                    onToggle={(statement) => change('classification', toggleStatement(form.classification, statement))}
                />
            </BottomSheet>
        );
    }

    return (
        <BottomSheet
            visible
            title={t('hazard.custom.title')}
            onClose={leave}
            footer={<ActionButton label={t('hazard.custom.save')} busy={isSaving} onPress={save} />}
        >
            <Fields
                form={form}
                errors={errors}
                symbol={source?.element?.symbol}
                onChange={change}
                onPickStatements={() => setPicking(true)}
            />
            {source?.custom && (
                <ActionButton
                    variant="danger"
                    icon="trash-outline"
                    label={t('hazard.custom.delete')}
                    onPress={onDelete}
                />
            )}
        </BottomSheet>
    );
};
