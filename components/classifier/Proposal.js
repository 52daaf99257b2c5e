import { caseSeedOf } from '../../domain/classifier/enquiry';
import { useOpen } from '../../hooks/useOpen';
import { useText } from '../../hooks/useText';
import { Card } from '../cards';
import { Bullets, Column, Notice, Section } from '../common';
import { AlternativeCard } from './AlternativeCard';
import { FollowUpCard } from './FollowUpCard';
import { ProposalCard } from './ProposalCard';

/** The result for one waste. Whichever code the user takes, the description travels with it. */
export const Proposal = ({ result, text, state, answers, onAnswer }) => {
    const { t, language } = useText();
    const open = useOpen();
    const { code, reasoning, alternatives, followUp, figures } = result;
    const seed = caseSeedOf(result, text, state);
    const assess = () => open('HpAssessment', { seed: JSON.stringify({ ...seed, code, rows: figures }) });

    return (
        <Column gap="lg">
            <Section title={t('classifier.proposal')}>
                <ProposalCard
                    result={result}
                    onUse={() => open('CaseEditor', { seed: { ...seed, code } })}
                    onOpen={() => open('CodeDetail', { code, seed })}
                />
            </Section>
            {[...answers, ...(followUp ? [followUp] : [])].map((question) => (
                <FollowUpCard key={question.topic} question={question} onAnswer={onAnswer} />
            ))}
            {figures.length > 0 && (
                <Notice
                    icon="flask-outline"
                    title={t('classifier.figures.title')}
                    actions={[{ label: t('classifier.figures.carry'), onPress: assess }]}
                >
                    {t('classifier.figures.help')}
                </Notice>
            )}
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
