import { readReportText } from '../../../domain/lab/report.js';
import { shortReadings } from './readings.js';

const HEADINGS = 'Parametro U.M. Risultato Limite';
const TABLE = `${HEADINGS}\nPiombo mg/kg 34,2 100`;
const read = (text) => shortReadings(readReportText(text));

test.each([
    ['Data rapporto 01-10-2025\nRapporto di prova n. 55/25', '55/25', '2025-10-01'],
    ['Data del rapporto: 3 marzo 2025\nRapporto di prova n. 55/25', '55/25', '2025-03-03'],
    ['RAPPORTO DI PROVA N. 25 LA 04512 del 03/04/2025', '25 LA 04512', '2025-04-03'],
    ['Rapporto di prova n. 451 rev. 1 del 03/04/2025', '451', '2025-04-03'],
    ['Rapporto 1:10 in acqua', null, null],
    ['Report No: 77\nIssue Date: March 4, 2025', '77', '2025-03-04'],
    ['Report No: 77\nReport Date: 03/04/2025\nDate received: 02/27/2025', '77', '2025-03-04'],
])('%j is report %s of %s', (title, reportNumber, reportDate) => {
    const report = readReportText(`${title}\n${TABLE}`);
    expect(report).toMatchObject({ reportNumber, reportDate });
    expect(shortReadings(report)).toBe('Pb 34.2 mg/kg');
});

test.each(['TS', 'ST', 'sec', 'd.b.', 'DS', 'dwt', 'R.S.', '(rif. al secco)'])(
    '"mg/kg %s" is on dry matter',
    (basis) => {
        expect(read(`Parametro;U.M.;Risultato\nPiombo;mg/kg ${basis};34,2`)).toBe('Pb 34.2 mg/kg dry');
    },
);

test.each(['˂', '‹', '\uf03c', '&lt;'])('%j is a "less than"', (sign) => {
    expect(read(`Parametro;U.M.;Risultato\nPiombo;mg/kg;${sign}0,5`)).toBe('Pb <0.5 mg/kg');
});

test.each([
    ['Parametro;U.M.;Risultato\nPiombo;mg/kg p.a.;34,2', '? Pb'],
    ['Parametro;Risultato;UM;Sul secco\nPiombo;34,2;mg/kg;Sì\nZinco;211;mg/kg;No', 'Pb 34.2 mg/kg dry, Zn 211 mg/kg'],
    ['Analyte,Result,Units,Basis\nLead,34.2,mg/kg,D\nZinc,211,mg/kg,W', 'Pb 34.2 mg/kg dry, Zn 211 mg/kg'],
    ['Parametro;UM;Risultato;Base\nPiombo;mg/kg;34,2;TS', '? Pb'],
    ['Parametro;Risultato (mg/kg frazione secca)\nPiombo;34,2', '? Pb'],
    ['Parametro;UM;Risultato (1)\nPiombo;mg/kg;34,2\n(1) Valori espressi sulla sostanza secca', '? Pb'],
    ['Parametro;UM;Risultato\nMetalli *\nPiombo;mg/kg;34,2\n* espressi sulla sostanza secca', '? Pb'],
    ['Parametro;UM;Op;Risultato\nPiombo;mg/kg;LT;0,5', 'Pb <0.5 mg/kg'],
    ['Parametro;UM;Risultato;Note\nPiombo;mg/kg;0,5;non rilevato', '? Pb'],
    ['Analyte,Result,Detected,RL,Units\nLead,,N,0.5,mg/kg', 'Pb <0.5 mg/kg'],
    ['DescCampione;CodProva;DescProva;UdM;ValoreNum;LimLegge\nTerreno C3;200;Piombo;mg/kg;34,2;100', 'Pb 34.2 mg/kg'],
    ['nomeParametro;unitaMisura;valoreMisurato;limiteLegge\nPiombo;mg/kg;34,2;100', 'Pb 34.2 mg/kg'],
    ['Prova\nUnità di\nmisura Risultato Limite\nPiombo mg/kg 34,2 100', 'Pb 34.2 mg/kg'],
    [`${HEADINGS}\nPiombo mg/kg come Pb 34,2 100`, 'Pb 34.2 mg/kg'],
    [`${HEADINGS}\nPiombomg/kg 34,2 100`, 'Pb 34.2 mg/kg'],
    ['34,2Piombo mg/kg', 'Pb 34.2 mg/kg'],
    [`${HEADINGS}\nUmidità residua % 1,2`, '? moisture'],
    [`${TABLE}\npH (fine prova) 8,8`, 'Pb 34.2 mg/kg, ? ph'],
    [`${TABLE}\nRilascio in acqua L/S 10\nPiombo mg/kg 0,2 5`, 'Pb 34.2 mg/kg, Pb 0.2 mg/kg eluate'],
])('%j gives %s', (text, expected) => {
    expect(read(text)).toBe(expected);
});
