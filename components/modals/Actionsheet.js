import { createActionsheet } from '@gluestack-ui/actionsheet';
import { useEffect, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors } from '../../utils/tokens';

const GLIDE = { duration: 200, useNativeDriver: Platform.OS !== 'web' };

function useGlide(from, toValue) {
    const [value] = useState(() => new Animated.Value(from));
    useEffect(() => {
        Animated.timing(value, { ...GLIDE, toValue }).start();
    }, [value, toValue]);
    return value;
}

const Backdrop = (props) => (
    <Pressable {...props} style={styles.backdrop}>
        <Animated.View style={[styles.shade, { opacity: useGlide(0, 0.5) }]} />
    </Pressable>
);

/** gluestack measures the sheet, and says where it starts and where it comes to rest. */
const Content = ({ initial, animate, exit: _exit, transition: _transition, style, ...props }) => (
    <Animated.View {...props} style={[style, { transform: [{ translateY: useGlide(initial.y, animate.y) }] }]} />
);

/** gluestack's sheet on plain views. The themed one builds thirteen styled parts and runs two idle animations. */
export const Actionsheet = createActionsheet({ Root: View, Backdrop, Content });

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', inset: 0, cursor: 'auto' },
    shade: { flex: 1, backgroundColor: colors.backdrop },
});
