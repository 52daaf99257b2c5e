import { useCaseState } from '../../hooks/useCase';
import { useText } from '../../hooks/useText';
import { Column, Copy, ProgressBar } from '../common';

/** Shown for as long as photos are being added to the case with this id, or to any case if none is given. */
export const PhotoProgress = ({ caseId }) => {
    const { t } = useText();
    const progress = useCaseState(({ photoImport }) => photoImport);
    if (!progress || (caseId && progress.caseId !== caseId)) return null;
    const label = t('cases.photos.adding', { number: progress.done + 1, total: progress.total });
    return (
        <Column gap="xs" role="status">
            <Copy variant="caption" color="muted">
                {label}
            </Copy>
            <ProgressBar share={(progress.done + 1) / (progress.total + 1)} label={label} />
        </Column>
    );
};
