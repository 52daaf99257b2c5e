import { useFeedback } from '../../contexts/FeedbackContext';
import { useStorageAreas } from '../../contexts/StorageAreasContext';
import { hasDistantReminder } from '../../domain/storage/reminders';
import { useText } from '../../hooks/useText';
import { openAppSettings } from '../../services/links';
import { pausesUnusedApps } from '../../services/reminders';
import { Notice } from '../common';

/** Says why no reminder will come, if none will, and what would stop a distant one. */
export const ReminderNotice = () => {
    const { t } = useText();
    const { showFault } = useFeedback();
    const { record, today, reminderState, refreshReminders } = useStorageAreas();

    const toSettings = [{ label: t('common.openSettings'), onPress: () => openAppSettings().catch(showFault) }];
    const notice = {
        allowed: pausesUnusedApps() &&
            hasDistantReminder(record.value, today) && { tone: 'neutral', actions: toSettings },
        unsupported: { tone: 'neutral' },
        failed: { tone: 'danger', actions: [{ label: t('common.retry'), onPress: refreshReminders }] },
        // Android reports a refusal until the user has been asked, which happens at the first save.
        denied: record.value.length > 0 && {
            tone: 'warning',
            actions: toSettings,
        },
    }[reminderState];

    return notice ? (
        <Notice icon="notifications-off-outline" title={t(`storage.notices.${reminderState}.title`)} {...notice}>
            {t(`storage.notices.${reminderState}.hint`)}
        </Notice>
    ) : null;
};
