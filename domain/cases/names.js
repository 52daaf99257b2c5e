import { foldText } from '../text.js';

export const tidyName = (name) => name.trim().replace(/\s+/g, ' ');

/** Makes one name of "Officina Dell'Orto" and "officina  dell’orto ": iOS curls quotes as they are typed. */
export const nameKey = (name) =>
    foldText(tidyName(name))
        .replace(/[‘’ʼ`´]/g, "'")
        .replace(/[“”«»]/g, '"');

const numbersIn = (text) => text.split(',').map(nameKey).filter(Boolean);

/** Whether a case names one of the report numbers in `earlier`. */
export const namesReport = ({ testReport }, earlier) =>
    numbersIn(earlier).some((one) => numbersIn(testReport).includes(one));
