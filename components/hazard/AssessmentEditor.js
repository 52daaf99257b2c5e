import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { usualRowsFor } from '../../domain/hazard/draft';
import { partsPlayed } from '../../domain/hazard/saved';
import { useDraftValue } from '../../hooks/useHazardWork';
import { useText } from '../../hooks/useText';
import { space } from '../../utils/tokens';
import { ActionButton } from '../buttons';
import { Column, Copy, PageList, RecordNotice, ResponsibilityNotice, Section } from '../common';
import { AssessmentDetails } from './AssessmentDetails';
import { ConditionFields, TypedBasisField } from './ConditionFields';
import { EditorSheets } from './EditorSheets';
import { PointList } from './PointList';
import { ReportIntake } from './ReportIntake';
import { TableRow } from './TableRow';

const ELUATE_HEADING = 'eluateHeading';
const SHORT_TABLE = 6;
const PENDING = ['open', 'missing'];
const CLOSED = ['closed'];
const SETTLED_BY_CONDITIONS = ['dryMatter', 'markersOrDryMatter', 'viscosity'];

// The verdict above the table changes height as results are typed, and the row being typed must stay where it is.
const KEEP_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 0 };

const idOf = ({ id }) => id;

/** What each line of the table is given. It changes far less often than the figures do. */
function tableItems(rows, assessment) {
    const parts = assessment ? partsPlayed(assessment) : new Map();
    const idsWhere = (isEluate) => rows.filter(({ basis }) => (basis === 'eluate') === isEluate).map(idOf);
    const [wastes, eluates] = [idsWhere(false), idsWhere(true)];
    const items = [...wastes, ...eluates].map((id, index, ids) => ({
        id,
        nextId: ids[index + 1],
        grounds: parts.get(id)?.hps.join(' '),
        isTriggered: parts.get(id)?.isTriggered,
    }));
    if (eluates.length > 0) items.splice(wastes.length, 0, { id: ELUATE_HEADING });
    return items;
}

const TableActions = memo(function TableActions({ work, code, show }) {
    const { t } = useText();
    const lacksUsualRows = useDraftValue(work, (draft) => usualRowsFor(draft, code).length > 0);
    return (
        <Column gap="xs">
            <ActionButton
                variant="secondary"
                icon="add"
                label={t('hazard.picker.title')}
                onPress={() => show({ type: 'picker' })}
            />
            {lacksUsualRows && (
                <ActionButton
                    variant="plain"
                    label={t('hazard.row.usual')}
                    onPress={() => work.edit.addRows(usualRowsFor(work.getState().draft, code))}
                />
            )}
            <ActionButton
                variant="plain"
                label={t('hazard.tests.record')}
                onPress={() => show({ type: 'result', hp: null })}
            />
        </Column>
    );
});

const Table = memo(function Table({
    show,
    work,
    draft,
    reading,
    verdict,
    code,
    caseId,
    substances,
    listRef,
    onReportTaken,
}) {
    const { t } = useText();
    const { assessment, problem } = reading;
    const [hasReachedEnd, setReachedEnd] = useState(false);
    const [inputs] = useState(() => new Map());
    const openRow = useCallback((rowId) => show({ type: 'row', rowId }), [show]);
    const openPoint = useCallback((pointKey) => show({ type: 'point', pointKey }), [show]);
    const openResult = useCallback((hp) => show({ type: 'result', hp }), [show]);

    // Through text, so that the list keeps its rows while nothing in them has changed.
    const itemsText = useMemo(() => JSON.stringify(tableItems(draft.rows, assessment)), [draft.rows, assessment]);
    const items = useMemo(() => JSON.parse(itemsText), [itemsText]);
    const awaitsCondition = assessment?.points?.some(
        ({ kind, reason }) => !reason && SETTLED_BY_CONDITIONS.includes(kind),
    );

    const renderItem = useCallback(
        ({ item }) =>
            item.id === ELUATE_HEADING ? (
                <Copy variant="label" color="muted" style={styles.eluates}>
                    {t('hazard.row.eluates')}
                </Copy>
            ) : (
                <TableRow {...item} {...{ work, inputs }} onOpen={openRow} />
            ),
        [t, work, inputs, openRow],
    );

    const header = (
        <Column gap="lg">
            {verdict}
            {assessment && <PointList {...{ assessment, code }} groups={PENDING} onOpen={openPoint} />}
            <Section title={t('hazard.sections.results')}>
                <ReportIntake work={work} caseId={caseId} onTaken={onReportTaken} />
                <RecordNotice record={substances.record} title={t('hazard.custom.unreadable')} />
                <ConditionFields
                    work={work}
                    physicalState={draft.physicalState}
                    dryMatter={draft.dryMatter}
                    ph={draft.ph}
                    isWaiting={problem === 'conditions' || awaitsCondition === true}
                />
                <TypedBasisField work={work} />
            </Section>
        </Column>
    );
    // Under a long table, the working is drawn only once the user scrolls to it.
    const footer = (hasReachedEnd || items.length <= SHORT_TABLE) && (
        <Column gap="lg">
            <TableActions {...{ work, code, show }} />
            {assessment && <PointList {...{ assessment, code }} groups={CLOSED} onOpen={openPoint} />}
            {assessment && <AssessmentDetails assessment={assessment} onOpenResult={openResult} />}
            <ResponsibilityNotice />
        </Column>
    );

    return (
        <PageList
            ref={listRef}
            data={items}
            keyExtractor={idOf}
            renderItem={renderItem}
            ItemSeparatorComponent={null}
            ListHeaderComponent={header}
            ListFooterComponent={footer || null}
            onEndReached={() => setReachedEnd(true)}
            onEndReachedThreshold={0.5}
            initialNumToRender={3}
            maxToRenderPerBatch={4}
            windowSize={2}
            removeClippedSubviews={false}
            maintainVisibleContentPosition={KEEP_POSITION}
        />
    );
});

/** The body of the HP Assessment: `verdict`, then what is still to settle, the table of results and the working. */
export const AssessmentEditor = (table) => {
    const { work, draft, reading, code, substances } = table;
    const [sheet, show] = useState(null);
    return (
        <>
            <Table {...table} show={show} />
            {sheet && (
                <EditorSheets {...{ sheet, show, work, draft, code, substances }} assessment={reading.assessment} />
            )}
        </>
    );
};

const styles = StyleSheet.create({ eluates: { paddingTop: space.lg, paddingBottom: space.sm } });
