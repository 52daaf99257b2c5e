import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Image, Path, Rect, Svg, Text } from 'react-native-svg';
import { drawLabel, LABEL_SIZE } from '../../domain/labels/drawing';
import { useText } from '../../hooks/useText';
import { colors, shadows } from '../../utils/tokens';

const ELEMENTS = { circle: Circle, g: G, image: Image, path: Path, rect: Rect, text: Text };

function elementOf({ tag, props, text, children }, key) {
    const Element = ELEMENTS[tag];
    return (
        <Element key={key} {...props}>
            {text ?? children?.map(elementOf)}
        </Element>
    );
}

/** The very drawing that the PDF holds, on a sheet of A4. */
export const LabelPreview = memo(function LabelPreview({ draft, company }) {
    const { t, language } = useText();
    return (
        <View role="img" accessible aria-label={t('labels.preview')} style={styles.sheet}>
            <View style={styles.printed}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${LABEL_SIZE.width} ${LABEL_SIZE.height}`}>
                    {elementOf(drawLabel(draft, company, language))}
                </Svg>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    sheet: {
        width: '100%',
        maxWidth: 520,
        aspectRatio: 210 / 297,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surface,
        ...shadows.card,
    },
    printed: { width: `${LABEL_SIZE.width / 21}%`, aspectRatio: LABEL_SIZE.width / LABEL_SIZE.height },
});
