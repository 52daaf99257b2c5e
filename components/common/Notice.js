import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useText } from '../../hooks/useText';
import { radii, space, tones } from '../../utils/tokens';
import { ActionButton } from '../buttons/ActionButton';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Column, Row } from './Layout';

/** A tinted banner. `actions` is a list of `{ label, onPress }`. */
export const Notice = ({ tone = 'info', icon, title, actions = [], children }) => {
    const { ink, fill, icon: toneIcon } = tones[tone];
    useAnnouncement(tone === 'danger' && [title, children].filter((part) => typeof part === 'string').join('. '));
    return (
        <View style={[styles.notice, { backgroundColor: fill }]} role={tone === 'danger' ? 'alert' : undefined}>
            <Glyph name={icon ?? toneIcon} color={ink} />
            <Column gap="xs" grow>
                {title ? (
                    <Copy variant="strong" style={{ color: ink }}>
                        {title}
                    </Copy>
                ) : null}
                {children ? <Copy variant="caption">{children}</Copy> : null}
                {actions.length > 0 && (
                    <Row wrap>
                        {actions.map((action) => (
                            <ActionButton key={action.label} variant="secondary" compact {...action} />
                        ))}
                    </Row>
                )}
            </Column>
        </View>
    );
};

export const ResponsibilityNotice = memo(function ResponsibilityNotice() {
    const { t } = useText();
    return (
        <Notice tone="neutral" icon="shield-checkmark-outline">
            {t('common.responsibility')}
        </Notice>
    );
});

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radii.md },
});
