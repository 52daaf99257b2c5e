import { useCallback, useRef, useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Copy, RecordNotice, Section } from '../common';
import { EntryCard } from './EntryCard';
import { SubstanceEditor } from './SubstanceEditor';
import { SubstancePicker } from './SubstancePicker';

/** The rows of a draft, with the sheets that add to them. `edit` comes from `useHazardDraft`. */
export const EntryList = ({ rows, edit, substances, insist }) => {
    const { t, language } = useText();
    const { confirm } = useFeedback();
    const [isPicking, setPicking] = useState(false);
    const [editing, setEditing] = useState(null);

    const ids = rows.map(({ substance }) => substance.id);
    // Enter walks down a report, from one concentration to the next.
    const inputs = useRef(new Map());
    const keepInput = useCallback((id, input) => void inputs.current.set(id, input), []);
    const focus = useCallback((id) => inputs.current.get(id)?.focus(), []);

    const openEditor = useCallback((source) => {
        setPicking(false);
        setEditing({ source });
    }, []);

    const saveSubstance = async (substance) => {
        if (!(await substances.save(substance))) return;
        edit.place(substance, editing.source?.id);
        setEditing(null);
    };

    const deleteSubstance = async () => {
        const { id, name } = editing.source;
        const isSure = await confirm({
            title: t('hazard.custom.deleteTitle', { name: name[language] }),
            message: t('hazard.custom.deleteMessage'),
            confirmLabel: t('common.delete'),
            destructive: true,
        });
        if (!isSure || !(await substances.remove(id))) return;
        edit.remove(id);
        setEditing(null);
    };

    return (
        <Section title={t('hazard.sections.substances')}>
            <Copy variant="caption" color="muted">
                {t('hazard.entry.hint')}
            </Copy>
            <RecordNotice record={substances.record} title={t('hazard.custom.unreadable')} />
            {rows.map((row, index) => (
                <EntryCard
                    key={row.substance.id}
                    row={row}
                    insist={insist}
                    onChange={edit.change}
                    onRemove={edit.remove}
                    onEdit={openEditor}
                    onInput={keepInput}
                    nextId={ids[index + 1]}
                    onNext={focus}
                />
            ))}
            <ActionButton
                variant={rows.length ? 'secondary' : 'primary'}
                icon="add"
                label={t('hazard.picker.title')}
                onPress={() => setPicking(true)}
            />
            <SubstancePicker
                visible={isPicking}
                known={substances.known}
                chosenIds={ids}
                onAdd={edit.add}
                onRemove={edit.remove}
                onEdit={openEditor}
                onCreate={() => openEditor()}
                onClose={() => setPicking(false)}
            />
            {editing && (
                <SubstanceEditor
                    source={editing.source}
                    onSave={saveSubstance}
                    onDelete={deleteSubstance}
                    onClose={() => setEditing(null)}
                />
            )}
        </Section>
    );
};
