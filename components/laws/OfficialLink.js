import { useFeedback } from '../../contexts/FeedbackContext';
import { useText } from '../../hooks/useText';
import { openInBrowser } from '../../services/browser';
import { isOffline } from '../../services/connection';
import { ActionButton } from '../buttons';

export const OfficialLink = ({ url }) => {
    const { t } = useText();
    const { showFault, notify } = useFeedback();

    async function follow() {
        if (await isOffline()) notify(t('laws.offline'));
        else await openInBrowser(url);
    }

    return (
        <ActionButton label={t('laws.openOfficial')} icon="open-outline" onPress={() => follow().catch(showFault)} />
    );
};
