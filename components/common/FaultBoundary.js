import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../locales';
import { colors } from '../../utils/tokens';
import { EmptyState } from './EmptyState';

/** Catches a crash while rendering, so that the user can go on instead of facing a blank screen. */
export class FaultBoundary extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    render() {
        if (!this.state.error) return this.props.children;
        return (
            <View style={styles.page}>
                <EmptyState
                    icon="bandage-outline"
                    title={i18n.t('common.crash.title')}
                    message={i18n.t('common.crash.message', { detail: this.state.error.message })}
                    action={{ label: i18n.t('common.retry'), onPress: () => this.setState({ error: null }) }}
                />
            </View>
        );
    }
}

const styles = StyleSheet.create({
    page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
