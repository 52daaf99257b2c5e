import { useCallback, useState } from 'react';
import { useArchive } from '../contexts/ArchiveContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { MAX_PHOTOS } from '../domain/cases/record';
import { i18n } from '../locales';
import { addPhotos, pickForCase, removePhoto } from '../services/casePhotos';
import { choosePictures, mayUseCamera, takePicture } from '../services/images';
import { useCaseFault } from './useCaseFault';

/** Adds and removes the photos of a draft. `problem` is `limit`, `denied`, `failed` or null. */
export function useCasePhotos({ id, photos }, change) {
    const { archive } = useArchive();
    const { confirm } = useFeedback();
    const reportAs = useCaseFault();
    const [progress, setProgress] = useState(null);
    const [problem, setProblem] = useState(null);
    const room = MAX_PHOTOS - photos.length;

    async function importFrom(pick, isAllowed) {
        if (room <= 0) return 'limit';
        // A draft that cannot be stored already says so, and would not survive a kill behind the camera.
        if (!(await change({}))) return null;
        if (isAllowed && !(await isAllowed())) return 'denied';
        return addPhotos(archive, id, await pickForCase(id, pick), setProgress);
    }

    async function add(pick, isAllowed) {
        setProblem(null);
        setProblem(await importFrom(pick, isAllowed).catch(() => 'failed'));
        setProgress(null);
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
            await removePhoto(archive, id, photo).catch(reportAs('cache'));
        },
        [archive, id, confirm, reportAs],
    );

    return {
        progress,
        problem,
        remove,
        addFromCamera: () => add(takePicture, mayUseCamera),
        addFromLibrary: () => add(() => choosePictures(room)),
    };
}
