import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayCode } from '../../domain/catalogue/entries';
import { useText } from '../../hooks/useText';
import { colors, radii, space } from '../../utils/tokens';
import { Card } from '../cards';
import { Copy, Glyph } from '../common';

const chevronFor = (expanded) => {
    if (expanded === undefined) return 'chevron-forward';
    return expanded ? 'chevron-up' : 'chevron-down';
};

/** A chapter or subchapter. Pass `expanded` where it unfolds in place. */
export const HeadingRow = memo(function HeadingRow({ heading, expanded, onPress }) {
    const { language } = useText();
    const isChapter = heading.code.length === 2;
    return (
        <Card aria-expanded={expanded} onPress={() => onPress(heading.code)} style={styles.card}>
            <View style={[styles.number, isChapter && styles.chapterNumber]}>
                <Copy variant={isChapter ? 'strong' : 'label'} color={isChapter ? 'onPrimary' : 'primary'}>
                    {displayCode(heading.code)}
                </Copy>
            </View>
            <Copy variant={expanded ? 'strong' : 'body'} style={styles.wording}>
                {heading.description[language]}
            </Copy>
            <Glyph name={chevronFor(expanded)} color={colors.muted} />
        </Card>
    );
});

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: space.md - 2 },
    number: {
        minWidth: 40,
        minHeight: 40,
        paddingHorizontal: space.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.tint,
        alignItems: 'center',
        justifyContent: 'center',
    },
    chapterNumber: { backgroundColor: colors.primary },
    wording: { flex: 1 },
});
