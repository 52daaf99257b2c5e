import { useState } from 'react';
import { isCondition } from '../../domain/lab/conditions';
import { findParameter, parameterById, searchParameters } from '../../domain/lab/parameters';
import { isComplete } from '../../domain/lab/review';
import { readValue } from '../../domain/lab/value';
import { editableNumber } from '../../domain/numbers';
import { useText } from '../../hooks/useText';
import { ActionButton } from '../buttons/ActionButton';
import { Chip } from '../buttons/Chip';
import { Card } from '../cards/Card';
import { Copy } from '../common/Copy';
import { Row } from '../common/Layout';
import { ChoiceField } from '../inputs/ChoiceField';
import { problemText } from '../inputs/problemText';
import { TextField } from '../inputs/TextField';
import { BASES, UNITS } from './wording';

const MAX_SUGGESTIONS = 4;

function typedValue(t, language, { value, sign }) {
    if (value !== null) return `${sign === '=' ? '' : sign}${editableNumber(value, language)}`;
    return sign === '=' ? '' : t(sign === '>' ? 'lab.present' : 'lab.notDetected');
}

function valueProblem(t, figure, entry) {
    if (figure.error) return figure.error === 'undetermined' ? t('lab.doubt.undetermined') : problemText(t, figure);
    return isCondition(entry) && !isComplete(entry) ? t('lab.doubt.impossible') : undefined;
}

export const ReadingEditor = ({ entry, onChange, onCancel }) => {
    const { t, language } = useText();
    const [name, setName] = useState(entry.name);
    const [text, setText] = useState(() => typedValue(t, language, entry));
    const [unit, setUnit] = useState(entry.unit);
    const [basis, setBasis] = useState(entry.basis);
    const [wasTried, setWasTried] = useState(false);

    const parameter = name === entry.name ? parameterById(entry.parameterId) : findParameter(name);
    const suggestions = parameter || name.trim().length < 3 ? [] : searchParameters(name).slice(0, MAX_SUGGESTIONS);
    const figure = readValue(text, language === 'it' && text.includes(',') ? ',' : undefined);
    const edited = {
        name: name.trim(),
        parameterId: parameter?.id ?? null,
        value: figure.value,
        sign: figure.sign,
        unit,
        basis,
    };
    const save = () =>
        figure.error || !isComplete(edited) ? setWasTried(true) : onChange(entry.key, { ...edited, status: 'kept' });

    return (
        <Card>
            <Copy variant="caption" color="muted" selectable>
                {entry.source}
            </Copy>
            <TextField
                label={t('lab.parameter')}
                hint={parameter ? t('lab.readAs', { name: parameter.name[language] }) : t('lab.unknownHint')}
                error={wasTried && edited.name === '' ? t('lab.nameNeeded') : undefined}
                autoCorrect={false}
                value={name}
                onChangeText={setName}
            />
            {suggestions.length > 0 && (
                <Row wrap>
                    {suggestions.map(({ id, name: names }) => (
                        <Chip key={id} label={names[language]} onPress={() => setName(names[language])} />
                    ))}
                </Row>
            )}
            <TextField
                label={t('lab.result')}
                hint={t('lab.resultHint')}
                error={wasTried ? valueProblem(t, figure, edited) : undefined}
                autoCapitalize="none"
                autoCorrect={false}
                value={text}
                onChangeText={setText}
            />
            <ChoiceField
                label={t('lab.unit')}
                error={wasTried && unit === null && parameter?.id !== 'ph' ? t('lab.unitNeeded') : undefined}
                options={[...new Set([...UNITS, entry.unit ?? UNITS[0]])].map((value) => ({ value, label: value }))}
                value={unit}
                onChange={setUnit}
            />
            <ChoiceField
                label={t('lab.basis')}
                options={BASES.map((value) => ({ value, label: t(`lab.bases.${value}`) }))}
                value={basis}
                onChange={setBasis}
            />
            <Row wrap>
                <ActionButton compact label={t('lab.keep')} onPress={save} />
                <ActionButton
                    compact
                    variant="secondary"
                    label={t('lab.leave')}
                    onPress={() => onChange(entry.key, { status: 'left' })}
                />
                <ActionButton compact variant="plain" label={t('common.cancel')} onPress={onCancel} />
            </Row>
        </Card>
    );
};
