import { useStoredRecord } from '../../contexts/RecordsContext';
import { displayMoment } from '../../domain/dates';
import { useBackup } from '../../hooks/useBackup';
import { useText } from '../../hooks/useText';
import { LinkRow, RowCard } from '../cards';
import { Section } from '../common';

export const BackupSection = () => {
    const { t } = useText();
    const { backUp, restore } = useBackup();
    const { madeAt } = useStoredRecord('backupLog').value;
    return (
        <Section title={t('backup.title')}>
            <RowCard>
                <LinkRow
                    icon="archive-outline"
                    title={t('backup.make')}
                    subtitle={madeAt ? t('backup.last', { moment: displayMoment(madeAt) }) : t('backup.never')}
                    onPress={backUp}
                />
                <LinkRow
                    icon="arrow-undo-outline"
                    title={t('backup.restore')}
                    subtitle={t('backup.restoreHint')}
                    onPress={restore}
                />
            </RowCard>
        </Section>
    );
};
