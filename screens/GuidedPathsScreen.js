import { useRef, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { LinkRow, RowCard } from '../components/cards';
import { Copy, Page, ResponsibilityNotice, Row } from '../components/common';
import { LawDisclaimer, PathOutcome, PathQuestion, PathTrail } from '../components/laws';
import { allPaths, followPath } from '../domain/laws/paths';
import { useOpen } from '../hooks/useOpen';
import { useText } from '../hooks/useText';

const PATH_ICONS = { byProduct: 'sync-outline', temporaryStorage: 'cube-outline', mirrorEntry: 'git-compare-outline' };

const PathChoice = () => {
    const { t, language } = useText();
    const open = useOpen();
    return (
        <Page title={t('laws.paths.title')}>
            <Copy color="muted">{t('laws.paths.intro')}</Copy>
            <RowCard>
                {allPaths().map(({ id, title, subtitle }) => (
                    <LinkRow
                        key={id}
                        icon={PATH_ICONS[id]}
                        title={title[language]}
                        subtitle={subtitle[language]}
                        onPress={() => open('GuidedPaths', { pathId: id })}
                    />
                ))}
            </RowCard>
            <ResponsibilityNotice />
        </Page>
    );
};

const PathWalk = ({ path }) => {
    const { t, language } = useText();
    const scrollRef = useRef(null);
    const [answers, setAnswers] = useState([]);
    const { answered, question, outcome } = followPath(path, answers);

    function goTo(nextAnswers) {
        setAnswers(nextAnswers);
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
    const returnTo = (index) => goTo(answers.slice(0, index));

    return (
        <Page title={path.title[language]} scrollRef={scrollRef}>
            {outcome ? (
                <PathOutcome outcome={outcome} />
            ) : (
                <PathQuestion
                    question={question}
                    number={answers.length + 1}
                    onAnswer={(answer) => goTo([...answers, answer])}
                />
            )}
            {answers.length > 0 && (
                <>
                    <Row wrap>
                        <ActionButton
                            grow
                            variant="secondary"
                            icon="arrow-undo-outline"
                            label={t('laws.paths.previous')}
                            onPress={() => returnTo(answers.length - 1)}
                        />
                        {outcome ? (
                            <ActionButton
                                grow
                                variant="secondary"
                                icon="refresh-outline"
                                label={t('laws.paths.restart')}
                                onPress={() => returnTo(0)}
                            />
                        ) : null}
                    </Row>
                    <PathTrail answered={answered} onReturnTo={returnTo} />
                </>
            )}
            {outcome ? <LawDisclaimer /> : null}
            <ResponsibilityNotice />
        </Page>
    );
};

export default function GuidedPathsScreen({ route }) {
    const path = allPaths().find(({ id }) => id === route.params.pathId);
    return path ? <PathWalk path={path} /> : <PathChoice />;
}
