import { findEntry } from '../../domain/catalogue/entries';
import { useText } from '../../hooks/useText';
import { colors } from '../../utils/tokens';
import { Card } from '../cards';
import { CodeSummary } from '../catalogue';
import { Column, Copy, Glyph, Row } from '../common';

export const AlternativeCard = ({ alternative, onPress }) => {
    const { language } = useText();
    return (
        <Card onPress={onPress}>
            <Row>
                <Column gap="sm" grow>
                    <CodeSummary entry={findEntry(alternative.code)} />
                    <Copy variant="caption" color="muted">
                        {alternative.reasoning[language]}
                    </Copy>
                </Column>
                <Glyph name="chevron-forward" color={colors.muted} />
            </Row>
        </Card>
    );
};
