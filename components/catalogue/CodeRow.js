import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../utils/tokens';
import { Card } from '../cards';
import { Glyph } from '../common';
import { CodeSummary } from './CodeSummary';

/** `onPress` receives the code. */
export const CodeRow = memo(function CodeRow({ entry, selected, onPress }) {
    return (
        <Card selected={selected} onPress={() => onPress(entry.code)} style={styles.card}>
            <CodeSummary entry={entry} grow />
            <Glyph name="chevron-forward" color={colors.muted} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
