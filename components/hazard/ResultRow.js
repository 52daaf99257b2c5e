import { useText } from '../../hooks/useText';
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

/** One property. Its working shows when it matters, or when there is no tap to show it. */
export const ResultRow = ({ result, onOpen }) => {
    const { t } = useText();
    const { hp, name, outcome, outcomeLabel } = result;
    const showsWorking = !onOpen || (outcome !== 'notTriggered' && result.checks.length > 0);
    return (
        <DetailRow
            testID={hp}
            title={`${hp} ${name}`}
            trailing={<Tag label={outcomeLabel} tone={TONES[outcome]} />}
            detail={showsWorking ? workingOf(t, result) : ''}
            onPress={onOpen && (() => onOpen(hp))}
        />
    );
};
