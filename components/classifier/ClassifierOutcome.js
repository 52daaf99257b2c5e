import { memo } from 'react';
import { displayCode } from '../../domain/catalogue/entries';
import { answering, answersAt, WHOLE_NOTE } from '../../domain/classifier/enquiry';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons';
import { Announced } from '../common';
import { NoCode } from './NoCode';
import { Proposal } from './Proposal';
import { StreamList } from './StreamList';

/** What the classifier made of a description. `onChange` takes a function from the enquiry to its next state. */
export const ClassifierOutcome = memo(function ClassifierOutcome({ outcome, isOneWaste, onChange }) {
    const { t } = useText();
    const { text, state, result, answers } = outcome;
    if (!result) return <NoCode {...outcome} />;

    const questionsAt = (place) => ({
        answers: answersAt(answers, place),
        onAnswer: (question, chosen) => onChange((enquiry) => answering(enquiry, place, question, chosen)),
    });
    const count = result.streams?.length;
    const isList = count > 0 && !isOneWaste;
    const summary = isList
        ? t('classifier.streams.title', { count })
        : `${displayCode(result.code)}, ${t(`classifier.confidence.${result.confidence}`)}`;
    return (
        <Announced text={summary} gap="lg">
            {isList ? (
                <StreamList streams={result.streams} questionsAt={questionsAt} />
            ) : (
                <Proposal result={result} text={text} state={state} {...questionsAt(WHOLE_NOTE)} />
            )}
            {count > 0 && (
                <ActionButton
                    variant="secondary"
                    label={t(isList ? 'classifier.streams.asOne' : 'classifier.streams.apart', { count })}
                    onPress={() => onChange((enquiry) => ({ ...enquiry, isOneWaste: isList }))}
                />
            )}
        </Announced>
    );
});
