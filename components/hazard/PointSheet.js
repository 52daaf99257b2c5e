import { rowName } from '../../domain/hazard/describeRows';
import { usualReason } from '../../domain/hazard/reasons';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Copy } from '../common';
import { BottomSheet } from '../modals';
import { ReasonChoices } from './ReasonChoices';

const SETTLED_BY_COMPOUND = ['compound', 'chromate'];
const SETTLED_BY_TEST = ['test', 'flashPoint', 'extremePh'];

/** A described point: what would settle it, the way there, and the reasons that close it. */
export const PointSheet = ({ work, point, show, onClose }) => {
    const { t, language } = useText();
    const { kind, hps, rowIds, reason } = point;
    const closing = (edit) => (value) => {
        edit(value);
        onClose();
    };
    const settle = closing((given) => work.edit.settle(point, given));
    const button = (label, onPress) => <ActionButton key={label} variant="secondary" label={label} onPress={onPress} />;
    const compoundRows = work
        .getState()
        .draft.rows.filter(({ id }) => SETTLED_BY_COMPOUND.includes(kind) && rowIds.includes(id));

    return (
        <BottomSheet visible title={point.title} onClose={onClose}>
            <Copy>{point.text}</Copy>
            <Copy variant="strong">{reason ? t('hazardPoints.reason.given', { reason }) : point.settledBy}</Copy>
            {reason ? (
                button(t('hazardPoints.reason.reopen'), () => settle(null))
            ) : (
                <>
                    {kind === 'markerHigh' &&
                        button(
                            t('hazardPoints.assign'),
                            closing(() => work.edit.judge('HP7', true, usualReason('marker'))),
                        )}
                    {compoundRows.map((row) =>
                        button(t('hazard.row.chooseCompoundOf', { name: rowName(row, language) }), () =>
                            show({ type: 'compound', rowId: row.id }),
                        ),
                    )}
                    {SETTLED_BY_TEST.includes(kind) &&
                        hps.map((hp) => button(t('hazardPoints.judge', { hp }), () => show({ type: 'result', hp })))}
                    <ReasonChoices subject={point} label={t('hazardPoints.reason.close')} onPick={settle} />
                </>
            )}
        </BottomSheet>
    );
};
