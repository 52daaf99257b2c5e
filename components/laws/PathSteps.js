import { citationLabel } from '../../domain/laws/citations';
import { useText } from '../../hooks/useText';
import { colors, tones } from '../../utils/tokens';
import { ActionButton } from '../buttons';
import { Card, LinkRow, RowCard } from '../cards';
import { Announced, Column, Copy, Glyph, GlyphCircle, Row, Section } from '../common';
import { CitationLink } from './CitationLink';

const LegalBasis = ({ citations }) => {
    const { t, language } = useText();
    return (
        <Column gap="sm">
            <Copy variant="label" color="muted">
                {t('laws.paths.basis')}
            </Copy>
            {citations.map((citation) => (
                <CitationLink key={citationLabel(citation, language)} citation={citation} />
            ))}
        </Column>
    );
};

export const PathQuestion = ({ question, number, onAnswer }) => {
    const { t, language } = useText();
    return (
        <Announced text={question.text[language]}>
            <Card>
                <Copy variant="label" color="primary">
                    {t('laws.paths.question', { number })}
                </Copy>
                <Copy variant="heading" role="heading" aria-level={2}>
                    {question.text[language]}
                </Copy>
                <Copy color="muted">{question.help[language]}</Copy>
                <Row gap="md">
                    {['yes', 'no'].map((answer) => (
                        <Column key={answer} grow>
                            <ActionButton label={t(`common.${answer}`)} onPress={() => onAnswer(answer)} />
                        </Column>
                    ))}
                </Row>
                <LegalBasis citations={question.citations} />
            </Card>
        </Announced>
    );
};

export const PathOutcome = ({ outcome }) => {
    const { t, language } = useText();
    return (
        <Announced text={outcome.title[language]}>
            <Card>
                <Row gap="md">
                    <GlyphCircle name={tones[outcome.tone].icon} tone={outcome.tone} />
                    <Column gap="xs" grow>
                        <Copy variant="label" color="muted">
                            {t('laws.paths.outcome')}
                        </Copy>
                        <Copy variant="heading" role="heading" aria-level={2}>
                            {outcome.title[language]}
                        </Copy>
                    </Column>
                </Row>
                <Copy selectable>{outcome.reasoning[language]}</Copy>
                <LegalBasis citations={outcome.citations} />
            </Card>
        </Announced>
    );
};

/** The answers so far. A tap returns to that question. */
export const PathTrail = ({ answered, onReturnTo }) => {
    const { t, language } = useText();
    return (
        <Section title={t('laws.paths.answers')}>
            <RowCard>
                {answered.map(({ question, answer }, index) => (
                    <LinkRow
                        key={question.text.en}
                        title={`${t('laws.paths.question', { number: index + 1 })}: ${t(`common.${answer}`)}`}
                        subtitle={question.text[language]}
                        trailing={<Glyph name="arrow-undo-outline" color={colors.muted} />}
                        onPress={() => onReturnTo(index)}
                    />
                ))}
            </RowCard>
        </Section>
    );
};
