import { memo } from 'react';
import { colors } from '../../utils/tokens';
import { Card } from '../cards';
import { Column, Glyph, Row } from '../common';
import { CodeSummary } from './CodeSummary';

/** `onPress` receives the code. */
export const CodeRow = memo(function CodeRow({ entry, selected, onPress }) {
    return (
        <Card selected={selected} onPress={() => onPress(entry.code)}>
            <Row>
                <Column grow>
                    <CodeSummary entry={entry} />
                </Column>
                <Glyph name="chevron-forward" color={colors.muted} />
            </Row>
        </Card>
    );
});
