import { readReportText } from '../../../domain/lab/report.js';
import { shortReadings } from './readings.js';

const TABLE = 'Parametro;U.M.;Risultato\nPiombo;mg/kg;3800';
const [AS_RECEIVED, DRY, ASKED] = ['Pb 3800 mg/kg', 'Pb 3800 mg/kg dry', '? Pb'];

test.each([
    ['Legenda: s.s. = risultato espresso sulla sostanza secca', AS_RECEIVED],
    ['Ove indicato s.s., il risultato è riferito alla sostanza secca.', AS_RECEIVED],
    ['s.s.: espresso sulla sostanza secca', AS_RECEIVED],
    ['Salvo diversa indicazione (s.s. = sostanza secca) i risultati sono espressi sul tal quale.', AS_RECEIVED],
    ['I risultati sono riferiti al campione tal quale e non sono corretti per il recupero.', AS_RECEIVED],
    ['I valori limite sono espressi sulla sostanza secca.', AS_RECEIVED],
    ['Le concentrazioni di riferimento del D.Lgs. 152/06 sono espresse sulla sostanza secca.', AS_RECEIVED],
    ['Il valore di TOC è espresso sulla sostanza secca.', AS_RECEIVED],
    ['Stabilimento sulla S.S. 16', AS_RECEIVED],
    ['Comune di Sassari (SS)', AS_RECEIVED],
    ['Strumentazione: ICP-MS, GC MS', AS_RECEIVED],
    ['Classificazione eseguita sul tal quale ai sensi del Reg. UE 1357/2014.', AS_RECEIVED],
    ['Se il prelievo non è del laboratorio i risultati sono riferiti al tal quale.', AS_RECEIVED],
    ['Test di cessione: vedi allegato', AS_RECEIVED],
    ['I risultati, ad eccezione del pH, sono espressi sulla sostanza secca.', DRY],
    ['I risultati sono espressi sul secco, ad eccezione del pH e del piombo.', ASKED],
    ['I risultati sono espressi sul secco, salvo ove indicato con °.', ASKED],
    ['Risultati riferiti al residuo secco a 105°C.', DRY],
    ['I valori sono riferiti al campione secco.', DRY],
    ['Dati normalizzati al residuo a 105°C.', DRY],
    ['I risultati sono corretti per il contenuto di umidità.', DRY],
    ['Results are corrected for moisture content.', DRY],
    ['Results are not corrected for moisture or recovery.', AS_RECEIVED],
    ["I risultati non sono corretti per l'umidità.", AS_RECEIVED],
    ['Rifiuto secco indifferenziato', AS_RECEIVED],
    ['Campione essiccato a 40 °C', AS_RECEIVED],
    ['Salvo diversa indicazione, i risultati sono espressi sulla sostanza secca.', DRY],
    ['I risultati sono espressi sulla sostanza secca (s.s. = sostanza secca).', DRY],
    ['I risultati sono espressi sul secco e non sono stati corretti per il recupero.', DRY],
    ['I risultati sono riferiti alla totalità dei materiali secchi, comprensiva dello scheletro.', DRY],
    ['All results are expressed on a dry weight basis unless otherwise stated.', DRY],
    ['I risultati non sono riferiti alla sostanza secca.', ASKED],
    ['I risultati sono espressi sulla sostanza secca dove specificato.', ASKED],
    ['Per i terreni i risultati sono espressi sulla sostanza secca.', ASKED],
    ['Il valore dello zinco è espresso sulla sostanza secca.', ASKED],
    ['I risultati sono riferiti alla sostanza secca, tranne quelli indicati con °.', ASKED],
    ["Analisi eseguite sul campione essiccato all'aria", ASKED],
    ['I valori in Tabella 2 sono riferiti alla sostanza secca.', ASKED],
    ['I limiti e i risultati sono espressi sulla sostanza secca.', ASKED],
    ['Risultati e incertezze sono espressi sulla sostanza secca.', ASKED],
    ['Tutti i risultati sono espressi sulla massa secca.', DRY],
])('%j above or below the table gives %s', (note, expected) => {
    expect(shortReadings(readReportText(`${note}\n${TABLE}`))).toBe(expected);
    expect(shortReadings(readReportText(`${TABLE}\n${note}`))).toBe(expected);
});

test.each(['Note: risultati sul secco', 'Tutti i dati sono da intendersi su base secca.'])(
    '%j is asked about even where another row is on dry matter',
    (note) => {
        const text = `${TABLE}\nTOC;% s.s.;3,1\n${note}`;
        expect(shortReadings(readReportText(text))).toBe('? Pb, toc 3.1 % dry');
    },
);

test.each([
    ['B) SUL SECCO', 'dry'],
    ['Le concentrazioni nella tabella sottostante sono espresse sul secco.', 'dry'],
    ['Rilascio in acqua deionizzata', 'eluate'],
    ['UNI EN 12457-2:2004', 'eluate'],
    ['Matrice: eluato', 'eluate'],
    ['Test di cessione (mg/kg s.s.) - Tab. 5', 'eluate'],
    ['Verifiche per lo smaltimento in un impianto per inerti - prova di cessione', 'eluate'],
])('the table under %j is on %s', (title, basis) => {
    const text = `${TABLE}\n${title}\nParametro;U.M.;Risultato\nRame;mg/kg;0,23\nCloruri;mg/kg;231`;
    expect(shortReadings(readReportText(text))).toBe(
        `${AS_RECEIVED}, Cu 0.23 mg/kg ${basis}, chloride 231 mg/kg ${basis}`,
    );
});

test.each([
    ['Matrice secca', ASKED],
    ['Dati su materiale anidro', ASKED],
    ['Campione secco', ASKED],
    ['Descrizione: fango secco', AS_RECEIVED],
])('the words "%s" straight over a table give %s', (title, expected) => {
    expect(shortReadings(readReportText(`${title}\n${TABLE}`))).toBe(expected);
});
