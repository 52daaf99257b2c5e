import { useCallback, useState } from 'react';
import { useCaseStore } from '../contexts/CasesContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { useCaseFault } from '../contexts/useCaseFault';
import { MAX_PHOTOS } from '../domain/cases/wasteCase';
import { i18n } from '../locales';
import { pickPhotos, removePhoto } from '../services/casePhotos';
import { choosePictures, mayUseCamera, takePicture } from '../services/images';
import { useCaseState } from './useCase';

const SHOWN_IN_PLACE = ['limit', 'denied'];

export const useIsAddingPhotos = (caseId) => useCaseState(({ photoImport }) => photoImport?.caseId === caseId);

/** Adds and removes the photos of a draft. `problem` is `limit`, `denied` or null. */
export function useCasePhotos(caseId) {
    const store = useCaseStore();
    const { confirm } = useFeedback();
    const reportAs = useCaseFault();
    const [problem, setProblem] = useState(null);
    const room = () => MAX_PHOTOS - store.get(caseId).photos.length;

    async function importFrom(pick, isAllowed) {
        if (room() <= 0) return 'limit';
        // A draft that cannot be stored already says so, and would not survive a kill behind the camera.
        if (!(await store.flush())) return null;
        if (isAllowed && !(await isAllowed())) return 'denied';
        return pickPhotos(store, caseId, pick);
    }

    async function add(pick, isAllowed) {
        setProblem(null);
        const outcome = await importFrom(pick, isAllowed).catch(() => 'picture');
        // A dialog, because the user may have left the editor by now.
        if (outcome && !SHOWN_IN_PLACE.includes(outcome)) reportAs(outcome)();
        else setProblem(outcome);
    }

    const remove = useCallback(
        async (photo) => {
            const isAgreed = await confirm({
                title: i18n.t('cases.photos.removeTitle'),
                message: i18n.t('cases.photos.removeMessage'),
                confirmLabel: i18n.t('cases.photos.removeConfirm'),
                destructive: true,
            });
            if (!isAgreed) return;
            setProblem(null);
            await removePhoto(store, caseId, photo).catch(reportAs('cache'));
        },
        [store, caseId, confirm, reportAs],
    );

    return {
        problem,
        remove,
        addFromCamera: () => add(takePicture, mayUseCamera),
        addFromLibrary: () => add(() => choosePictures(room())),
    };
}
