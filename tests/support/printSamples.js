import { CONTENT_BUILDERS, issueRevision } from '../../domain/documents/issue.js';
import { pagesHtml, renderPages } from '../../domain/documents/render.js';
import { TEXT_FIELDS } from '../../domain/cases/fields.js';
import formatOne from '../fixtures/format-1/revision.json' with { type: 'json' };
import { completeCase, PROFILE, SIGNING } from './cases.js';
import { LOGO_URI } from './labels.js';
import { soilCase } from './soil.js';

const ANY_IMAGE = new Proxy({}, { get: () => LOGO_URI });
const COMPANY = { ...PROFILE, logoPath: 'logo.png' };
const PHOTOS = Array.from({ length: 7 }, (_, index) => ({
    path: `${index}.jpg`,
    caption: (index % 2 ? 'a\n' : 'Scavo ').repeat(index * (index % 2 ? 20 : 5)),
}));

const filledWith = (filler) =>
    Object.fromEntries(
        Object.entries(TEXT_FIELDS)
            .filter(([field]) => field !== 'quantity')
            .map(([field, { maxLength }]) => [field, 'A'.padEnd(maxLength - 1, filler) + 'Z']),
    );

const issued = (wasteCase) => issueRevision(wasteCase, COMPANY, SIGNING).frozen;
const draft = (wasteCase) => ({ sheet: { it: CONTENT_BUILDERS.sheet(wasteCase, COMPANY, 'it') } });

/** `{ html, identities }`, with the case and revision that each page must name. */
function printed(kind, ...revisions) {
    const documents = revisions.map(({ [kind]: { it }, signature }) => ({
        identity: it.identity,
        pages: renderPages(it, ANY_IMAGE, signature),
    }));
    return {
        html: pagesHtml(
            { language: 'it', title: kind },
            documents.map(({ pages }) => pages),
        ),
        identities: documents.flatMap(({ identity, pages }) => pages.map(() => identity)),
    };
}

/** Documents that each print engine must break where the app did: usual ones, and the hardest to measure. */
export function printSamples() {
    const [roof, soil] = [completeCase(), soilCase()].map(issued);
    const fullest = (filler) =>
        printed('sheet', issued(soilCase({ ...filledWith(filler), adr: 'yes', production: 'regular' })));
    return {
        roof: printed('sheet', roof),
        'soil-sheet': printed('sheet', soil),
        'soil-report': printed('report', soil),
        several: printed('sheet', roof, soil, formatOne.data),
        'format-1-report': printed('report', formatOne.data),
        draft: printed('sheet', draft(completeCase({ photos: PHOTOS }))),
        'full-prose': fullest(' Demolizione selettiva, con cernita a terra.'),
        'full-capitals': fullest('W MQ'),
        'full-digits': fullest('0123456789'),
        'full-lines': fullest('riga\nuna\tdue\n\n'),
    };
}
