import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { Card } from '../cards';
import { Bullets, Column, EmptyState, Section } from '../common';
import { AlternativeCard } from './AlternativeCard';
import { FollowUpCard } from './FollowUpCard';
import { ProposalCard } from './ProposalCard';

const DeadEnd = ({ icon, reason }) => {
    const { t } = useText();
    const open = useOpen();
    return (
        <EmptyState
            icon={icon}
            title={t(`classifier.${reason}`)}
            message={t(`classifier.${reason}Help`)}
            action={{ label: t('classifier.openGuide'), variant: 'secondary', onPress: () => open('ChoiceGuide') }}
        />
    );
};

/** What the classifier made of a description. Whichever code the user takes, the description travels with it. */
export const ClassifierOutcome = ({ outcome, onAnswer }) => {
    const { t, language } = useText();
    const open = useOpen();
    const { unavailable, text, state, result, followUp, chosen } = outcome;
    if (unavailable) return <DeadEnd icon="hardware-chip-outline" reason="unavailable" />;
    if (!result) return <DeadEnd icon="help-circle-outline" reason="noProposal" />;

    const { code, confidence, reasoning, alternatives } = result;
    const seed = {
        description: text,
        ...(state && { physicalState: state }),
        classification: { text, code, confidence, reasoning },
    };
    return (
        <Column gap="lg">
            <Section title={t('classifier.proposal')}>
                <ProposalCard
                    result={result}
                    onUse={() => open('CaseEditor', { seed: { ...seed, code } })}
                    onOpen={() => open('CodeDetail', { code, seed })}
                />
            </Section>
            {followUp && <FollowUpCard followUp={followUp} chosen={chosen} onAnswer={onAnswer} />}
            <Section title={t('classifier.why')}>
                <Card>
                    <Bullets items={reasoning[language].split('\n')} />
                </Card>
            </Section>
            {alternatives.length > 0 && (
                <Section title={t('classifier.alternatives')}>
                    {alternatives.map((alternative) => (
                        <AlternativeCard
                            key={alternative.code}
                            alternative={alternative}
                            onPress={() => open('CodeDetail', { code: alternative.code, seed })}
                        />
                    ))}
                </Section>
            )}
        </Column>
    );
};
