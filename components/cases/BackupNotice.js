import { useMemo } from 'react';
import { useStoredRecord } from '../../contexts/RecordsContext';
import { countUnprotected } from '../../domain/backup/coverage';
import { useBackup } from '../../hooks/useBackup';
import { useCaseRows } from '../../hooks/useCaseList';
import { useText } from '../../hooks/useText';
import { Notice } from '../common';

/** Says how many cases have a signed sheet that no backup holds. */
export const BackupNotice = () => {
    const { t } = useText();
    const { backUp } = useBackup();
    const { rows } = useCaseRows();
    const log = useStoredRecord('backupLog');
    const count = useMemo(() => countUnprotected(rows, log.value), [rows, log.value]);
    if (!log.loaded || count === 0) return null;
    return (
        <Notice tone="warning" icon="archive-outline" actions={[{ label: t('backup.make'), onPress: backUp }]}>
            {t('backup.unprotected', { count })}
        </Notice>
    );
};
