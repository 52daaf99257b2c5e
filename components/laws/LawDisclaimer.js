import { useText } from '../../hooks/useText';
import { Notice } from '../common';

export const LawDisclaimer = () => {
    const { t } = useText();
    return <Notice tone="neutral">{t('laws.disclaimer')}</Notice>;
};
