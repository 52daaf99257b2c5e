import { memo } from 'react';
import { Tag } from '../common';
import { DetailRow } from './DetailRow';

const TONES = { triggered: 'danger', testNeeded: 'warning', notTriggered: 'neutral' };

/** Why a described result came out as it did: its reason, then each rule with its figure and substances. */
export const workingOf = (t, { reason, checks }) =>
    [
        reason,
        ...checks.flatMap(({ rule, figure, contributors }) => [
            t('hazard.result.rule', { rule }),
            figure && t('hazard.result.value', { figure }),
            contributors && t('hazard.result.contributors', { contributors }),
        ]),
    ]
        .filter(Boolean)
        .join('\n');

/** One property. It takes texts, so that a recalculation redraws only the properties that changed. */
export const ResultRow = memo(function ResultRow({ hp, name, outcome, outcomeLabel, working, onOpen }) {
    return (
        <DetailRow
            testID={hp}
            title={`${hp} ${name}`}
            trailing={<Tag label={outcomeLabel} tone={TONES[outcome]} />}
            detail={working}
            onPress={onOpen && (() => onOpen(hp))}
        />
    );
});
