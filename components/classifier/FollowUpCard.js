import { headingLine } from '../../domain/catalogue/codeSheet';
import { useText } from '../../hooks/useText';
import { colors } from '../../utils/tokens';
import { LinkRow, RowCard } from '../cards';
import { Copy, Glyph, Section } from '../common';

/** The classifier's one question. `onAnswer` receives the tapped option, or null when the chosen one is tapped again. */
export const FollowUpCard = ({ followUp: { topic, options }, chosen, onAnswer }) => {
    const { t, language } = useText();
    const wording = (option) =>
        topic === 'origin'
            ? { title: t(`classifier.chapters.c${option.slice(0, 2)}`), subtitle: headingLine(option, language) }
            : { title: t(`classifier.followUp.${option}`) };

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
                        onPress={() => onAnswer(option === chosen ? null : option)}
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
