import { createContext, memo, useCallback, useContext, useMemo, useState } from 'react';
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

// Carries a recalculation past the list to its header and footer. As props it would redraw every cell.
const EditorContext = createContext(null);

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

const Points = ({ groups, show }) => {
    const { reading, code } = useContext(EditorContext);
    const onOpen = useCallback((pointKey) => show({ type: 'point', pointKey }), [show]);
    return reading.assessment && <PointList assessment={reading.assessment} {...{ code, groups, onOpen }} />;
};

const TableHeader = ({ work, show }) => {
    const { t } = useText();
    const { draft, reading, verdict, caseId, substances, onReportTaken } = useContext(EditorContext);
    const { assessment, problem } = reading;
    const awaitsCondition = assessment?.points?.some(
        ({ kind, reason }) => !reason && SETTLED_BY_CONDITIONS.includes(kind),
    );
    return (
        <Column gap="lg">
            {verdict}
            <Points groups={PENDING} show={show} />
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
};

const TableFooter = ({ work, show }) => {
    const { reading, code } = useContext(EditorContext);
    const openResult = useCallback((hp) => show({ type: 'result', hp }), [show]);
    return (
        <Column gap="lg">
            <TableActions {...{ work, code, show }} />
            <Points groups={CLOSED} show={show} />
            {reading.assessment && <AssessmentDetails assessment={reading.assessment} onOpenResult={openResult} />}
            <ResponsibilityNotice />
        </Column>
    );
};

/** It takes its items as text, so that it is left alone while nothing in them has changed. */
const Table = memo(function Table({ work, show, itemsText, listRef }) {
    const { t } = useText();
    const [hasReachedEnd, setReachedEnd] = useState(false);
    const [inputs] = useState(() => new Map());
    const items = useMemo(() => JSON.parse(itemsText), [itemsText]);
    const openRow = useCallback((rowId) => show({ type: 'row', rowId }), [show]);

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

    // Under a long table, the working is drawn only once the user scrolls to it.
    const hasFooter = hasReachedEnd || items.length <= SHORT_TABLE;

    return (
        <PageList
            ref={listRef}
            data={items}
            keyExtractor={idOf}
            renderItem={renderItem}
            ItemSeparatorComponent={null}
            ListHeaderComponent={<TableHeader work={work} show={show} />}
            ListFooterComponent={hasFooter ? <TableFooter work={work} show={show} /> : null}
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
export const AssessmentEditor = (editor) => {
    const { work, draft, reading, code, substances, listRef } = editor;
    const { assessment } = reading;
    const [sheet, show] = useState(null);
    const itemsText = useMemo(() => JSON.stringify(tableItems(draft.rows, assessment)), [draft.rows, assessment]);
    return (
        <EditorContext value={editor}>
            <Table {...{ work, show, itemsText, listRef }} />
            {sheet && <EditorSheets {...{ sheet, show, work, draft, assessment, code, substances }} />}
        </EditorContext>
    );
};

const styles = StyleSheet.create({ eluates: { paddingTop: space.lg, paddingBottom: space.sm } });
