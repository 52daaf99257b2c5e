import { useCallback, useEffect, useState } from 'react';
import { ActionButton } from '../components/buttons';
import { Card } from '../components/cards';
import { Copy, GlyphCircle, Notice, Page, Row, Waiting } from '../components/common';
import { RestoreButton, StoreProblem } from '../components/settings';
import { useSubscription } from '../contexts/SubscriptionContext';
import { useStoreRequest } from '../hooks/useStoreRequest';
import { useText } from '../hooks/useText';
import { Billing } from '../services/Billing';

const FEATURE_ICONS = {
    classifier: 'sparkles',
    cases: 'document-text',
    hazard: 'flask',
    tools: 'construct',
    laws: 'chatbubbles',
};

const Offer = () => {
    const { t, language } = useText();
    const { purchase } = useSubscription();
    const [product, setProduct] = useState(null);
    const { busy, problem, run } = useStoreRequest();

    const loadProduct = useCallback(() => run(() => Billing.getProduct(language).then(setProduct)), [run, language]);
    useEffect(() => {
        loadProduct();
    }, [loadProduct]);

    const subscribe = () => run(purchase);
    return (
        <Card>
            {busy && !product && <Waiting />}
            {product && <Copy variant="title">{t('settings.paywall.price', { price: product.price })}</Copy>}
            <Notice>{t('settings.standIn.note')}</Notice>
            <StoreProblem problem={problem} onRetry={product ? subscribe : loadProduct} />
            {product && <ActionButton label={t('settings.paywall.subscribe')} busy={busy} onPress={subscribe} />}
            <RestoreButton />
        </Card>
    );
};

/** Also stands in place of any locked screen, which appears as soon as the subscription is active. */
export default function PaywallScreen() {
    const { t } = useText();
    const { active, entitlement } = useSubscription();

    return (
        <Page icon="lock-closed" title={t('settings.paywall.title')} subtitle={t('settings.paywall.subtitle')}>
            {!active && entitlement?.expiresAt ? <Notice tone="warning">{t('settings.paywall.expired')}</Notice> : null}
            {active ? <Notice tone="success" title={t('settings.paywall.active')} /> : <Offer />}
            <Card>
                {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
                    <Row key={feature} gap="md">
                        <GlyphCircle name={icon} />
                        <Copy>{t(`settings.paywall.features.${feature}`)}</Copy>
                    </Row>
                ))}
            </Card>
            <Copy variant="caption" color="muted">
                {t('settings.paywall.free')}
            </Copy>
        </Page>
    );
}
