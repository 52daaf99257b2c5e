import { readReportText } from '../../../domain/lab/report.js';

const SPACED = 'Parametro U.M. Risultato\nPiombo mg/kg 12,3\nZinco mg/kg 44';
const SHEET = 'Parametro;UM;Risultato\nPiombo;mg/kg;12,3\nZinco;mg/kg;44';

const under = (line) => readReportText(`${line.includes(';') ? SHEET : SPACED}\n${line}`);

test.each([
    'Rame in corso',
    'Rame 12,5a',
    'Rame = in corso',
    'Telodrin 12-15',
    'Telodrin (prova non accreditata) 120',
    'Sostanza attiva 12 100 Metodo interno',
    'Fibre ceramiche presenti',
    '<0,5 Per fluoro ottanolo',
    'Il campione contiene il 2 % di amianto.',
    'Nota: riscontrata presenza di amianto crisotilo',
    'Il piombo, alla seconda analisi, risulta pari a 4100 mg/kg.',
    'Telodrin;;12-mag',
    'Telodrin;;120;prova subappaltata',
    'Telodrin in eluato;;12',
])('%j under a table is shown as unread', (line) => {
    expect(under(line).unread).toHaveLength(1);
});

test.each([
    'Pagina 1 di 2',
    'Elementi in tracce',
    'Fenoli - valori in mg/kg',
    'Massa del campione ricevuto 1,5 kg',
    'Il piombo (12,3 mg/kg) non supera il limite.',
    'Studio Rossi;;Rapporto di prova nr. 2601 del 02-10-2026',
    '< LQ: inferiore al limite di quantificazione;;',
])('%j under a table raises no question', (line) => {
    expect(under(line)).toMatchObject({ readings: [{ doubts: [] }, { doubts: [] }], unread: [] });
});
