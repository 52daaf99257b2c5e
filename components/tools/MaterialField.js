import { useState } from 'react';
import { quantityText } from '../../domain/conversion/quantity';
import { findMaterial, MATERIALS } from '../../domain/conversion/weightVolume';
import { useText } from '../../hooks/useText';
import { LinkRow, RowCard } from '../cards';
import { Copy } from '../common';
import { FieldFrame, PickerBox } from '../inputs';
import { BottomSheet } from '../modals';

export const materialName = (id, { t, language }) => findMaterial(id)?.name[language] ?? t('tools.weight.custom');

/** `value` is a material's id, or null for another material. `onPick` receives the material, or null. */
export const MaterialField = ({ value, onPick }) => {
    const { t, language } = useText();
    const [isChoosing, setChoosing] = useState(false);
    const label = t('tools.weight.material');
    const name = materialName(value, { t, language });

    function pick(material) {
        setChoosing(false);
        onPick(material);
    }

    return (
        <FieldFrame label={label}>
            <PickerBox label={`${label}: ${name}`} icon="chevron-down" onPress={() => setChoosing(true)}>
                <Copy>{name}</Copy>
            </PickerBox>
            <BottomSheet visible={isChoosing} title={label} onClose={() => setChoosing(false)}>
                <RowCard>
                    <LinkRow
                        title={t('tools.weight.custom')}
                        subtitle={t('tools.weight.customHint')}
                        onPress={() => pick(null)}
                    />
                    {MATERIALS.map((material) => (
                        <LinkRow
                            key={material.id}
                            title={material.name[language]}
                            subtitle={t('tools.weight.listed', {
                                density: quantityText(material.density, 't/m³', language),
                            })}
                            onPress={() => pick(material)}
                        />
                    ))}
                </RowCard>
            </BottomSheet>
        </FieldFrame>
    );
};
