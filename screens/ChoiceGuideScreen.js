import { useCallback, useState } from 'react';
import { ActionButton, IconAction } from '../components/buttons';
import { Card } from '../components/cards';
import { CodeRow, HeadingRow } from '../components/catalogue';
import { Column, Copy, Fact, Notice, Page, ResponsibilityNotice, Row } from '../components/common';
import { headingLine } from '../domain/catalogue/codeSheet';
import { GUIDE_STAGES, guideEntries, guideHeadings } from '../domain/catalogue/guide';
import { useOpen } from '../hooks/useOpen';
import { useStepBack } from '../hooks/useStepBack';
import { useText } from '../hooks/useText';

const CodeChoice = ({ subchapter, isLastStage, seed }) => {
    const { t } = useText();
    const open = useOpen();
    const { specific, residual } = guideEntries(subchapter);
    const rowsOf = (entries) =>
        entries.map((entry) => (
            <CodeRow key={entry.code} entry={entry} onPress={(code) => open('CodeDetail', { code, seed })} />
        ));

    return (
        <>
            {!isLastStage && rowsOf(specific)}
            {residual.length > 0 && <Notice tone="warning">{t('catalogue.residualWarning')}</Notice>}
            {rowsOf(residual)}
        </>
    );
};

/** `seed` is what is already known of the waste; it travels on to the case. */
export default function ChoiceGuideScreen({ route, navigation }) {
    const { t, language } = useText();
    const [steps, setSteps] = useState([{ stageIndex: 0 }]);
    const step = steps.at(-1);
    const { stageIndex, chapter, subchapter } = step;
    const stage = GUIDE_STAGES[stageIndex];
    const isLastStage = stageIndex === GUIDE_STAGES.length - 1;

    const stepBack = useCallback(() => setSteps((taken) => taken.slice(0, Math.max(1, taken.length - 1))), []);
    const onBack = useStepBack(steps.length > 1, stepBack);
    const goTo = (next) => setSteps([...steps, next]);
    const chooseHeading = (code) => goTo({ ...step, [chapter ? 'subchapter' : 'chapter']: code });
    const question = (subchapter && 'pickCode') || (chapter && 'pickSubchapter') || `${stage}.question`;

    const footer = (
        <Row>
            {steps.length > 1 && (
                <ActionButton grow variant="plain" label={t('catalogue.guide.previous')} onPress={stepBack} />
            )}
            {!isLastStage && (
                <ActionButton
                    grow
                    variant="secondary"
                    label={t('catalogue.guide.noneFits')}
                    onPress={() => goTo({ stageIndex: stageIndex + 1 })}
                />
            )}
        </Row>
    );

    return (
        <Page
            // Each step starts at the top.
            key={steps.length}
            title={t('catalogue.guide.title')}
            subtitle={t('catalogue.guide.stage', { number: stageIndex + 1, total: GUIDE_STAGES.length })}
            onBack={onBack}
            actions={
                onBack && (
                    <IconAction
                        icon="close"
                        label={t('catalogue.guide.leave')}
                        onPress={() => navigation.goBack()}
                        onDark
                    />
                )
            }
            footer={footer}
        >
            <Card>
                <Copy variant="heading">{t(`catalogue.guide.${question}`)}</Copy>
                {!chapter && <Copy color="muted">{t(`catalogue.guide.${stage}.help`)}</Copy>}
                {chapter && <Fact label={t('catalogue.chapter')}>{headingLine(chapter, language)}</Fact>}
                {subchapter && <Fact label={t('catalogue.subchapter')}>{headingLine(subchapter, language)}</Fact>}
            </Card>
            <Column gap="sm">
                {subchapter ? (
                    <CodeChoice subchapter={subchapter} isLastStage={isLastStage} seed={route.params.seed} />
                ) : (
                    guideHeadings(stage, chapter).map((heading) => (
                        <HeadingRow key={heading.code} heading={heading} onPress={chooseHeading} />
                    ))
                )}
            </Column>
            <ResponsibilityNotice />
        </Page>
    );
}
