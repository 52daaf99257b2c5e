import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ActionButton } from '../components/buttons';
import { ClassifierOutcome } from '../components/classifier';
import { Page, ResponsibilityNotice } from '../components/common';
import { ChoiceField, TextField } from '../components/inputs';
import { useFeedback } from '../contexts/FeedbackContext';
import { lengthProblem, LONGEST_DESCRIPTION } from '../domain/classifier/limits';
import { PHYSICAL_STATES } from '../domain/physicalStates';
import { useText } from '../hooks/useText';
import { LocalModel, ModelUnavailableError } from '../services/LocalModel';
import { space } from '../utils/tokens';

export default function ClassifierScreen({ route }) {
    const { t } = useText();
    const { showFault } = useFeedback();
    const scrollRef = useRef(null);
    const outcomeTop = useRef(0);
    const [typed, setTyped] = useState(route.params.text ?? '');
    const [state, setState] = useState(null);
    const [submitted, setSubmitted] = useState(false);
    const [outcome, setOutcome] = useState(null);

    const text = typed.trim();
    const problem = lengthProblem(text);
    const showsProblem = problem && (submitted || problem.key === 'tooLong');
    // A proposal is shown only beside the words and the state that it was made for.
    const isCurrent = outcome?.text === text && outcome.state === state;

    const revealOutcome = () => scrollRef.current?.scrollTo({ y: outcomeTop.current - space.md });

    async function ask(followUp, chosen) {
        try {
            const answer = chosen ? { [followUp.topic]: chosen } : undefined;
            const result = await LocalModel.classify(text, state, answer);
            setOutcome({ text, state, result, followUp: followUp ?? result?.followUp, chosen });
            revealOutcome();
        } catch (error) {
            if (error instanceof ModelUnavailableError) setOutcome({ text, state, unavailable: true });
            else showFault(error);
        }
    }

    function submit() {
        setSubmitted(true);
        if (problem) return;
        Keyboard.dismiss();
        ask();
    }

    return (
        <Page title={t('catalogue.classifier')} subtitle={t('classifier.subtitle')} scrollRef={scrollRef}>
            <TextField
                multiline
                label={t('classifier.description')}
                placeholder={t('classifier.placeholder')}
                hint={t('classifier.length', { length: text.length, limit: LONGEST_DESCRIPTION })}
                error={showsProblem ? t(`classifier.${problem.key}`, problem) : undefined}
                value={typed}
                onChangeText={setTyped}
            />
            <ChoiceField
                clearable
                label={t('classifier.state')}
                options={PHYSICAL_STATES.map((value) => ({ value, label: t(`common.states.${value}`) }))}
                value={state}
                onChange={setState}
            />
            <ActionButton icon="sparkles-outline" label={t('classifier.classify')} onPress={submit} />
            {isCurrent && (
                <View
                    aria-live="polite"
                    onLayout={({ nativeEvent }) => {
                        outcomeTop.current = nativeEvent.layout.y;
                        revealOutcome();
                    }}
                >
                    <ClassifierOutcome outcome={outcome} onAnswer={(chosen) => ask(outcome.followUp, chosen)} />
                </View>
            )}
            <ResponsibilityNotice />
        </Page>
    );
}
