import { useText } from '../../hooks/useText';
import { space } from '../../utils/tokens';
import { Progress, ProgressFilledTrack, Spinner } from '../gluestack';

export const Waiting = () => {
    const { t } = useText();
    return <Spinner size="large" aria-label={t('common.loading')} style={{ padding: space.xxl }} />;
};

/** `share` runs from 0 to 1. */
export const ProgressBar = ({ share, label }) => (
    <Progress value={Math.round(share * 100)} aria-label={label}>
        <ProgressFilledTrack />
    </Progress>
);
