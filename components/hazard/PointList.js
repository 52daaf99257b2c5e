import { memo } from 'react';
import { describePoints } from '../../domain/hazard/describePoints';
import { useText } from '../../hooks/useText';
import { RowCard } from '../cards';
import { Section } from '../common';
import { DetailRow } from './DetailRow';

const groupOf = ({ kind, reason }) => {
    if (reason) return 'closed';
    return kind === 'analysis' ? 'missing' : 'open';
};

const PointRow = memo(function PointRow({ pointKey, onOpen, ...texts }) {
    return <DetailRow {...texts} onPress={onOpen && (() => onOpen(pointKey))} />;
});

/** The points of an assessment in the given `groups`: `open`, `missing` or `closed`. */
export const PointList = memo(function PointList({ assessment, code, groups, onOpen }) {
    const { t, language } = useText();
    const points = describePoints(assessment, language, code);

    const rowOf = ({ key, kind, title, text, settledBy, reason }) => {
        const ending = reason ? t('hazardPoints.reason.given', { reason }) : kind !== 'analysis' && settledBy;
        return (
            <PointRow
                key={key}
                pointKey={key}
                title={kind === 'analysis' ? text : title}
                detail={[kind !== 'analysis' && text, ending].filter(Boolean).join(' ')}
                onOpen={onOpen}
            />
        );
    };
    return groups.map((group) => {
        const shown = points.filter((point) => groupOf(point) === group);
        return (
            shown.length > 0 && (
                <Section key={group} title={t(`hazardPoints.${group}`)}>
                    <RowCard>{shown.map(rowOf)}</RowCard>
                </Section>
            )
        );
    });
});
