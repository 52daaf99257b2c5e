import { useState } from 'react';
import { searchSubstances, settledMatch } from '../../domain/hazard/library';
import { SUBSTANCE_GROUPS } from '../../domain/hazard/substance';
import { useText } from '../../hooks/useText';
import { ActionButton, Chip, ChipStrip, IconAction } from '../buttons';
import { Column, Row } from '../common';
import { CheckField } from '../inputs';
import { BottomSheet } from '../modals';
import { TickList } from './TickList';

// A report lists these families whole. Metals are left out: each needs one compound chosen for it.
const WHOLE_GROUPS = ['pah', 'chlorinatedSolvent', 'btex'];

const Choices = ({ known, chosenIds, onAdd, onRemove, onEdit }) => {
    const { t, language } = useText();
    const [query, setQuery] = useState('');
    const [group, setGroup] = useState(null);
    const found = searchSubstances(known, query, language).filter((substance) => !group || substance.group === group);
    const unchosen = found.filter(({ id }) => !chosenIds.includes(id));

    const search = (text) => {
        setQuery(text);
        setGroup(null);
    };
    const filter = (tapped) => {
        setQuery('');
        setGroup(tapped === group ? null : tapped);
    };

    // Among several compounds of an element, the choice is the technician's.
    const takeSettledMatch = () => {
        const match = settledMatch(found, query);
        if (!match) return;
        onAdd([match]);
        setQuery('');
    };

    const renderSubstance = ({ item: substance }) => {
        const name = substance.name[language];
        const facts = [
            substance.custom && t('hazard.custom.tag'),
            substance.cas && `CAS ${substance.cas}`,
            substance.classification.map(({ h }) => h).join(' '),
        ];
        return (
            <Row>
                <Column grow>
                    <CheckField
                        label={name}
                        hint={facts.filter(Boolean).join(' · ')}
                        value={chosenIds.includes(substance.id)}
                        onChange={(isTicked) => (isTicked ? onAdd([substance]) : onRemove(substance.id))}
                    />
                </Column>
                {substance.custom && (
                    <IconAction
                        icon="create-outline"
                        label={t('hazard.custom.edit', { name })}
                        onPress={() => onEdit(substance)}
                    />
                )}
            </Row>
        );
    };

    return (
        <TickList
            label={t('hazard.picker.search')}
            query={query}
            onQuery={search}
            onSubmit={takeSettledMatch}
            filters={
                <Column>
                    <ChipStrip>
                        {SUBSTANCE_GROUPS.map((id) => (
                            <Chip
                                key={id}
                                role="checkbox"
                                label={t(`hazard.groups.${id}`)}
                                selected={id === group}
                                onPress={() => filter(id)}
                            />
                        ))}
                    </ChipStrip>
                    {WHOLE_GROUPS.includes(group) && unchosen.length > 1 && (
                        <ActionButton
                            variant="secondary"
                            compact
                            icon="checkmark-done"
                            label={t('hazard.picker.addAll', { total: unchosen.length })}
                            onPress={() => onAdd(unchosen)}
                        />
                    )}
                </Column>
            }
            data={found}
            keyExtractor={({ id }) => id}
            renderItem={renderSubstance}
        />
    );
};

export const SubstancePicker = ({ visible, onClose, onCreate, ...choices }) => {
    const { t } = useText();
    const footer = (
        <Row>
            <ActionButton variant="secondary" grow label={t('hazard.custom.create')} onPress={onCreate} />
            <ActionButton grow label={t('hazard.picker.done', { total: choices.chosenIds.length })} onPress={onClose} />
        </Row>
    );
    return (
        <BottomSheet
            visible={visible}
            title={t('hazard.picker.title')}
            onClose={onClose}
            scroll={false}
            footer={footer}
        >
            <Choices {...choices} />
        </BottomSheet>
    );
};
