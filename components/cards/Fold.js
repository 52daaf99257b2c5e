import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../utils/tokens';
import { Glyph } from '../common/Glyph';
import { Column } from '../common/Layout';
import { Card } from './Card';
import { LinkRow } from './LinkRow';

/** A card that opens on a tap. It also opens when `reveal` turns true, as for an error inside it. */
export const Fold = ({ title, subtitle, icon, reveal = false, children }) => {
    const [isOpen, setOpen] = useState(reveal);
    const [revealed, setRevealed] = useState(reveal);
    if (reveal !== revealed) {
        setRevealed(reveal);
        if (reveal) setOpen(true);
    }

    return (
        <Card style={styles.card}>
            <LinkRow
                icon={icon}
                title={title}
                subtitle={subtitle}
                aria-expanded={isOpen}
                trailing={<Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} color={colors.muted} />}
                onPress={() => setOpen(!isOpen)}
            />
            {isOpen && <Column style={styles.body}>{children}</Column>}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: space.xs },
    body: { paddingTop: space.xs, paddingBottom: space.md },
});
