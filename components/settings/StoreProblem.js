import { useText } from '../../hooks/useText';
import { Notice } from '../common';

export const StoreProblem = ({ problem, onRetry }) => {
    const { t } = useText();
    if (!problem) return null;
    return (
        <Notice tone="warning" actions={onRetry && [{ label: t('common.retry'), onPress: onRetry }]}>
            {t(`settings.store.${problem}`)}
        </Notice>
    );
};
