import { translatorFor } from '../../locales/index.js';
import { findAct } from '../laws/library.js';
import { headingLine, isUnofficial } from './codeSheet.js';
import { analysesFor, displayCode } from './entries.js';

/** Two entries row by row, as `{ label, cells, differs }`. A cell is a list of lines; a row empty on both sides is left out. */
export function compareEntries(entries, language) {
    const t = translatorFor(language);
    const rows = {
        'tools.compare.rows.description': (entry) => [
            entry.description[language] + (isUnofficial(entry, language) ? ` (${t('catalogue.unofficial')})` : ''),
        ],
        'tools.compare.rows.withdrawn': (entry) => entry.successors?.map(displayCode) ?? [],
        'catalogue.hazardStatus': (entry) => [t(entry.hazardous ? 'catalogue.hazardous' : 'catalogue.notHazardous')],
        'catalogue.mirrorPartnersIndicative': (entry) => entry.mirrorPartners.map(displayCode),
        'catalogue.chapter': (entry) => [headingLine(entry.chapter, language)],
        'catalogue.subchapter': (entry) => [headingLine(entry.subchapter, language)],
        'tools.compare.rows.bans': (entry) => entry.mixingBans.map((ban) => t(`mixing.bans.${ban}.name`)),
        'catalogue.analyses': (entry) => analysesFor(entry, language),
        'catalogue.laws': (entry) => entry.lawIds.map((lawId) => findAct(lawId).name[language]),
    };
    return Object.entries(rows)
        .map(([key, linesOf]) => ({ label: t(key), cells: entries.map(linesOf) }))
        .filter(({ cells }) => cells.some((lines) => lines.length > 0))
        .map((row) => ({ ...row, differs: new Set(row.cells.map((lines) => [...lines].sort().join('\n'))).size > 1 }));
}
