import { useState } from 'react';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons/ActionButton';
import { TextField } from '../inputs/TextField';
import { BottomSheet } from '../modals/BottomSheet';
import { Notice } from '../common/Notice';

/** `onRead` returns a message when the text cannot be read. */
export const PasteSheet = ({ visible, onRead, onClose }) => {
    const { t } = useText();
    const [text, setText] = useState('');
    const [problem, setProblem] = useState(null);

    // Beside the button, since a long text pushes the end of its field out of sight.
    const footer = (
        <>
            {problem ? <Notice tone="danger">{problem}</Notice> : null}
            <ActionButton label={t('lab.read')} onPress={() => setProblem(onRead(text))} />
        </>
    );
    return (
        <BottomSheet visible={visible} title={t('lab.paste')} onClose={onClose} footer={footer}>
            <TextField
                multiline
                autoCorrect={false}
                label={t('lab.text')}
                hint={t('lab.textHint')}
                value={text}
                onChangeText={setText}
            />
        </BottomSheet>
    );
};
