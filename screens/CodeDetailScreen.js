import { useEffect } from 'react';
import { ActionButton, IconAction } from '../components/buttons';
import { Card } from '../components/cards';
import { CodeRow, CodeSummary } from '../components/catalogue';
import {
    Bullets,
    Copy,
    EmptyState,
    Fact,
    Notice,
    Page,
    ResponsibilityNotice,
    Row,
    Section,
} from '../components/common';
import { LinkedLaws } from '../components/laws';
import { useFeedback } from '../contexts/FeedbackContext';
import { useRecordActions, useStoredRecord } from '../contexts/RecordsContext';
import { useSubscription } from '../contexts/SubscriptionContext';
import { holdsCode, noteViewed, toggleFavourite } from '../domain/catalogue/bookmarks';
import { codeSheetText, headingLine } from '../domain/catalogue/codeSheet';
import { analysesFor, findEntry, isResidual } from '../domain/catalogue/entries';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';
import { copyText } from '../services/clipboard';

const RelatedCodes = ({ title, note, codes = [], onPress }) =>
    codes.length > 0 && (
        <Section title={title}>
            {note ? (
                <Copy variant="caption" color="muted">
                    {note}
                </Copy>
            ) : null}
            {codes.map((code) => (
                <CodeRow key={code} entry={findEntry(code)} onPress={onPress} />
            ))}
        </Section>
    );

const Star = ({ code }) => {
    const { t } = useText();
    const favourites = useStoredRecord('favourites');
    const isFavourite = holdsCode(favourites.value, code);
    return (
        <IconAction
            icon={isFavourite ? 'star' : 'star-outline'}
            label={t(isFavourite ? 'catalogue.unstar' : 'catalogue.star')}
            onPress={() => favourites.update((list) => toggleFavourite(list, code, new Date().toISOString()))}
            onDark
        />
    );
};

const EntryPage = ({ entry, seed }) => {
    const { code } = entry;
    const { t, language } = useText();
    const open = useOpen();
    const { notify, showFault } = useFeedback();
    const { active } = useSubscription();

    // Reading a code must not raise a dialog just because the history could not be kept.
    const updateRecents = useRecordActions('recents').update;
    useEffect(() => {
        updateRecents((list) => noteViewed(list, code, new Date().toISOString()), { quiet: true });
    }, [code, updateRecents]);

    const showRelated = (other) => open('CodeDetail', { code: other, seed });
    const copySheet = () =>
        copyText(codeSheetText(entry, language)).then(
            (copied) => notify(t(copied ? 'catalogue.copied' : 'catalogue.notCopied')),
            showFault,
        );

    const startCase = !entry.withdrawn && (
        <ActionButton
            icon={active ? 'document-text-outline' : 'lock-closed'}
            label={t('catalogue.useInCase')}
            onPress={() => open('CaseEditor', { seed: { ...seed, code } })}
        />
    );

    return (
        <Page title={t('catalogue.detailTitle')} actions={<Star code={code} />} footer={startCase}>
            <Card>
                <CodeSummary entry={entry} large />
                <Fact label={t('catalogue.hazardStatus')}>
                    {t(entry.hazardous ? 'catalogue.hazardousNote' : 'catalogue.notHazardous')}
                </Fact>
                <Fact label={t('catalogue.chapter')}>{headingLine(entry.chapter, language)}</Fact>
                <Fact label={t('catalogue.subchapter')}>{headingLine(entry.subchapter, language)}</Fact>
            </Card>
            <Row wrap>
                <ActionButton
                    grow
                    variant="secondary"
                    icon="copy-outline"
                    label={t('catalogue.copy')}
                    onPress={copySheet}
                />
                <ActionButton
                    grow
                    variant="secondary"
                    icon={active ? 'git-compare-outline' : 'lock-closed'}
                    label={t('catalogue.compare')}
                    onPress={() => open('Compare', { code, seed })}
                />
            </Row>
            {entry.withdrawn && <Notice tone="danger">{t('catalogue.withdrawnNote')}</Notice>}
            {isResidual(code) && <Notice tone="warning">{t('catalogue.residualWarning')}</Notice>}
            <RelatedCodes title={t('catalogue.successors')} codes={entry.successors} onPress={showRelated} />
            <RelatedCodes
                title={t('catalogue.mirrorPartners')}
                note={t('catalogue.mirrorNote')}
                codes={entry.mirrorPartners}
                onPress={showRelated}
            />
            <Section title={t('catalogue.analyses')}>
                <Card>
                    <Bullets items={analysesFor(entry, language)} />
                    <Copy variant="caption" color="muted">
                        {t('catalogue.analysesNote')}
                    </Copy>
                </Card>
            </Section>
            <Section title={t('catalogue.laws')}>
                <LinkedLaws lawIds={entry.lawIds} />
            </Section>
            <ResponsibilityNotice />
        </Page>
    );
};

/** `seed` is what the classifier already knows; it travels on to the case. */
export default function CodeDetailScreen({ route }) {
    const { t } = useText();
    const { code, seed } = route.params;
    const entry = findEntry(code);
    if (entry) return <EntryPage entry={entry} seed={seed} />;
    return (
        <Page title={t('catalogue.detailTitle')}>
            <EmptyState
                icon="help-circle-outline"
                title={t('catalogue.unknown', { code })}
                message={t('catalogue.unknownHint')}
            />
        </Page>
    );
}
