import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../hooks/useText';
import { claimWindow, reloadWindow } from '../../services/appWindow';
import { colors } from '../../utils/tokens';
import { EmptyState } from './EmptyState';

/** Only the browser tab opened last shows the app: each holds the cases in memory, and would undo the other's work. */
export const SingleWindow = ({ children }) => {
    const { t } = useText();
    const [isTaken, setTaken] = useState(false);
    useEffect(() => claimWindow(() => setTaken(true)), []);

    if (!isTaken) return children;
    return (
        <View style={styles.page}>
            <EmptyState
                icon="browsers-outline"
                title={t('common.otherWindow.title')}
                message={t('common.otherWindow.message')}
                action={{ label: t('common.otherWindow.useHere'), onPress: reloadWindow }}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
