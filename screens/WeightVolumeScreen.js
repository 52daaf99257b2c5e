import { useCallback } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../components/buttons';
import { Card } from '../components/cards';
import { Copy, Notice, Page, RecordNotice, Section } from '../components/common';
import { ChoiceField } from '../components/inputs';
import { VolumeGauges } from '../components/storage';
import { LoadForm, TallyLoads } from '../components/tools';
import { useFeedback } from '../contexts/FeedbackContext';
import { quantityText } from '../domain/conversion/quantity';
import { isOtherThanSoil } from '../domain/conversion/weightVolume';
import { breachedLimits, VOLUME_LIMITS } from '../domain/storage/limits';
import { MAX_LOADS, tallyVolumes, withLoad, withLoadBack, withoutLoad } from '../domain/storage/tally';
import { useFieldAnchors } from '../hooks/useFieldAnchors';
import { useStoredRecord } from '../contexts/RecordsContext';
import { useText } from '../hooks/useText';

const Tally = ({ record: { value: tally, update } }) => {
    const { t } = useText();
    const { confirm, offerUndo } = useFeedback();

    const remove = useCallback(
        async (load, index) => {
            if (!(await update((stored) => withoutLoad(stored, load.id)))) return;
            if (await offerUndo(t('tools.tally.removed'))) await update((stored) => withLoadBack(stored, load, index));
        },
        [update, offerUndo, t],
    );

    async function clear() {
        const isAgreed = await confirm({
            title: t('tools.tally.clearTitle'),
            message: t('tools.tally.clearMessage'),
            confirmLabel: t('tools.tally.clearConfirm'),
            destructive: true,
        });
        if (isAgreed) await update((stored) => ({ ...stored, loads: [] }));
    }

    return (
        <Section title={t('tools.tally.title')}>
            <Card>
                <VolumeGauges kind={tally.kind} volumes={tallyVolumes(tally)} />
                <ChoiceField
                    label={t('storage.form.kind')}
                    hint={`${t('tools.tally.timeMode')} ${t(`storage.sources.${tally.kind}`)}`}
                    options={Object.keys(VOLUME_LIMITS).map((value) => ({ value, label: t(`storage.kinds.${value}`) }))}
                    value={tally.kind}
                    onChange={(kind) => update((stored) => ({ ...stored, kind }))}
                />
                {tally.kind === 'soil' && tally.loads.some((load) => isOtherThanSoil(load.materialId)) && (
                    <Notice tone="warning">{t('tools.tally.notSoil')}</Notice>
                )}
            </Card>
            {tally.loads.length === 0 ? (
                <Copy color="muted">{t('tools.tally.empty')}</Copy>
            ) : (
                <>
                    <TallyLoads loads={tally.loads} onRemove={remove} />
                    <ActionButton variant="danger" label={t('tools.tally.clear')} onPress={clear} />
                </>
            )}
        </Section>
    );
};

export default function WeightVolumeScreen() {
    const { t, language } = useText();
    const { notify, showFault } = useFeedback();
    const { scrollRef, anchor, reveal } = useFieldAnchors();
    const record = useStoredRecord('tally');

    async function add(load) {
        if (record.value.loads.length >= MAX_LOADS) {
            await showFault(new Error(t('tools.tally.full', { limit: MAX_LOADS })));
            return false;
        }
        const next = withLoad(record.value, load);
        if (!(await record.update((stored) => withLoad(stored, load)))) return false;
        notify(t('tools.weight.added', { volume: quantityText(load.m3, 'm³', language) }));
        // On a phone the tally lies below the fold, where a warning would go unseen.
        if (breachedLimits(next.kind, tallyVolumes(next)).length > 0) reveal('tally');
        return true;
    }

    return (
        <Page title={t('tools.weight.title')} scrollRef={scrollRef}>
            <LoadForm onAdd={add} />
            <View ref={anchor('tally')} collapsable={false}>
                <RecordNotice record={record} title={t('tools.tally.title')} />
                {record.loaded && !record.fault ? <Tally record={record} /> : null}
            </View>
        </Page>
    );
}
