import { useText } from '../../hooks/useText';
import { Notice } from '../common/Notice';

/** Which of a file's samples is the waste. `onAnswer` gets the samples to keep. */
export const SampleQuestion = ({ samples, onAnswer }) => {
    const { t } = useText();
    const actions = [
        ...samples.map((sample) => ({ label: t('lab.onlySample', { sample }), onPress: () => onAnswer([sample]) })),
        { label: t('lab.allSamples'), onPress: () => onAnswer(samples) },
    ];
    return <Notice tone="warning" title={t('lab.whichSample')} actions={actions} />;
};
