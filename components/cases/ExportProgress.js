import { useExports } from '../../contexts/ExportContext';
import { useText } from '../../hooks/useText';
import { Column, Copy, ProgressBar } from '../common';

export const ExportProgress = () => {
    const { t } = useText();
    const { progress } = useExports();
    if (!progress) return null;
    const { done, total } = progress;
    const label = t('cases.export.preparing');
    // The last step, printing or writing the file, is not in the total.
    return (
        <Column gap="xs" role="status">
            <Copy variant="caption" color="muted">
                {label}
            </Copy>
            <ProgressBar share={(done + 1) / (total + 2)} label={label} />
        </Column>
    );
};
