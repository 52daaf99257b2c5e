import { openSettings } from 'expo-linking';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorageAreas } from '../../contexts/StorageAreasContext';
import { useText } from '../../hooks/useText';
import { Notice } from '../common';

/** Says why no reminder will come, if none will. */
export const ReminderNotice = () => {
    const { t } = useText();
    const { showFault } = useFeedback();
    const { record, reminderState, refreshReminders } = useStorageAreas();

    const notice = {
        unsupported: { tone: 'neutral' },
        failed: { tone: 'danger', actions: [{ label: t('common.retry'), onPress: refreshReminders }] },
        // Android reports a refusal until the user has been asked, which happens at the first save.
        denied: record.value.length > 0 && {
            tone: 'warning',
            actions: [{ label: t('common.openSettings'), onPress: () => openSettings().catch(showFault) }],
        },
    }[reminderState];

    return notice ? (
        <Notice icon="notifications-off-outline" title={t(`storage.notices.${reminderState}.title`)} {...notice}>
            {t(`storage.notices.${reminderState}.hint`)}
        </Notice>
    ) : null;
};
