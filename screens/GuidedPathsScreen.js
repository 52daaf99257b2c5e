import { useCallback, useEffect, useRef } from 'react';
import { ActionButton, IconAction } from '../components/buttons';
import { LinkRow, RowCard } from '../components/cards';
import { Copy, Page, ResponsibilityNotice, Row } from '../components/common';
import { LawDisclaimer, PathOutcome, PathQuestion, PathTrail } from '../components/laws';
import { allPaths, answersSchema, followPath } from '../domain/laws/paths';
import { useKeptWork } from '../hooks/useKeptWork';
import { useOpen } from '../hooks/useOpen';
import { useStepBack } from '../hooks/useStepBack';
import { useText } from '../hooks/useText';

const NO_ANSWERS = [];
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

const PathWalk = ({ path, onLeave }) => {
    const { t, language } = useText();
    const scrollRef = useRef(null);
    const {
        value: answers,
        setValue: setAnswers,
        loaded,
    } = useKeptWork(`guidedPath.${path.id}`, answersSchema, NO_ANSWERS);
    const { answered, question, outcome } = followPath(path, answers);
    const step = answered.length;

    const returnTo = (index) => setAnswers(answers.slice(0, index));
    const stepBack = useCallback(() => setAnswers((given) => given.slice(0, step - 1)), [setAnswers, step]);
    const onBack = useStepBack(step > 0, stepBack);

    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [step]);

    if (!loaded) return <Page title={path.title[language]} />;
    return (
        <Page
            title={path.title[language]}
            scrollRef={scrollRef}
            onBack={onBack}
            actions={onBack && <IconAction icon="close" label={t('laws.paths.leave')} onPress={onLeave} onDark />}
        >
            {outcome ? (
                <PathOutcome outcome={outcome} />
            ) : (
                <PathQuestion
                    question={question}
                    number={step + 1}
                    onAnswer={(answer) => setAnswers([...answers, answer])}
                />
            )}
            {step > 0 && (
                <>
                    <Row wrap>
                        <ActionButton
                            grow
                            variant="secondary"
                            icon="arrow-undo-outline"
                            label={t('laws.paths.previous')}
                            onPress={stepBack}
                        />
                        <ActionButton
                            grow
                            variant="secondary"
                            icon="refresh-outline"
                            label={t('laws.paths.restart')}
                            onPress={() => returnTo(0)}
                        />
                    </Row>
                    <PathTrail answered={answered} onReturnTo={returnTo} />
                </>
            )}
            {outcome ? <LawDisclaimer /> : null}
            <ResponsibilityNotice />
        </Page>
    );
};

export default function GuidedPathsScreen({ route, navigation }) {
    const path = allPaths().find(({ id }) => id === route.params.pathId);
    return path ? <PathWalk path={path} onLeave={() => navigation.goBack()} /> : <PathChoice />;
}
