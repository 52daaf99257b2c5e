import { createContext, useContext, useEffect, useState } from 'react';
import { createCaseStore } from '../domain/cases/store';
import { i18n } from '../locales';
import { askBeforeClosing } from '../services/appWindow';
import { recoverPhotos } from '../services/casePhotos';
import * as caseStorage from '../services/caseStorage';
import { useFeedback } from './FeedbackContext';
import { useCaseFault } from './useCaseFault';

const CasesContext = createContext(null);

/** It reads no case until a screen asks for one. */
export const CasesProvider = ({ children }) => {
    const [store] = useState(() => createCaseStore(caseStorage));
    const { notify, showFault } = useFeedback();
    const reportAs = useCaseFault();

    useEffect(() => {
        function report(outcome) {
            if (outcome?.isRecovered) notify(i18n.t('cases.photos.recovered', outcome));
            else if (outcome) showFault(new Error(i18n.t('cases.photos.lost')), i18n.t('cases.photos.lostTitle'));
        }
        recoverPhotos(store).then(report, reportAs('picture'));
    }, [store, notify, showFault, reportAs]);

    useEffect(() => askBeforeClosing(store.hasUnsavedWork), [store]);

    return <CasesContext value={store}>{children}</CasesContext>;
};

/** The store of `domain/cases/store.js`, for its operations. To show its state, use `hooks/useCase.js`. */
export const useCaseStore = () => useContext(CasesContext);
