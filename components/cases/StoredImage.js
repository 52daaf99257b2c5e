import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { displayUri } from '../../services/files';
import { colors, radii } from '../../utils/tokens';
import { Copy } from '../common';

/** A picture from the archive, by its relative path. `style` gives the size. */
export const StoredImage = ({ path, label, fit = 'cover', style }) => {
    const { t } = useText();
    const [found, setFound] = useState({});

    useEffect(() => {
        displayUri(path).then(
            (uri) => setFound({ path, uri }),
            () => setFound({ path }),
        );
    }, [path]);

    const isSettled = found.path === path;
    return (
        <View style={[styles.frame, style]}>
            {isSettled && found.uri ? (
                <Image
                    accessible
                    aria-label={label}
                    source={{ uri: found.uri }}
                    resizeMode={fit}
                    resizeMethod="resize"
                    onError={() => setFound({ path })}
                    style={styles.image}
                />
            ) : null}
            {isSettled && !found.uri && (
                <Copy variant="micro" color="danger" style={styles.missing}>
                    {t('cases.photos.unavailable')}
                </Copy>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    frame: { justifyContent: 'center', overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.page },
    image: { width: '100%', height: '100%' },
    missing: { textAlign: 'center' },
});
