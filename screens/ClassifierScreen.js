import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionButton } from '../components/buttons';
import { ClassifierOutcome } from '../components/classifier';
import { Column, Page, ResponsibilityNotice } from '../components/common';
import { ChoiceField, problemText, TextField } from '../components/inputs';
import { asking, EMPTY_ENQUIRY, enquirySchema } from '../domain/classifier/enquiry';
import { lengthProblem, LONGEST_DESCRIPTION } from '../domain/classifier/limits';
import { PHYSICAL_STATES } from '../domain/physicalStates';
import { useClassification } from '../hooks/useClassification';
import { useKeptWork } from '../hooks/useKeptWork';
import { useText } from '../hooks/useText';
import { space } from '../utils/tokens';

export default function ClassifierScreen({ route, navigation }) {
    const { t } = useText();
    const scrollRef = useRef(null);
    const outcomeTop = useRef(0);
    const { value: enquiry, setValue: setEnquiry, loaded } = useKeptWork('classifier', enquirySchema, EMPTY_ENQUIRY);
    const [submitted, setSubmitted] = useState(false);
    const outcome = useClassification(enquiry);

    const passedText = route.params.text;
    useEffect(() => {
        if (!loaded || !passedText) return;
        setEnquiry({ ...EMPTY_ENQUIRY, typed: passedText });
        navigation.setParams({ text: undefined });
    }, [loaded, passedText, setEnquiry, navigation]);

    const text = enquiry.typed.trim();
    const problem = lengthProblem(text);
    const showsProblem = problem && (submitted || problem.error === 'tooLong');

    const revealOutcome = useCallback(() => scrollRef.current?.scrollTo({ y: outcomeTop.current - space.md }), []);
    useEffect(() => {
        if (outcome?.result && !outcome.result.streams) revealOutcome();
    }, [outcome, revealOutcome]);

    function submit() {
        setSubmitted(true);
        if (problem) return;
        Keyboard.dismiss();
        setEnquiry((before) => asking(before, text));
        revealOutcome();
    }

    const stateField = useMemo(
        () => (
            <ChoiceField
                clearable
                label={t('classifier.state')}
                options={PHYSICAL_STATES.map((value) => ({ value, label: t(`common.states.${value}`) }))}
                value={enquiry.state}
                onChange={(state) => setEnquiry((before) => ({ ...before, state }))}
            />
        ),
        [t, enquiry.state, setEnquiry],
    );

    return (
        <Page title={t('catalogue.classifier')} subtitle={t('classifier.subtitle')} scrollRef={scrollRef}>
            {loaded && (
                <TextField
                    multiline
                    label={t('classifier.description')}
                    placeholder={t('classifier.placeholder')}
                    hint={t('classifier.length', { length: text.length, limit: LONGEST_DESCRIPTION })}
                    error={showsProblem ? problemText(t, problem, 'classifier') : undefined}
                    value={enquiry.typed}
                    onChangeText={(typed) => setEnquiry((before) => ({ ...before, typed }))}
                />
            )}
            {stateField}
            <ActionButton icon="sparkles-outline" label={t('classifier.classify')} onPress={submit} />
            {/* A proposal is shown only beside the words that it was made for. */}
            {outcome?.text === text && (
                <Column
                    gap="lg"
                    onLayout={({ nativeEvent }) => {
                        if (nativeEvent.layout.y === outcomeTop.current) return;
                        outcomeTop.current = nativeEvent.layout.y;
                        revealOutcome();
                    }}
                >
                    <ClassifierOutcome outcome={outcome} isOneWaste={enquiry.isOneWaste} onChange={setEnquiry} />
                    <ActionButton
                        variant="secondary"
                        icon="refresh-outline"
                        label={t('classifier.startOver')}
                        onPress={() => {
                            setSubmitted(false);
                            setEnquiry(EMPTY_ENQUIRY);
                        }}
                    />
                </Column>
            )}
            <ResponsibilityNotice />
        </Page>
    );
}
