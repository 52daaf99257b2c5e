import { CommonActions } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '../components/buttons';
import { MissingCase, PhotoProgress, SignaturePad, SignerFields } from '../components/cases';
import { Column, Copy, Page, Row } from '../components/common';
import { useProfile } from '../contexts/ProfileContext';
import { BLANK_DRAWING, isSignature, signatureOf } from '../domain/cases/signature';
import { signerProblems } from '../domain/cases/signing';
import { fieldText } from '../domain/cases/values';
import { displayCode } from '../domain/catalogue/entries';
import { useCases } from '../hooks/useCase';
import { useCaseActions } from '../hooks/useCaseActions';
import { useText } from '../hooks/useText';
import { space } from '../utils/tokens';

const LOW_SCREEN = 520;
const STEPS = ['Signature', 'Review', 'CaseEditor'];

/** Leaves the steps of signing for the job that they began from, or else for the case, where one tap shares. */
const showSigned = (caseId) => (state) => {
    const isStep = ({ name, params }) => STEPS.includes(name) || (name === 'CaseDetail' && params.caseId === caseId);
    const routes = [...state.routes];
    while (routes.length > 1 && isStep(routes[routes.length - 1])) routes.pop();
    const { name, params } = routes[routes.length - 1];
    if (name !== 'Job' || !params.caseIds.includes(caseId)) routes.push({ name: 'CaseDetail', params: { caseId } });
    return CommonActions.reset({ ...state, index: routes.length - 1, routes });
};

const summaryOf = (wasteCase, language) =>
    [wasteCase.code && displayCode(wasteCase.code), fieldText(wasteCase, 'quantity', language), wasteCase.client.trim()]
        .filter(Boolean)
        .join(' · ');

const SigningPage = ({ cases, navigation }) => {
    const { t, language } = useText();
    const { signCases } = useCaseActions();
    const { profile, saveProfile } = useProfile();
    const isLow = useWindowDimensions().height < LOW_SCREEN;
    const { bottom } = useSafeAreaInsets();
    const [signer, setSigner] = useState({ signerName: profile.signerName, signerRole: profile.signerRole });
    const [drawing, setDrawing] = useState(BLANK_DRAWING);
    const [wasRefused, setWasRefused] = useState(false);
    const [isSaving, setSaving] = useState(false);

    // Remembering the signer only saves typing next time, so a failure needs no dialog.
    const changeSigner = useCallback(
        (changes) => {
            setSigner((current) => ({ ...current, ...changes }));
            saveProfile(changes, { quiet: true });
        },
        [saveProfile],
    );

    async function save() {
        if (!isSignature(drawing.strokes) || Object.values(signerProblems(signer)).some(Boolean))
            return setWasRefused(true);
        setSaving(true);
        const caseIds = cases.map(({ id }) => id);
        const isSigned = await signCases(caseIds, profile, { ...signer, signature: signatureOf(drawing.strokes) });
        return isSigned ? navigation.dispatch(showSigned(caseIds[0])) : setSaving(false);
    }

    const buttons = (
        <Row>
            <ActionButton
                variant="secondary"
                label={t('cases.signature.clear')}
                disabled={isSaving}
                onPress={() => setDrawing(BLANK_DRAWING)}
            />
            <ActionButton grow icon="checkmark" label={t('cases.signature.save')} busy={isSaving} onPress={save} />
        </Row>
    );
    const padError = wasRefused && !isSignature(drawing.strokes) ? t('cases.problems.signatureMissing') : undefined;
    const isOne = cases.length === 1;

    return (
        <Page
            title={t('cases.signature.title', { count: cases.length })}
            subtitle={isOne ? summaryOf(cases[0], language) : t('cases.signature.onEach')}
            subtitleLines={1}
            scroll={false}
            footer={!isLow && buttons}
        >
            <View style={[styles.body, isLow && [styles.bodyLow, { paddingBottom: bottom + space.md }]]}>
                <ScrollView
                    style={isLow ? styles.formLow : styles.form}
                    contentContainerStyle={styles.formContent}
                    keyboardShouldPersistTaps="handled"
                >
                    <PhotoProgress caseId={cases[0].id} />
                    <SignerFields signer={signer} onChange={changeSigner} showsErrors={wasRefused} stacked={isLow} />
                    <Copy variant="caption" color="muted">
                        {t('documents.declaration')}
                    </Copy>
                </ScrollView>
                <Column gap="sm" grow>
                    <SignaturePad drawing={drawing} setDrawing={setDrawing} error={padError} />
                    {isLow && buttons}
                </Column>
            </View>
        </Page>
    );
};

/** One signature for each case of `caseIds`, which the review has passed. */
export default function SignatureScreen({ route, navigation }) {
    const cases = useCases(route.params.caseIds);
    return cases.length > 0 ? <SigningPage cases={cases} navigation={navigation} /> : <MissingCase />;
}

const styles = StyleSheet.create({
    body: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
    bodyLow: { flexDirection: 'row' },
    form: { flexGrow: 0, maxHeight: '65%' },
    formLow: { flexGrow: 0, width: '48%', maxWidth: 340 },
    formContent: { gap: space.md },
});
