import { displayCode } from '../../domain/catalogue/entries';
import { choiceName } from '../../domain/classifier/wording';
import { useText } from '../../hooks/useText';
import { colors } from '../../utils/tokens';
import { LinkRow, RowCard } from '../cards';
import { Copy, Glyph, Section } from '../common';

/** One of the classifier's questions. `onAnswer` gets it with the tapped option, or with null if that was the chosen one. */
export const FollowUpCard = ({ question, onAnswer }) => {
    const { t, language } = useText();
    const { topic, options, chosen } = question;
    const wording = (option) =>
        topic === 'hazard'
            ? { title: t(`classifier.followUp.${option}`) }
            : { title: choiceName(option, t, language), subtitle: displayCode(option) };

    return (
        <Section title={t(`classifier.followUp.${topic}`)}>
            <RowCard>
                {options.map((option) => (
                    <LinkRow
                        key={option}
                        {...wording(option)}
                        role="radio"
                        aria-checked={option === chosen}
                        trailing={
                            <Glyph
                                name={option === chosen ? 'radio-button-on' : 'radio-button-off'}
                                color={colors.primary}
                            />
                        }
                        onPress={() => onAnswer(question, option === chosen ? null : option)}
                    />
                ))}
            </RowCard>
            {topic === 'hazard' && (
                <Copy variant="caption" color="muted">
                    {t('classifier.followUp.hazardHelp')}
                </Copy>
            )}
        </Section>
    );
};
