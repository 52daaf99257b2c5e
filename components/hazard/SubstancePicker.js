import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { namedChoice, searchChoices } from '../../domain/hazard/search';
import { SUBSTANCE_GROUPS } from '../../domain/hazard/substance';
import { useText } from '../../hooks/useText';
import { ActionButton, Chip, ChipStrip, IconAction } from '../buttons';
import { Column, Copy, Row } from '../common';
import { CheckField } from '../inputs';
import { BottomSheet } from '../modals';
import { TickList } from './TickList';

// A report lists these families whole.
const WHOLE_GROUPS = ['pah', 'btex'];

const idOf = ({ id }) => id;

const ChoiceRow = memo(function ChoiceRow({
    choice: { id, name, cas, kind, fields },
    isChosen,
    onAdd,
    onRemove,
    onEdit,
}) {
    const { t, language } = useText();
    const tick = (
        <CheckField
            label={name[language]}
            hint={[kind === 'custom' && t('hazard.custom.tag'), cas && `CAS ${cas}`].filter(Boolean).join(' · ')}
            value={isChosen}
            onChange={(isTicked) => (isTicked ? onAdd([fields]) : onRemove(id))}
        />
    );
    if (kind !== 'custom') return tick;
    return (
        <Row>
            <Column grow>{tick}</Column>
            <IconAction
                icon="create-outline"
                label={t('hazard.custom.edit', { name: name[language] })}
                onPress={() => onEdit(fields.substance)}
            />
        </Row>
    );
});

const GroupChips = memo(function GroupChips({ group, onLook }) {
    const { t } = useText();
    return (
        <ChipStrip>
            {SUBSTANCE_GROUPS.map((id) => (
                <Chip
                    key={id}
                    role="checkbox"
                    label={t(`hazard.groups.${id}`)}
                    selected={id === group}
                    onPress={() => onLook('', id === group ? null : id)}
                />
            ))}
        </ChipStrip>
    );
});

const Choices = ({ customs, chosenIds, onAdd, onRemove, onEdit, isSingle }) => {
    const { t } = useText();
    const [query, setQuery] = useState('');
    const [group, setGroup] = useState(null);
    const [isUnmatched, setUnmatched] = useState(false);
    const searched = useDeferredValue(query);
    const found = useMemo(
        () => searchChoices(customs, searched).filter((choice) => !group || choice.group === group),
        [customs, searched, group],
    );
    const unchosen = found.filter(({ id, kind }) => kind === 'substance' && !chosenIds.includes(id));

    const look = useCallback((text, inGroup) => {
        setQuery(text);
        setGroup(inGroup);
        setUnmatched(false);
    }, []);

    const takeNamedChoice = () => {
        const choice = namedChoice(customs, query);
        if (!choice) return setUnmatched(query.trim() !== '');
        onAdd([choice.fields]);
        return look('', null);
    };

    const renderChoice = useCallback(
        ({ item }) => (
            <ChoiceRow choice={item} isChosen={chosenIds.includes(item.id)} {...{ onAdd, onRemove, onEdit }} />
        ),
        [chosenIds, onAdd, onRemove, onEdit],
    );

    return (
        <TickList
            label={t('hazard.picker.search')}
            query={query}
            onQuery={(text) => look(text, null)}
            onSubmit={takeNamedChoice}
            filters={
                <Column>
                    <GroupChips group={group} onLook={look} />
                    {isUnmatched && (
                        <Copy variant="caption" color="warning" role="alert">
                            {t('hazard.picker.noExactMatch')}
                        </Copy>
                    )}
                    {!isSingle && WHOLE_GROUPS.includes(group) && unchosen.length > 1 && (
                        <ActionButton
                            variant="secondary"
                            compact
                            icon="checkmark-done"
                            label={t('hazard.picker.addAll', { total: unchosen.length })}
                            onPress={() => onAdd(unchosen.map(({ fields }) => fields))}
                        />
                    )}
                </Column>
            }
            data={found}
            keyExtractor={idOf}
            renderItem={renderChoice}
        />
    );
};

/** Ticks parameters and custom substances in and out of the table. With `isSingle` it picks one, for an existing row. */
export const SubstancePicker = ({ onClose, onCreate, ...choices }) => {
    const { t } = useText();
    const footer = (
        <Row>
            <ActionButton variant="secondary" grow label={t('hazard.custom.create')} onPress={onCreate} />
            <ActionButton grow label={t('hazard.picker.done', { total: choices.chosenIds.length })} onPress={onClose} />
        </Row>
    );
    return (
        <BottomSheet
            visible
            title={t(choices.isSingle ? 'hazard.row.reassign' : 'hazard.picker.title')}
            onClose={onClose}
            scroll={false}
            footer={choices.isSingle ? null : footer}
        >
            <Choices {...choices} />
        </BottomSheet>
    );
};
