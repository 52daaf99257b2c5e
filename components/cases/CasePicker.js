import { useCaseRows } from '../../hooks/useCaseList';
import { useArchive } from '../../contexts/ArchiveContext';
import { useText } from '../../hooks/useText';
import { EmptyState } from '../common';
import { BottomSheet, SheetList } from '../modals';
import { ArchiveNotices } from './ArchiveNotices';
import { CaseCard } from './CaseCard';

const CaseChoices = ({ onPick }) => {
    const { t } = useText();
    const { status } = useArchive();
    const rows = useCaseRows();
    const empty = (
        <EmptyState icon="folder-open-outline" title={t('cases.list.empty')} message={t('cases.list.pickHint')} />
    );
    return (
        <SheetList
            data={rows}
            renderItem={({ item }) => <CaseCard caseId={item.id} onPress={onPick} />}
            ListHeaderComponent={ArchiveNotices}
            ListEmptyComponent={status === 'ready' ? empty : null}
        />
    );
};

/** All cases, newest first, whatever the archive's filter. They are read when the sheet first opens. */
export const CasePicker = ({ visible, onPick, onClose }) => (
    <BottomSheet visible={visible} title={useText().t('cases.list.pick')} onClose={onClose} scroll={false}>
        <CaseChoices onPick={onPick} />
    </BottomSheet>
);
