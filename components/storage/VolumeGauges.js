import { StyleSheet } from 'react-native';
import { quantityText } from '../../domain/conversion/quantity';
import { breachedLimits, VOLUME_LIMITS } from '../../domain/storage/limits';
import { useText } from '../../hooks/useText';
import { Column, Copy, Notice, ProgressBar, Row } from '../common';

/** The total and hazardous volumes against their limits, with a warning for each one that calls for removal. */
export const VolumeGauges = ({ kind, volumes }) => {
    const { t, language } = useText();
    const limits = VOLUME_LIMITS[kind];
    const breaches = breachedLimits(kind, volumes);
    const m3 = (value) => quantityText(value, 'm³', language);

    const gauge = (name, volume) => (
        <Column gap="xs">
            <Row wrap style={styles.figures}>
                <Copy variant="label" color="muted">
                    {t(`storage.gauge.${name}`)}
                </Copy>
                <Copy variant="strong" color={breaches.includes(name) ? 'danger' : 'text'}>
                    {t('storage.gauge.of', { volume: m3(volume), limit: m3(limits[name]) })}
                </Copy>
            </Row>
            <ProgressBar share={Math.min(1, Number(volume) / limits[name])} label={t(`storage.gauge.${name}`)} />
        </Column>
    );

    return (
        <Column>
            {breaches.map((name) => (
                <Notice key={name} tone="danger" title={t(`storage.breach.${name}`, { limit: m3(limits[name]) })}>
                    {t('storage.breach.action')}
                </Notice>
            ))}
            {gauge('total', volumes.totalM3)}
            {gauge('hazardous', volumes.hazardousM3)}
        </Column>
    );
};

const styles = StyleSheet.create({
    figures: { justifyContent: 'space-between' },
});
