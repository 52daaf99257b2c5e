import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from '../../contexts/PaneContext';
import { useText } from '../../hooks/useText';
import { colors, gradient, radii, sizes, space } from '../../utils/tokens';
import { IconAction } from '../buttons/IconAction';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Column, Row } from './Layout';

export const PageHeader = memo(function PageHeader({
    title,
    subtitle,
    subtitleLines,
    icon,
    actions,
    onBack,
    hidesTitle,
    children,
}) {
    const { t } = useText();
    const navigation = useNavigation();
    const { top } = useSafeAreaInsets();
    const isDetail = usePane() === 'detail';

    if (hidesTitle && !children) return null;
    return (
        <LinearGradient colors={gradient} style={[styles.header, { paddingTop: top + space.md }]}>
            <Column style={styles.bounded}>
                <Row gap="md" style={hidesTitle && styles.hidden}>
                    {isDetail ? (
                        <IconAction
                            icon="chevron-back"
                            label={t('common.back')}
                            onPress={onBack ?? (() => navigation.goBack())}
                            onDark
                        />
                    ) : (
                        <View style={styles.badge}>
                            <Glyph name={icon} size={24} color={colors.onPrimary} />
                        </View>
                    )}
                    <View style={styles.titles}>
                        <Copy variant="title" color="onPrimary" role="heading" maxFontSizeMultiplier={1.4}>
                            {title}
                        </Copy>
                        {subtitle ? (
                            <Copy
                                variant="caption"
                                color="onPrimary"
                                numberOfLines={subtitleLines}
                                maxFontSizeMultiplier={1.4}
                            >
                                {subtitle}
                            </Copy>
                        ) : null}
                    </View>
                    {actions}
                </Row>
                {children}
            </Column>
        </LinearGradient>
    );
});

const styles = StyleSheet.create({
    header: {
        paddingBottom: space.lg,
        borderBottomLeftRadius: radii.header,
        borderBottomRightRadius: radii.header,
    },
    bounded: { width: '100%', maxWidth: sizes.readingWidth, alignSelf: 'center', paddingHorizontal: space.lg },
    badge: {
        width: sizes.touch,
        height: sizes.touch,
        borderRadius: radii.pill,
        backgroundColor: colors.veil,
        alignItems: 'center',
        justifyContent: 'center',
    },
    hidden: { display: 'none' },
    titles: { flex: 1 },
});
