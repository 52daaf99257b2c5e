import { useState } from 'react';
import * as limits from '../../domain/lab/limits';
import { readReportText } from '../../domain/lab/report';
import { useText } from '../../hooks/useText';
import { openReportFile, readAttachedReport } from '../../services/reportFile';
import { ActionButton } from '../buttons/ActionButton';
import { Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { PasteSheet } from './PasteSheet';
import { ReviewSheet } from './ReviewSheet';

/**
 * Reads a report that is picked, pasted or among those `attached`, and has the user check it. `onImport` then gets
 * `{ rows, findings, dryMatterPercent, ph, asRead, reportNumber, reportDate, file }`.
 */
export const ReportImport = ({ attached, onImport }) => {
    const { t } = useText();
    const [step, setStep] = useState(null);
    const [report, setReport] = useState(null);
    const [error, setError] = useState(null);

    const review = (read) => {
        setReport({ ...read, key: (report?.key ?? 0) + 1 });
        setStep('review');
    };
    const open = async (readFile) => {
        setError(null);
        setStep('reading');
        const read = await readFile().catch(() => ({ error: 'unopened' }));
        if (read && !read.error) return review(read);
        setError(read?.error);
        return setStep(null);
    };
    const paste = (text) => {
        const read = readReportText(text);
        if (!read.error) review({ ...read, file: null });
        return read.error && t(`lab.error.${read.error}`, { ...limits });
    };
    const finish = (results) => {
        setStep(null);
        setReport(null);
        onImport({ ...results, file: report.file });
    };

    return (
        <Column gap="sm">
            {attached.map((file) => (
                <ActionButton
                    key={file.id}
                    variant="secondary"
                    icon="attach-outline"
                    label={t('hazard.report.readAttached', { name: file.name })}
                    disabled={step === 'reading'}
                    onPress={() => open(() => readAttachedReport(file))}
                />
            ))}
            <Row wrap>
                <ActionButton
                    grow
                    variant="secondary"
                    icon="document-attach-outline"
                    label={t('lab.open')}
                    busy={step === 'reading'}
                    onPress={() => open(openReportFile)}
                />
                <ActionButton
                    grow
                    variant="secondary"
                    icon="clipboard-outline"
                    label={t('lab.paste')}
                    disabled={step === 'reading'}
                    onPress={() => {
                        setError(null);
                        setStep('paste');
                    }}
                />
            </Row>
            {error ? <Notice tone="danger">{t(`lab.error.${error}`, { ...limits })}</Notice> : null}
            {report && step === null ? (
                <Notice tone="warning" actions={[{ label: t('lab.resume'), onPress: () => setStep('review') }]}>
                    {t('lab.notImported')}
                </Notice>
            ) : null}
            <PasteSheet visible={step === 'paste'} onRead={paste} onClose={() => setStep(null)} />
            {report ? (
                <ReviewSheet
                    key={report.key}
                    visible={step === 'review'}
                    report={report}
                    onDone={finish}
                    onClose={() => setStep(null)}
                />
            ) : null}
        </Column>
    );
};
