import { useCaseRows } from '../../hooks/useCaseList';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { EmptyState } from '../common';
import { BottomSheet, SheetList } from '../modals';
import { ArchiveNotices } from './ArchiveNotices';
import { CaseCard } from './CaseCard';

const CaseChoices = ({ onPick, canCreate }) => {
    const { t } = useText();
    const { rows, isEmpty } = useCaseRows();
    const empty = (
        <EmptyState
            icon="folder-open-outline"
            title={t('cases.list.empty')}
            message={canCreate ? undefined : t('cases.list.pickHint')}
        />
    );
    return (
        <SheetList
            data={rows}
            renderItem={({ item }) => <CaseCard caseId={item.id} onPress={onPick} />}
            ListHeaderComponent={ArchiveNotices}
            ListEmptyComponent={isEmpty ? empty : null}
        />
    );
};

/** All cases, newest first, whatever the archive's filter. With `onCreate` it also offers a new one. */
export const CasePicker = ({ visible, onPick, onCreate, onClose }) => {
    const { t } = useText();
    return (
        <BottomSheet visible={visible} title={t('cases.list.pick')} onClose={onClose} scroll={false}>
            {onCreate && <ActionButton icon="add" label={t('cases.list.create')} onPress={onCreate} />}
            <CaseChoices onPick={onPick} canCreate={Boolean(onCreate)} />
        </BottomSheet>
    );
};
