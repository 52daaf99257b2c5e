import { useNavigation } from '@react-navigation/native';
import { useCaseStore } from '../../contexts/CasesContext';
import { caseSeedOf } from '../../domain/classifier/enquiry';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';

/** Makes a draft of each waste of a list, and opens them as one job. One with no proposal gets a draft too. */
export const CreateCasesButton = ({ streams }) => {
    const { t } = useText();
    const store = useCaseStore();
    const navigation = useNavigation();

    function create() {
        const caseIds = streams.map(({ text, ...stream }) =>
            store.create(stream.code ? { ...caseSeedOf(stream, text), code: stream.code } : { description: text }),
        );
        // Back from the job leads to the drafts, and not to a button that would make them again.
        navigation.popTo('Tabs', { screen: 'Cases' });
        navigation.push('Job', { caseIds });
    }

    return (
        <ActionButton
            icon="documents-outline"
            label={t('classifier.streams.create', { count: streams.length })}
            onPress={create}
        />
    );
};
