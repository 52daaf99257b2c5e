import { nanoid } from 'nanoid/non-secure';
import { createContext, useContext, useMemo, useState } from 'react';
import { StorageFault } from '../domain/records';
import { i18n } from '../locales';
import { announce } from '../services/announce';

const TOAST_MS = 2800;
const UNDO_MS = 8000;

const ActionsContext = createContext(null);
const ShownContext = createContext(null);

const faultMessage = (error) =>
    error instanceof StorageFault ? i18n.t(`common.storage.${error.reason}`) : (error.message ?? String(error));

export const FeedbackProvider = ({ children }) => {
    const [dialogs, setDialogs] = useState([]);
    const [toasts, setToasts] = useState([]);
    const [progress, setProgress] = useState(null);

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

        // A plain message replaces the previous one, but nothing cuts short an offer to undo.
        const showToast = (message, canUndo) =>
            new Promise((resolve) => {
                const toast = { id: nanoid(), message, undo: canUndo ? () => close(true) : null };
                const timer = setTimeout(() => close(false), canUndo ? UNDO_MS : TOAST_MS);
                function close(isUndone) {
                    clearTimeout(timer);
                    setToasts((shown) => shown.filter((other) => other !== toast));
                    resolve(isUndone);
                }
                setToasts((shown) => [...shown.filter(({ undo }) => undo), toast]);
                announce(message);
            });

        const inform = (notice) => confirm({ ...notice, confirmLabel: i18n.t('common.close'), isNotice: true });

        return {
            confirm,
            inform,
            showProgress: setProgress,
            showFault: (error, title = i18n.t('common.failed')) =>
                inform({ title, message: faultMessage(error), isFault: true }),
            notify: (message) => void showToast(message, false),
            offerUndo: (message) => showToast(message, true),
        };
    }, []);

    const shown = useMemo(() => ({ dialog: dialogs[0], progress, toasts }), [dialogs, progress, toasts]);

    return (
        <ActionsContext value={actions}>
            <ShownContext value={shown}>{children}</ShownContext>
        </ActionsContext>
    );
};

/**
 * Toasts: `notify(message)`, and `offerUndo(message)`, which resolves to true if the user undoes within a few seconds.
 * Dialogs: `confirm({ title, message, confirmLabel, cancelLabel, destructive })`, `inform({ title, message })`,
 * `showFault(error, title?)`, and `showProgress({ title, share, cancel })`, which stays until it is given null.
 */
export const useFeedback = () => useContext(ActionsContext);

export const useShownFeedback = () => useContext(ShownContext);

export function useHasDialog() {
    const { dialog, progress } = useShownFeedback();
    return Boolean(dialog ?? progress);
}
