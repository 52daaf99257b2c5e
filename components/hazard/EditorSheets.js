import { useFeedback } from '../../contexts/FeedbackContext';
import { describePoints } from '../../domain/hazard/describePoints';
import { rowName } from '../../domain/hazard/describeRows';
import { KNOWN_PRODUCTS } from '../../domain/hazard/hydrocarbons';
import { compoundsFor, substanceById } from '../../domain/hazard/library';
import { isBlank } from '../../domain/hazard/rows';
import { choiceIdOf } from '../../domain/hazard/search';
import { useText } from '../../hooks/useText';
import { PointSheet } from './PointSheet';
import { ResultSheet } from './ResultSheet';
import { RowSheet } from './RowSheet';
import { SubstanceChoiceSheet } from './SubstanceChoiceSheet';
import { SubstanceEditor } from './SubstanceEditor';
import { SubstancePicker } from './SubstancePicker';

/** The one open `sheet` of the editor: `{ type }` with the `rowId`, `pointKey`, `hp` or `source` that it is about. */
export const EditorSheets = ({ sheet, show, work, draft, assessment, code, substances }) => {
    const { t, language } = useText();
    const { confirm, offerUndo } = useFeedback();
    const row = draft.rows.find(({ id }) => id === sheet.rowId);
    const wasteRows = draft.rows.filter(({ basis }) => basis !== 'eluate');
    const onClose = () => show(null);
    const closing =
        (edit) =>
        (...values) => {
            onClose();
            edit(...values);
        };
    const changeRow = closing((fields) => work.edit.changeRow(row.id, fields));

    async function remove(removed) {
        const index = draft.rows.indexOf(removed);
        work.edit.removeRow(removed.id);
        if (isBlank(removed)) return;
        if (await offerUndo(t('hazard.row.removed', { name: rowName(removed, language) })))
            work.edit.restoreRow(removed, index);
    }

    async function saveSubstance(substance) {
        if (!(await substances.save(substance))) return;
        onClose();
        if (sheet.source?.custom) work.edit.updateSubstance(substance);
        else if (row) work.edit.changeRow(row.id, { substance, reason: null });
        else work.edit.addRows([{ substance }]);
    }

    async function deleteSubstance() {
        const { id, name } = sheet.source;
        const isSure = await confirm({
            title: t('hazard.custom.deleteTitle', { name: name[language] }),
            message: t('hazard.custom.deleteMessage'),
            confirmLabel: t('common.delete'),
            destructive: true,
        });
        if (isSure && (await substances.remove(id))) onClose();
    }

    const setOrigin = closing((hydrocarbonOrigin) => work.edit.set({ hydrocarbonOrigin }));
    const sheets = {
        point: () => {
            const point =
                assessment && describePoints(assessment, language, code).find(({ key }) => key === sheet.pointKey);
            return point && <PointSheet {...{ work, point, show, onClose }} />;
        },
        result: () => <ResultSheet {...{ work, assessment, onClose }} hp={sheet.hp} />,
        row: () =>
            row && <RowSheet {...{ work, row, assessment, show, onClose }} onRemove={closing(() => remove(row))} />,
        compound: () => (
            <SubstanceChoiceSheet
                title={t('hazard.row.chooseCompoundOf', { name: rowName(row, language) })}
                options={compoundsFor(row.parameterId, substances.known).map((substance) => ({ substance }))}
                reset={
                    row.substance && {
                        label: t('hazard.row.useDefault'),
                        onPress: () => changeRow({ substance: null, reason: null }),
                    }
                }
                onChoose={(substance, reason) => changeRow({ substance, reason })}
                onClose={onClose}
            />
        ),
        origin: () => (
            <SubstanceChoiceSheet
                title={t('hazard.origin.title')}
                options={[
                    ...KNOWN_PRODUCTS.map((id) => ({ substance: substanceById(id) })),
                    { substance: null, label: t('hazard.origin.vegetable') },
                ]}
                reset={{ label: t('hazard.origin.unknown'), onPress: () => setOrigin(null) }}
                onChoose={(substance, reason) => setOrigin({ substance, reason })}
                onClose={onClose}
            />
        ),
        substance: () => (
            <SubstanceEditor
                source={sheet.source ?? undefined}
                name={row && rowName(row, language)}
                onSave={saveSubstance}
                onDelete={deleteSubstance}
                onClose={onClose}
            />
        ),
        picker: () => (
            <SubstancePicker
                customs={substances.record.value}
                isSingle={Boolean(row)}
                chosenIds={row ? [] : wasteRows.map(choiceIdOf)}
                onAdd={row ? ([fields]) => changeRow({ ...fields, reason: null }) : work.edit.addRows}
                onRemove={(id) => remove(wasteRows.find((one) => choiceIdOf(one) === id))}
                onEdit={(source) => show({ type: 'substance', source })}
                onCreate={() => show({ type: 'substance' })}
                onClose={onClose}
            />
        ),
    };
    return sheets[sheet.type]();
};
