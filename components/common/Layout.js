import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/tokens';
import { Copy } from './Copy';
import { stylesFrom } from './stylesFrom';

export const Column = ({ gap = 'md', grow, style, ...props }) => (
    <View style={[gaps[gap], grow && styles.grow, style]} {...props} />
);

export const Row = ({ gap = 'sm', wrap, style, ...props }) => (
    <View style={[styles.row, gaps[gap], wrap && styles.wrap, style]} {...props} />
);

/** Between a list's rows. A `gap` would belong to no row, and a list whose window ends there draws all of them. */
export const RowGap = memo(function RowGap() {
    return <View style={styles.rowGap} />;
});

export const Section = ({ title, children }) => (
    <Column gap="sm">
        <Copy variant="heading" role="heading" aria-level={2}>
            {title}
        </Copy>
        {children}
    </Column>
);

/** A read-only value under its label. */
export const Fact = ({ label, children }) => (
    <View>
        <Copy variant="label" color="muted">
            {label}
        </Copy>
        <Copy selectable>{children}</Copy>
    </View>
);

export const Bullets = ({ items }) => (
    <Column gap="xs">
        {items.map((item) => (
            <Row key={item} style={styles.bullet}>
                <Copy color="primary" aria-hidden style={styles.dot}>
                    •
                </Copy>
                <Copy style={styles.grow}>{item}</Copy>
            </Row>
        ))}
    </Column>
);

const gaps = stylesFrom(space, (gap) => ({ gap }));

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    rowGap: { height: space.sm },
    wrap: { flexWrap: 'wrap' },
    grow: { flex: 1 },
    bullet: { alignItems: 'flex-start' },
    dot: { flexShrink: 0 },
});
