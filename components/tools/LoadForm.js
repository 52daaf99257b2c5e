import { useState } from 'react';
import { Keyboard } from 'react-native';
import { editableQuantity, quantityText } from '../../domain/conversion/quantity';
import { convertLoad, findMaterial, QUANTITY_SYMBOLS } from '../../domain/conversion/weightVolume';
import { editableNumber } from '../../domain/numbers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Card } from '../cards';
import { CheckField, NumberField, problemText } from '../inputs';
import { MaterialField } from './MaterialField';

const EMPTY_FORM = { materialId: null, density: '', unit: 'tonnes', text: '', hazardous: false };

/** Converts one load. `onAdd({ materialId, m3, hazardous })` resolves to whether the tally took it. */
export const LoadForm = ({ onAdd }) => {
    const { t, language } = useText();
    const [form, setForm] = useState(EMPTY_FORM);
    const [wasRefused, setRefused] = useState(false);
    const [isAdding, setAdding] = useState(false);
    const change = (changes) => setForm((current) => ({ ...current, ...changes }));

    const { amounts, problems } = convertLoad(form, language);
    const material = findMaterial(form.materialId);
    const hazardous = form.hazardous || Boolean(material?.hazardous);
    const listedDensity = (listed) => (listed ? editableNumber(listed.density, language) : '');

    // An empty field is a fault only once something depends on it.
    const quantityProblem = wasRefused && amounts[form.unit]?.eq(0) ? { error: 'quantityZero' } : problems.quantity;
    const showsQuantityProblem = wasRefused || form.text !== '';
    const showsDensityProblem = form.density !== '' || Boolean(amounts.tonnes);
    let densityHint = form.density === '' ? t('tools.weight.densityHint') : undefined;
    if (material && form.density === listedDensity(material)) densityHint = t('tools.weight.indicative');

    // The tick belongs to its material. One that was made before any material is meant for the first.
    function pickMaterial(picked) {
        const materialId = picked?.id ?? null;
        const keepsTick = materialId === form.materialId || (form.materialId === null && form.density === '');
        change({ materialId, density: listedDensity(picked), hazardous: form.hazardous && keepsTick });
    }

    async function add() {
        const isLoad = Boolean(amounts.m3?.gt(0));
        setRefused(!isLoad);
        if (!isLoad) return;
        Keyboard.dismiss();
        setAdding(true);
        if (await onAdd({ materialId: form.materialId, m3: amounts.m3, hazardous }))
            change({ text: '', hazardous: form.hazardous && form.materialId !== null });
        setAdding(false);
    }

    const quantityField = (unit) => {
        const isTyped = unit === form.unit;
        const converted = amounts[unit] ? editableQuantity(amounts[unit], language) : '';
        return (
            <NumberField
                key={unit}
                label={t(`tools.weight.${unit}`)}
                suffix={QUANTITY_SYMBOLS[unit]}
                value={isTyped ? form.text : converted}
                error={isTyped && showsQuantityProblem ? problemText(t, quantityProblem, 'tools.refusals') : undefined}
                onChangeText={(text) => change({ unit, text })}
            />
        );
    };

    const otherUnit = Object.keys(QUANTITY_SYMBOLS).find((unit) => unit !== form.unit);
    useAnnouncement(amounts[otherUnit] && quantityText(amounts[otherUnit], QUANTITY_SYMBOLS[otherUnit], language));

    return (
        <Card>
            <MaterialField value={form.materialId} onPick={pickMaterial} />
            <NumberField
                label={t('tools.weight.density')}
                suffix="t/m³"
                value={form.density}
                hint={densityHint}
                error={showsDensityProblem ? problemText(t, problems.density, 'tools.refusals') : undefined}
                onChangeText={(density) => change({ density })}
            />
            {Object.keys(QUANTITY_SYMBOLS).map(quantityField)}
            <CheckField
                label={t('tools.weight.hazardous')}
                hint={material?.hazardous ? t('tools.weight.alwaysHazardous') : undefined}
                value={hazardous}
                onChange={(ticked) => change({ hazardous: ticked })}
            />
            <ActionButton icon="add" label={t('tools.weight.add')} busy={isAdding} onPress={add} />
        </Card>
    );
};
