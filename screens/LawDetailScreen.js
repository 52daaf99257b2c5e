import { Card } from '../components/cards';
import { Copy, EmptyState, Fact, Notice, Page } from '../components/common';
import { ActTags, KeyPointCard, LawDisclaimer, OfficialLink } from '../components/laws';
import versions from '../data/versions.json';
import { displayDay } from '../domain/dates';
import { findAct } from '../domain/laws/library';
import { readingFor } from '../domain/laws/reading';
import { useScrollTarget } from '../hooks/useScrollTarget';
import { useText } from '../hooks/useText';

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
    const { scrollRef, bringIntoView } = useScrollTarget();
    const act = findAct(route.params.lawId);
    if (!act) {
        return (
            <Page title={t('laws.title')}>
                <EmptyState icon="library-outline" title={t('laws.unknownAct')} />
            </Page>
        );
    }

    const { points, cited } = readingFor(route.params);

    return (
        <Page
            title={act.name[language]}
            subtitle={act.title[language]}
            scrollRef={scrollRef}
            footer={<OfficialLink url={act.url} />}
        >
            {!act.textConsulted && (
                <Notice tone="warning" title={t('laws.notConsulted')}>
                    {t('laws.notConsultedHint')}
                </Notice>
            )}
            <Overview act={act} />
            <Copy variant="heading" role="heading" aria-level={2}>
                {t('laws.keyPoints')}
            </Copy>
            {points.map((point) => (
                <KeyPointCard
                    key={`${point.article} ${point.paragraph} ${point.title.en}`}
                    lawId={act.id}
                    point={point}
                    cited={point === cited}
                    onLayout={point === cited ? bringIntoView : undefined}
                />
            ))}
            <LawDisclaimer />
        </Page>
    );
}
