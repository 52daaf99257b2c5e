import { useFeedback } from '../../contexts/FeedbackContext';
import { useSubscription } from '../../contexts/SubscriptionContext';
import { useStoreRequest } from '../../hooks/useStoreRequest';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { StoreProblem } from './StoreProblem';

export const RestoreButton = () => {
    const { t } = useText();
    const { notify } = useFeedback();
    const { restore } = useSubscription();
    const { busy, problem, run } = useStoreRequest();

    const restoreAndTell = async () => {
        const { active } = await restore();
        notify(t(active ? 'settings.restored' : 'settings.nothingToRestore'));
    };

    return (
        <>
            <ActionButton
                variant="plain"
                label={t('settings.restore')}
                busy={busy}
                onPress={() => run(restoreAndTell)}
            />
            <StoreProblem problem={problem} />
        </>
    );
};
