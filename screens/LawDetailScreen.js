import { useDeferredValue, useState } from 'react';
import { Card } from '../components/cards';
import { Column, Copy, EmptyState, Fact, Notice, Page, PageList } from '../components/common';
import { SearchField } from '../components/inputs';
import { ActTags, KeyPointCard, LawDisclaimer, OfficialLink } from '../components/laws';
import versions from '../data/versions.json';
import { displayDay } from '../domain/dates';
import { searchPoints } from '../domain/laws/actSearch';
import { findAct } from '../domain/laws/library';
import { readingFor } from '../domain/laws/reading';
import { useText } from '../hooks/useText';

// Fewer points than this are read more quickly than searched.
const FEWEST_SEARCHED = 6;

const Overview = ({ act }) => {
    const { t, language } = useText();
    return (
        <Card>
            <ActTags act={act} />
            <Copy selectable>{act.summary[language]}</Copy>
            <Fact label={t(act.textConsulted ? 'laws.textUsed' : 'laws.sourcesUsed')}>
                {act.basis[language]} {t('laws.readOn', { day: displayDay(versions.laws) })}
            </Fact>
            {act.url.endsWith('/oj') && (
                <Copy variant="caption" color="muted">
                    {t('laws.firstPublished')}
                </Copy>
            )}
        </Card>
    );
};

export default function LawDetailScreen({ route }) {
    const { t, language } = useText();
    const [query, setQuery] = useState('');
    const searched = useDeferredValue(query).trim();
    const act = findAct(route.params.lawId);
    if (!act) {
        return (
            <Page title={t('laws.title')}>
                <EmptyState icon="library-outline" title={t('laws.unknownAct')} />
            </Page>
        );
    }

    const { points, cited } = readingFor(route.params);

    // The cited point leads, so the long list below never has to be drawn just to scroll to it.
    const header = (
        <Column gap="lg">
            {!act.textConsulted && (
                <Notice tone="warning" title={t('laws.notConsulted')}>
                    {t('laws.notConsultedHint')}
                </Notice>
            )}
            {cited && <KeyPointCard lawId={act.id} point={cited} cited />}
            <Overview act={act} />
            <Copy variant="heading" role="heading" aria-level={2}>
                {t('laws.keyPoints')}
            </Copy>
        </Column>
    );

    return (
        <Page
            title={act.name[language]}
            subtitle={act.title[language]}
            headerContent={
                points.length >= FEWEST_SEARCHED && (
                    <SearchField label={t('laws.searchAct')} value={query} onChangeText={setQuery} />
                )
            }
            scroll={false}
            footer={<OfficialLink url={act.url} />}
        >
            <PageList
                showing={searched}
                data={searched ? searchPoints(points, searched) : points.filter((point) => point !== cited)}
                keyExtractor={(point) => `${point.article} ${point.paragraph} ${point.title.en}`}
                renderItem={({ item }) => <KeyPointCard lawId={act.id} point={item} />}
                ListHeaderComponent={searched ? null : header}
                ListEmptyComponent={
                    searched ? (
                        <EmptyState icon="search-outline" title={t('laws.noPoint')} message={t('laws.noPointHint')} />
                    ) : null
                }
                ListFooterComponent={LawDisclaimer}
            />
        </Page>
    );
}
