import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { StorageFault } from '../domain/records';
import { i18n } from '../locales';

const TOAST_MS = 2800;

const ActionsContext = createContext(null);
const ShownContext = createContext(null);

const faultMessage = (error) =>
    error instanceof StorageFault ? i18n.t(`common.storage.${error.reason}`) : (error.message ?? String(error));

export const FeedbackProvider = ({ children }) => {
    const [dialogs, setDialogs] = useState([]);
    const [toast, setToast] = useState(null);

    useEffect(() => {
        if (!toast) return undefined;
        const timer = setTimeout(() => setToast(null), TOAST_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    const actions = useMemo(() => {
        const confirm = (question) =>
            new Promise((resolve) => {
                const dialog = {
                    ...question,
                    answer(accepted) {
                        setDialogs((queue) => queue.filter((other) => other !== dialog));
                        resolve(accepted);
                    },
                };
                setDialogs((queue) => [...queue, dialog]);
            });

        return {
            confirm,
            showFault: (error, title = i18n.t('common.failed')) =>
                confirm({ title, message: faultMessage(error), confirmLabel: i18n.t('common.close'), isFault: true }),
            notify(message) {
                setToast({ message });
                AccessibilityInfo.announceForAccessibility(message);
            },
        };
    }, []);

    const shown = useMemo(() => ({ dialog: dialogs[0], toast }), [dialogs, toast]);

    return (
        <ActionsContext value={actions}>
            <ShownContext value={shown}>{children}</ShownContext>
        </ActionsContext>
    );
};

/** `notify(message)`, `showFault(error, title?)` and `confirm({ title, message, confirmLabel, destructive })`. */
export const useFeedback = () => useContext(ActionsContext);

export const useShownFeedback = () => useContext(ShownContext);
