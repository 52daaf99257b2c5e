import { useNavigation } from '@react-navigation/native';
import { useCaseStore } from '../../contexts/CasesContext';
import { caseSeedOf } from '../../domain/classifier/enquiry';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';

/** Makes a draft of each waste of a list. One with no proposal gets a draft too, so that none is forgotten. */
export const CreateCasesButton = ({ streams }) => {
    const { t } = useText();
    const store = useCaseStore();
    const navigation = useNavigation();

    function create() {
        for (const { text, ...stream } of streams) {
            store.create(stream.code ? { ...caseSeedOf(stream, text), code: stream.code } : { description: text });
        }
        navigation.popTo('Tabs', { screen: 'Cases' });
    }

    return (
        <ActionButton
            icon="documents-outline"
            label={t('classifier.streams.create', { count: streams.length })}
            onPress={create}
        />
    );
};
