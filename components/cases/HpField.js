import { useState } from 'react';
import { usualHpsOf } from '../../domain/cases/usualHps';
import { findEntry } from '../../domain/catalogue/entries';
import { HP_CODES } from '../../domain/hazard/properties';
import { useText } from '../../hooks/useText';
import { Chip } from '../buttons';
import { Row } from '../common';
import { FieldFrame } from '../inputs';

/** HP chips by name. Those that are ticked or usual for the `code` show first, and the rest on a tap. */
export const HpField = ({ code, value, onChange, ...frame }) => {
    const { t } = useText();
    const [isExpanded, setExpanded] = useState(false);
    // A chip that was just unticked stays in its place.
    const [touched, setTouched] = useState([]);
    const usual = usualHpsOf(code);
    const showsAll = isExpanded || (findEntry(code)?.hazardous && usual.length === 0);
    const shown = HP_CODES.filter((hp) => showsAll || [usual, value, touched].some((hps) => hps.includes(hp)));

    function toggle(tapped) {
        setTouched([...touched, tapped]);
        onChange(HP_CODES.filter((hp) => value.includes(hp) !== (hp === tapped)));
    }

    return (
        <FieldFrame {...frame} hint={usual.length > 0 && t('cases.editor.usualHps', { hps: usual.join(', ') })}>
            <Row wrap role="group" aria-label={frame.label}>
                {shown.map((hp) => (
                    <Chip
                        key={hp}
                        role="checkbox"
                        label={`${hp} ${t(`hazard.names.${hp}`)}`}
                        selected={value.includes(hp)}
                        onPress={() => toggle(hp)}
                    />
                ))}
                {!showsAll && <Chip icon="add" label={t('cases.editor.allHps')} onPress={() => setExpanded(true)} />}
            </Row>
        </FieldFrame>
    );
};
