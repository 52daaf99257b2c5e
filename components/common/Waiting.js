import { ActivityIndicator } from 'react-native';
import { useText } from '../../hooks/useText';
import { colors, space } from '../../utils/tokens';
import { Progress, ProgressFilledTrack } from '../gluestack';
import { LookProvider } from './LookProvider';

export const Waiting = () => {
    const { t } = useText();
    return (
        <ActivityIndicator
            size="large"
            color={colors.primary}
            aria-label={t('common.loading')}
            style={{ padding: space.xxl }}
        />
    );
};

// gluestack gives the bar a tab stop, an orientation that its role forbids, and a track so dark that it looks full.
const TRACK = { tabIndex: undefined, 'aria-orientation': undefined, bg: colors.hairline };

/** `share` runs from 0 to 1. */
export const ProgressBar = ({ share, label }) => (
    <LookProvider>
        <Progress value={Math.round(share * 100)} aria-label={label} {...TRACK}>
            <ProgressFilledTrack />
        </Progress>
    </LookProvider>
);
