import { createContext, useCallback, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { dayAtHour, dayOf } from '../domain/dates';
import { withArea, withoutArea } from '../domain/storage/area';
import { addDays } from '../domain/storage/calendar';
import { plannedReminders } from '../domain/storage/reminders';
import { useForeground } from './useForeground';
import { useStoredRecord } from './RecordsContext';
import { askToNotify, syncReminders } from '../services/reminders';
import { useFeedback } from './FeedbackContext';
import { TextContext } from './LanguageContext';

const StorageAreasContext = createContext(null);

export const StorageAreasProvider = ({ children }) => {
    const { t, language } = useContext(TextContext);
    const { showFault } = useFeedback();
    const record = useStoredRecord('storageAreas');
    const [today, setToday] = useState(() => dayOf(Date.now()));
    const [reminderState, setReminderState] = useState(null);

    const channelName = t('storage.title');
    // An unreadable record is not an empty one: its reminders stay as they are.
    const areas = record.loaded && !record.fault ? record.value : null;
    const refreshReminders = useCallback(() => {
        setToday(dayOf(Date.now()));
        if (!areas) return;
        syncReminders(plannedReminders(areas, Date.now(), language), channelName).then(setReminderState, () =>
            setReminderState('failed'),
        );
    }, [areas, language, channelName]);
    useForeground(refreshReminders);

    useEffect(() => {
        const untilMidnight = dayAtHour(addDays(today, 1), 0) - Date.now();
        const timer = setTimeout(() => setToday(dayOf(Date.now())), untilMidnight + 1000);
        return () => clearTimeout(timer);
    }, [today]);

    // The user may answer the system's question long after the save that raised it.
    const latestRefresh = useRef(refreshReminders);
    useEffect(() => {
        latestRefresh.current = refreshReminders;
    }, [refreshReminders]);

    const value = useMemo(() => {
        const askForReminders = () => askToNotify().then(() => latestRefresh.current(), showFault);
        // The area is stored before the system asks, so that no answer can lose it.
        async function saveArea(area) {
            const isSaved = await record.update((stored) => withArea(stored, area));
            if (isSaved) askForReminders();
            return isSaved;
        }
        const removeArea = (id) => record.update((stored) => withoutArea(stored, id));
        return { record, today, reminderState, refreshReminders, askForReminders, saveArea, removeArea };
    }, [record, today, reminderState, refreshReminders, showFault]);

    return <StorageAreasContext value={value}>{children}</StorageAreasContext>;
};

/** `record` holds the areas. `reminderState` is the last answer of `syncReminders`, or `failed`. */
export const useStorageAreas = () => useContext(StorageAreasContext);
