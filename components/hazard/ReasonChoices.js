import { useState } from 'react';
import { MAX_REASON_LENGTH, typedReason, usualReasonsFor } from '../../domain/hazard/reasons';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { RowCard } from '../cards';
import { Copy } from '../common';
import { TextField } from '../inputs';
import { DetailRow } from './DetailRow';

/** The usual reasons for a point or a choice, each one tap, and a field for any other. */
export const ReasonChoices = ({ subject, reasons = usualReasonsFor(subject), label, onPick }) => {
    const { t, language } = useText();
    const [text, setText] = useState('');
    return (
        <>
            <Copy variant="label" color="muted">
                {label ?? t('hazardPoints.reason.choose')}
            </Copy>
            {reasons.length > 0 && (
                <RowCard>
                    {reasons.map((reason) => (
                        <DetailRow key={reason.en} title={reason[language]} onPress={() => onPick(reason)} />
                    ))}
                </RowCard>
            )}
            <TextField
                label={t('hazardPoints.reason.own')}
                maxLength={MAX_REASON_LENGTH}
                value={text}
                onChangeText={setText}
            />
            {text.trim() !== '' && (
                <ActionButton label={t('hazardPoints.reason.record')} onPress={() => onPick(typedReason(text))} />
            )}
        </>
    );
};
