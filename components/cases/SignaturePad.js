import { memo, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { strokePath, strokesOn, withNewStroke, withPoint } from '../../domain/cases/signature';
import { useText } from '../../hooks/useText';
import { colors, radii, space } from '../../utils/tokens';
import { Copy } from '../common';

const Stroke = memo(function Stroke({ points }) {
    return (
        <Path
            d={strokePath(points)}
            fill="none"
            stroke={colors.text}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
});

/** Fills the room it is given. `drawing` and `setDrawing` are state that starts as `BLANK_DRAWING`. */
export const SignaturePad = ({ drawing, setDrawing, error }) => {
    const { t } = useText();
    const [pad, setPad] = useState({ width: 0, height: 0 });

    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .withTestId('signature')
                .runOnJS(true)
                .minDistance(0)
                .maxPointers(1)
                .onBegin(({ x, y }) => setDrawing((current) => withNewStroke(current, pad, [x, y])))
                // Closing the keyboard resizes the pad, which must not happen under the finger.
                .onFinalize(() => Keyboard.dismiss())
                .onUpdate(({ x, y }) => setDrawing((current) => withPoint(current, [x, y]))),
        [pad, setDrawing],
    );

    return (
        <View style={[styles.frame, error && styles.invalid]}>
            <View style={styles.guide}>
                <Copy
                    key={error}
                    variant="caption"
                    color={error ? 'danger' : 'muted'}
                    role={error ? 'alert' : undefined}
                >
                    {error ?? t('cases.signature.prompt')}
                </Copy>
            </View>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={t('cases.signature.pad')}
                    collapsable={false}
                    onLayout={({ nativeEvent: { layout } }) => setPad({ width: layout.width, height: layout.height })}
                    style={styles.pad}
                >
                    <Svg width={pad.width} height={pad.height} style={styles.ink}>
                        {strokesOn(drawing, pad).map((points, index) => (
                            <Stroke key={index} points={points} />
                        ))}
                    </Svg>
                </View>
            </GestureDetector>
        </View>
    );
};

const styles = StyleSheet.create({
    pad: { flex: 1 },
    frame: {
        flex: 1,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.lg,
        backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.danger },
    guide: {
        position: 'absolute',
        top: '68%',
        left: space.xxl,
        right: space.xxl,
        alignItems: 'center',
        paddingTop: space.xs,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        pointerEvents: 'none',
    },
    ink: { position: 'absolute', pointerEvents: 'none' },
});
