import { useMemo, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { Column, EmptyState, Page, PageList, RecordNotice } from '../components/common';
import { AreaCard, AreaEditor, ReminderNotice } from '../components/storage';
import { useStorageAreas } from '../contexts/StorageAreasContext';
import { standingsOn } from '../domain/storage/deadlines';
import { useText } from '../hooks/useText';

export default function DeadlinesScreen() {
    const { t } = useText();
    const { record, today, reminderState } = useStorageAreas();
    const [editing, setEditing] = useState(null);
    const standings = useMemo(() => standingsOn(record.value, today), [record.value, today]);
    const isReadable = record.loaded && !record.fault;

    const add = <ActionButton icon="add" label={t('storage.add')} onPress={() => setEditing({ area: null })} />;
    const empty = <EmptyState icon="alarm-outline" title={t('storage.empty')} message={t('storage.emptyHint')} />;

    return (
        <Page title={t('storage.title')} scroll={false} footer={isReadable && add}>
            <PageList
                data={standings}
                keyExtractor={({ area }) => area.id}
                renderItem={({ item }) => (
                    <AreaCard
                        standing={item}
                        remindsFrom={reminderState === 'allowed' ? today : null}
                        onPress={(area) => setEditing({ area })}
                    />
                )}
                ListHeaderComponent={
                    <Column>
                        <RecordNotice record={record} />
                        <ReminderNotice />
                    </Column>
                }
                ListEmptyComponent={isReadable ? empty : null}
            />
            {editing && <AreaEditor area={editing.area} onClose={() => setEditing(null)} />}
        </Page>
    );
}
