// A soil report with invented figures. Its lead makes the waste HP10 and HP14.
const METALS = {
    Antimonio: '2,1',
    Arsenico: '14,8',
    Bario: '212',
    Berillio: '<1',
    Boro: '18',
    Cadmio: '1,9',
    Cobalto: '11,4',
    'Cromo totale': '86',
    'Cromo VI': '<1',
    Manganese: '640',
    Mercurio: '0,42',
    Molibdeno: '<2',
    Nichel: '47',
    Piombo: '4.350',
    Rame: '188',
    Selenio: '<1',
    Stagno: '9,3',
    Tallio: '<1',
    Vanadio: '38',
    Zinco: '415',
};
const PAHS = `Naftalene;Acenaftene;Fluorene;Fenantrene;Antracene;Fluorantene;Pirene;Benzo(a)antracene;Crisene
Benzo(b)fluorantene;Benzo(j)fluorantene;Benzo(k)fluorantene;Benzo(e)pirene;Benzo(a)pirene;Dibenzo(a,h)antracene
Indeno(1,2,3-cd)pirene;Benzo(g,h,i)perilene`;
const SOLVENTS = `Benzene;Toluene;Etilbenzene;Xileni;Stirene;Cumene;1,3-Butadiene;Diclorometano;Triclorometano
Cloruro di vinile;1,2-Dicloroetano;1,1-Dicloroetilene;Tricloroetilene;Tetracloroetilene;1,1,1-Tricloroetano
1,2-Dicloropropano`;

const listed = (names) => names.split(/[;\n]/);
const dry = (method) => (pair) => [pair[0], method, 'mg/kg s.s.', pair[1]];

export const SOIL_HEADINGS = ['Parametro', 'Metodo', 'U.M.', 'Risultato'];

export const SOIL_ROWS = [
    ['Residuo a 105 °C', 'UNI EN 14346:2007 Met. A', '%', '86,4'],
    ['pH', 'CNR IRSA 1 Q 64 Vol 3 1985', 'unità pH', '8,1'],
    ...Object.entries(METALS).map(dry('UNI EN 13657:2004 + UNI EN ISO 11885:2009')),
    ...listed(PAHS)
        .map((name, at) => [name, at % 3 ? '<0,1' : `0,${21 + at}`])
        .map(dry('EPA 3550C 2007 + EPA 8270E 2018')),
    ...listed(SOLVENTS)
        .map((name) => [name, '<0,05'])
        .map(dry('EPA 5021A 2014 + EPA 8260D 2018')),
    ['Idrocarburi C10-C40', 'UNI EN 14039:2005', 'mg/kg s.s.', '380'],
    ['Idrocarburi C<12', 'EPA 5021A 2014 + EPA 8015C 2007', 'mg/kg s.s.', '<5'],
    ['PCB totali', 'EPA 8082A 2007', 'mg/kg s.s.', '<0,01'],
    ['Cianuri liberi', 'M.U. 2251:08', 'mg/kg s.s.', '<0,5'],
    ['Amianto', 'DM 06/09/1994 All. 1', 'mg/kg', '<1000'],
];

export const SOIL_TITLE = 'Rapporto di prova n. 26/0412 del 14/12/2026';

/** The report as text, with `separator` between its cells. */
export const soilText = (separator = ';', rows = SOIL_ROWS) =>
    [SOIL_TITLE, ...[SOIL_HEADINGS, ...rows].map((cells) => cells.join(separator))].join('\n');
