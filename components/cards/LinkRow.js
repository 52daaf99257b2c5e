import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/tokens';
import { Touchable } from '../buttons/Touchable';
import { Copy } from '../common/Copy';
import { Glyph, GlyphCircle } from '../common/Glyph';
import { Card } from './Card';

/** A row of a `RowCard`: icon circle, title, subtitle, then `trailing` or a chevron. */
export const LinkRow = ({ icon, tone, title, subtitle, trailing, onPress, ...props }) => (
    <Touchable onPress={() => onPress()} style={styles.row} {...props}>
        {icon ? <GlyphCircle name={icon} tone={tone} /> : null}
        <View style={styles.texts}>
            <Copy variant="strong">{title}</Copy>
            {subtitle ? (
                <Copy variant="caption" color="muted">
                    {subtitle}
                </Copy>
            ) : null}
        </View>
        {trailing ?? <Glyph name="chevron-forward" color={colors.muted} />}
    </Touchable>
);

/** A white section with a hairline between its rows. */
export const RowCard = ({ children }) => (
    <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
                {index > 0 && <View style={styles.hairline} />}
                {child}
            </Fragment>
        ))}
    </Card>
);

const styles = StyleSheet.create({
    row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
    texts: { flex: 1 },
    card: { gap: 0, paddingVertical: space.xs },
    hairline: { height: 1, backgroundColor: colors.hairline },
});
