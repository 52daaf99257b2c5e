import { memo } from 'react';
import { describeAssessment } from '../../domain/hazard/describe';
import { useText } from '../../hooks/useText';
import { RowCard } from '../cards';
import { Copy, Section, Tag } from '../common';
import { DetailRow } from './DetailRow';
import { ResultRow, workingOf } from './ResultRow';

const popTone = ({ outcome, makesHazardous }) => {
    if (outcome === 'under') return 'neutral';
    return outcome === 'over' && makesHazardous ? 'danger' : 'warning';
};

/** The fifteen properties, the POP checks and the notes of an assessment. */
export const AssessmentDetails = memo(function AssessmentDetails({ assessment, onOpenResult }) {
    const { t, language } = useText();
    const { results, pops, warnings, facts } = describeAssessment(assessment, language);
    // The working shows where it matters, or when there is no tap to show it.
    const showsWorking = (outcome, { checks }) => !onOpenResult || (outcome !== 'notTriggered' && checks.length > 0);
    return (
        <>
            <Section title={t('hazard.sections.properties')}>
                <RowCard>
                    {results.map(({ hp, name, outcome, outcomeLabel, ...result }) => (
                        <ResultRow
                            key={hp}
                            {...{ hp, name, outcome, outcomeLabel }}
                            working={showsWorking(outcome, result) ? workingOf(t, result) : ''}
                            onOpen={onOpenResult}
                        />
                    ))}
                </RowCard>
            </Section>
            {pops.length > 0 && (
                <Section title={t('hazard.pops.title')}>
                    <RowCard>
                        {pops.map((pop) => (
                            <DetailRow
                                key={pop.name}
                                title={pop.name}
                                detail={t('hazard.figure', { value: pop.amount, limit: pop.limit })}
                                trailing={<Tag label={pop.outcomeLabel} tone={popTone(pop)} />}
                            />
                        ))}
                    </RowCard>
                </Section>
            )}
            <Section title={t('hazard.sections.notes')}>
                {[...warnings, ...facts].map((note) => (
                    <Copy key={note} variant="caption" color={warnings.includes(note) ? 'warning' : 'muted'}>
                        {note}
                    </Copy>
                ))}
            </Section>
        </>
    );
});
