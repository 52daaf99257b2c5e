import analyses from '../../data/catalogue/analyses.json' with { type: 'json' };
import codes from '../../data/catalogue/codes.json' with { type: 'json' };
import headings from '../../data/catalogue/headings.json' with { type: 'json' };

/** Every six-digit entry in code order, withdrawn ones included. */
export const ENTRIES = codes;
export const ENTRIES_IN_FORCE = codes.filter((entry) => !entry.withdrawn);
export const CHAPTERS = headings.filter(({ code }) => code.length === 2);

const entryByCode = new Map(codes.map((entry) => [entry.code, entry]));
const headingByCode = new Map(headings.map((heading) => [heading.code, heading]));

export const findEntry = (code) => entryByCode.get(code);

/** A chapter (two digits) or a subchapter (four). */
export const findHeading = (code) => headingByCode.get(code);

export const subchaptersOf = (chapter) => headings.filter(({ code }) => code.length === 4 && code.startsWith(chapter));

export const entriesOf = (subchapter) => codes.filter((entry) => entry.subchapter === subchapter);

/** The "not otherwise specified" entries, which the list allows only as a last resort. */
export const isResidual = (code) => code.length === 6 && code.endsWith('99');

export const analysesFor = (entry, language) => entry.analyses.map((id) => analyses[id][language]);

/** "170503" as the law prints it: "17 05 03*". Also takes chapters and subchapters. */
export const displayCode = (code) => code.match(/\d\d/g).join(' ') + (findEntry(code)?.hazardous ? '*' : '');
