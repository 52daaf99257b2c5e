import { View } from 'react-native';
import { useFeedback } from '../../contexts/FeedbackContext';
import { isOtherWaste } from '../../domain/cases/dependents';
import { displayCode, findEntry } from '../../domain/catalogue/entries';
import {
    alwaysHoldsAsbestos,
    declaresHazard,
    isInfectious,
    PICTOGRAMS,
    withCode,
    withHps,
    withoutWaste,
} from '../../domain/labels/draft';
import { useText } from '../../hooks/useText';
import { HpField } from '../cases';
import { CodeField } from '../catalogue';
import { Column, Notice } from '../common';
import { CheckField, ChoiceField, DateField, problemText, TextField } from '../inputs';

const HazardChoices = ({ draft, error, onChange }) => {
    const { t } = useText();
    const isHazardous = findEntry(draft.code)?.hazardous;
    const tick = (field, label = t(`labels.fields.${field}`)) => (
        <CheckField label={label} value={draft[field]} onChange={(value) => onChange({ ...draft, [field]: value })} />
    );
    return (
        <Column>
            <HpField
                label={t('labels.fields.declaredHps')}
                code={draft.code}
                value={draft.declaredHps}
                error={error}
                onChange={(hps) => onChange(withHps(draft, hps))}
            />
            {tick('popGround', t('cases.popGround'))}
            {isHazardous && draft.declaredHps.length === 0 && !draft.popGround ? (
                <Notice tone="warning">{t('labels.noHps')}</Notice>
            ) : null}
            <ChoiceField
                multiple
                label={t('labels.fields.pictograms')}
                hint={t('labels.pictogramHint')}
                options={PICTOGRAMS.map((code) => ({ value: code, label: t(`labels.pictograms.${code}`) }))}
                value={draft.pictograms}
                onChange={(pictograms) => onChange({ ...draft, pictograms })}
            />
            {isHazardous && !alwaysHoldsAsbestos(draft.code) ? tick('asbestos') : null}
            {isInfectious(draft.code) && tick('sharps')}
        </Column>
    );
};

/** `problems` are those of `labelProblems` that should show; `anchor` comes from `useFieldAnchors`. */
export const LabelForm = ({ draft, problems, anchor, onChange }) => {
    const { t } = useText();
    const { confirm } = useFeedback();
    const errorOf = (field) => problemText(t, problems[field], 'labels.problems');
    const frame = (field) => ({ label: t(`labels.fields.${field}`), value: draft[field], error: errorOf(field) });
    const setter = (field) => (value) => onChange({ ...draft, [field]: value });

    async function changeCode(code) {
        const next = withCode(draft, code);
        onChange(next);
        if (!isOtherWaste(draft.code, code) || !(draft.description.trim() || declaresHazard(draft))) return;
        const isCleared = await confirm({
            title: t('cases.change.labelTitle', { before: displayCode(draft.code) }),
            message: [draft.description.trim(), draft.declaredHps.join(', ')].filter(Boolean).join('\n'),
            confirmLabel: t('cases.change.labelClear'),
            cancelLabel: t('cases.change.keep'),
        });
        if (isCleared) onChange(withoutWaste(next));
    }

    const fields = {
        code: <CodeField {...frame('code')} onChange={changeCode} />,
        description: <TextField {...frame('description')} multiline onChangeText={setter('description')} />,
        producer: <TextField {...frame('producer')} onChangeText={setter('producer')} />,
        date: <DateField {...frame('date')} onChange={setter('date')} />,
        declaredHps: (findEntry(draft.code)?.hazardous || declaresHazard(draft)) && (
            <HazardChoices draft={draft} error={errorOf('declaredHps')} onChange={onChange} />
        ),
    };
    return Object.entries(fields)
        .filter(([, control]) => control)
        .map(([field, control]) => (
            <View key={field} ref={anchor(field)} collapsable={false}>
                {control}
            </View>
        ));
};
