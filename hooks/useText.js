import { useTranslation } from 'react-i18next';
import { i18n } from '../locales';

/** The translator and the current language, `it` or `en`. */
export function useText() {
    const { t } = useTranslation(undefined, { i18n });
    return { t, language: i18n.language };
}
