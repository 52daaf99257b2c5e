import { createContext, useContext, useMemo, useState } from 'react';

const TopicContext = createContext(null);
const ConversationContext = createContext(null);

export const LawsProvider = ({ children }) => {
    const [topic, setTopic] = useState(null);
    const filter = useMemo(() => ({ topic, setTopic }), [topic]);

    const [draft, setDraft] = useState('');
    const [exchanges, setExchanges] = useState([]);
    const conversation = useMemo(() => ({ draft, setDraft, exchanges, setExchanges }), [draft, exchanges]);

    return (
        <TopicContext value={filter}>
            <ConversationContext value={conversation}>{children}</ConversationContext>
        </TopicContext>
    );
};

/** The library's filter. It lives here because the list moves between panes when a tablet is resized. */
export const useLawTopic = () => useContext(TopicContext);

/** The assistant's chat and the half-typed question. They survive Back, but are never stored. */
export const useConversation = () => useContext(ConversationContext);
