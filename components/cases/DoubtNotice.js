import { useState } from 'react';
import { usualReasonsForDoubt } from '../../domain/cases/doubts';
import { useText } from '../../hooks/useText';
import { Copy, Notice } from '../common';
import { ReasonChoices } from '../hazard/ReasonChoices';
import { BottomSheet } from '../modals';

/** A described doubt. `onMend` takes the field that mends it, and `onSettle` a reason, or null to open it again. */
export const DoubtNotice = ({ wasteCase, doubt: { kind, text, advice, mendedAt, reason }, onMend, onSettle }) => {
    const { t } = useText();
    const [isChoosing, setChoosing] = useState(false);

    if (reason) {
        return (
            <Notice
                tone="success"
                title={text}
                actions={[{ label: t('cases.review.reopen'), onPress: () => onSettle(null) }]}
            >
                {t('cases.review.reasonGiven', { reason })}
            </Notice>
        );
    }
    function settle(chosen) {
        setChoosing(false);
        onSettle(chosen);
    }
    const actions = [
        mendedAt && { label: t('cases.review.mend'), onPress: () => onMend(mendedAt) },
        { label: t('cases.review.giveReason'), onPress: () => setChoosing(true) },
    ];
    return (
        <>
            <Notice tone="warning" title={text} actions={actions.filter(Boolean)}>
                {advice}
            </Notice>
            <BottomSheet visible={isChoosing} title={t('cases.review.giveReason')} onClose={() => setChoosing(false)}>
                <Copy>{text}</Copy>
                <ReasonChoices
                    reasons={usualReasonsForDoubt(wasteCase, kind)}
                    label={t('cases.review.reasonPrints')}
                    onPick={settle}
                />
            </BottomSheet>
        </>
    );
};
