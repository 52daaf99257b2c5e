import { useCallback, useState } from 'react';
import { displayDay } from '../../domain/dates';
import {
    entriesOf,
    isOpen,
    keptIdentity,
    resultsOf,
    samplesToChoose,
    sharedDoubt,
    withChanges,
    withSamples,
    withSharedAnswer,
} from '../../domain/lab/review';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons/ActionButton';
import { Copy } from '../common/Copy';
import { Column } from '../common/Layout';
import { BottomSheet, SheetList } from '../modals/BottomSheet';
import { ReadingEditor } from './ReadingEditor';
import { ReadingRow } from './ReadingRow';
import { SampleQuestion } from './SampleQuestion';
import { SharedQuestion } from './SharedQuestion';

export const ReviewSheet = ({ visible, report, onDone, onClose }) => {
    const { t } = useText();
    const [entries, setEntries] = useState(() => entriesOf(report));
    const [editedKey, setEditedKey] = useState(null);
    const change = useCallback((key, changes) => {
        setEntries((current) => withChanges(current, key, changes));
        setEditedKey(null);
    }, []);

    const openCount = entries.filter(isOpen).length;
    const keptCount = entries.filter(({ status }) => status === 'kept').length;
    const samples = samplesToChoose(entries);
    const shared = samples.length > 0 ? null : sharedDoubt(entries);
    const { reportNumber, reportDate } = keptIdentity(entries, report);
    const identity = [
        report.file?.name,
        reportNumber && t('lab.number', { number: reportNumber }),
        reportDate && displayDay(reportDate),
    ].filter(Boolean);

    const header = (
        <Column gap="sm">
            {identity.length > 0 && <Copy variant="label">{identity.join(' · ')}</Copy>}
            <Copy variant="caption" color="muted">
                {t('lab.reviewHint')}
            </Copy>
            {samples.length > 0 && (
                <SampleQuestion samples={samples} onAnswer={(kept) => setEntries(withSamples(entries, kept))} />
            )}
            {shared ? (
                <SharedQuestion
                    {...shared}
                    onAnswer={(changesFor) => setEntries(withSharedAnswer(entries, shared, changesFor))}
                />
            ) : null}
        </Column>
    );
    const footer = (
        <ActionButton
            label={openCount > 0 ? t('lab.toSettle', { count: openCount }) : t('lab.use', { count: keptCount })}
            disabled={openCount > 0 || keptCount === 0 || editedKey !== null}
            onPress={() => onDone({ ...resultsOf(entries), reportNumber, reportDate })}
        />
    );
    return (
        <BottomSheet visible={visible} title={t('lab.review')} scroll={false} onClose={onClose} footer={footer}>
            <SheetList
                data={entries}
                extraData={editedKey}
                keyExtractor={({ key }) => String(key)}
                ListHeaderComponent={header}
                renderItem={({ item }) =>
                    item.key === editedKey ? (
                        <ReadingEditor entry={item} onChange={change} onCancel={() => setEditedKey(null)} />
                    ) : (
                        <ReadingRow entry={item} onChange={change} onEdit={setEditedKey} />
                    )
                }
            />
        </BottomSheet>
    );
};
