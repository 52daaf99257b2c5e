import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { Chip, IconAction } from '../components/buttons';
import { Column, EmptyState, Notice, Page, ResponsibilityNotice } from '../components/common';
import { TextBox } from '../components/inputs';
import { Exchange, LawDisclaimer } from '../components/laws';
import { useFeedback } from '../contexts/FeedbackContext';
import { useConversation } from '../contexts/LawsContext';
import { LONGEST_QUESTION, prepareAssistant } from '../domain/laws/assistant';
import { useScrollTarget } from '../hooks/useScrollTarget';
import { useText } from '../hooks/useText';
import { announce } from '../services/announce';
import { LocalModel } from '../services/LocalModel';

const EXAMPLES = ['storage', 'code', 'form'];
const KEPT_EXCHANGES = 30;
const SLIDE_IN_MS = 400;

const Examples = ({ onAsk }) => {
    const { t } = useText();
    return (
        <Column gap="sm">
            <EmptyState
                icon="chatbubbles-outline"
                title={t('laws.assistant.empty')}
                message={t('laws.assistant.emptyHint')}
            />
            {EXAMPLES.map((name) => t(`laws.assistant.examples.${name}`)).map((example) => (
                <Chip key={example} label={example} onPress={() => onAsk(example)} />
            ))}
        </Column>
    );
};

const Composer = ({ onAsk }) => {
    const { t } = useText();
    const { draft, setDraft } = useConversation();
    const question = draft.trim();
    const isTooLong = question.length > LONGEST_QUESTION;
    const canSend = question !== '' && !isTooLong;

    async function send() {
        if (canSend && (await onAsk(question))) setDraft('');
    }

    return (
        <>
            <TextBox
                label={t('laws.assistant.field')}
                placeholder={t('laws.assistant.field')}
                value={draft}
                invalid={isTooLong}
                enterKeyHint="send"
                onChangeText={setDraft}
                onSubmitEditing={send}
                trailing={
                    <IconAction icon="send" label={t('laws.assistant.send')} disabled={!canSend} onPress={send} />
                }
            />
            {isTooLong && <Notice tone="danger">{t('laws.assistant.tooLong', { count: LONGEST_QUESTION })}</Notice>}
        </>
    );
};

export default function LawAssistantScreen() {
    const { t, language } = useText();
    const { showFault } = useFeedback();
    const { exchanges, setExchanges } = useConversation();
    const { scrollRef, bringIntoView } = useScrollTarget();

    useEffect(() => {
        const timer = setTimeout(prepareAssistant, SLIDE_IN_MS);
        return () => clearTimeout(timer);
    }, []);

    async function ask(question) {
        try {
            const answer = await LocalModel.answer(question, language);
            setExchanges((earlier) =>
                [...earlier, { id: (earlier.at(-1)?.id ?? 0) + 1, question, answer }].slice(-KEPT_EXCHANGES),
            );
            Keyboard.dismiss();
            announce(answer?.citations[0].text ?? t('laws.assistant.noAnswer'));
            return true;
        } catch (error) {
            showFault(error);
            return false;
        }
    }

    const clear = exchanges.length > 0 && (
        <IconAction onDark icon="trash-outline" label={t('laws.assistant.clear')} onPress={() => setExchanges([])} />
    );

    return (
        <Page
            title={t('laws.assistant.title')}
            actions={clear}
            scrollRef={scrollRef}
            footer={<Composer onAsk={ask} />}
            footerHoldsField
        >
            {exchanges.length === 0 && <Examples onAsk={ask} />}
            {exchanges.map(({ id, question, answer }, index) => (
                <Exchange
                    key={id}
                    question={question}
                    answer={answer}
                    onLayout={index === exchanges.length - 1 ? bringIntoView : undefined}
                />
            ))}
            <LawDisclaimer />
            <ResponsibilityNotice />
        </Page>
    );
}
