import { translatorFor } from '../../locales/index.js';
import { declaredHazards } from '../cases/values.js';
import { isUnofficial } from '../catalogue/codeSheet.js';
import { displayCode, findEntry } from '../catalogue/entries.js';
import { displayDay } from '../dates.js';
import { alwaysHoldsAsbestos, isInfectious, TEXT_LIMITS, tidy } from './draft.js';

// These print in Italian in either language. DPR 254/2003 art. 8(1) fixes the first two word for word.
const INFECTIOUS = 'Rifiuti sanitari pericolosi a rischio infettivo';
const SHARPS = `${INFECTIOUS} taglienti e pungenti`;
const ASBESTOS = 'Attenzione: contiene amianto';

const withWholeCodes = (text) => text.replace(/(\d\d) (?=\d\d)/g, '$1\u00a0');

/** What a label says. A row's `emphasis` is `code`, `warning`, `strong` or `plain`. */
export function labelContent(draft, language) {
    const t = translatorFor(language);
    const entry = findEntry(draft.code);
    const infectious = isInfectious(entry.code);
    const asbestos = entry.hazardous && (draft.asbestos || alwaysHoldsAsbestos(entry.code));

    const row = (text, emphasis, captionKey) =>
        text && { text, emphasis, caption: captionKey && t(`labels.${captionKey}`) };
    // Only a preview meets a text over its limit: `labelProblems` stops it from printing.
    const typed = (field) => tidy(draft[field]).slice(0, TEXT_LIMITS[field]);
    const unofficial = isUnofficial(entry, language) ? ` (${t('catalogue.unofficial')})` : '';
    const hazards = declaredHazards(draft, language).map(({ code, name }) => `${code}\u00a0${name}`);
    const pictograms = draft.pictograms.map((code) => `${code}\u00a0${t(`labels.pictograms.${code}`)}`);
    const verdict = t(entry.hazardous ? 'labels.printed.hazardous' : 'labels.printed.notHazardous').toUpperCase();

    const rows = [
        row(infectious ? (draft.sharps ? SHARPS : INFECTIOUS) : verdict, 'warning'),
        row(asbestos && ASBESTOS.toUpperCase(), 'warning'),
        row(displayCode(entry.code), 'code', 'fields.code'),
        row(withWholeCodes(entry.description[language]) + unofficial, 'plain', 'printed.designation'),
        row(typed('description'), 'strong', 'printed.description'),
        row(typed('producer'), 'strong', 'fields.producer'),
        row(draft.date && displayDay(draft.date), 'strong', 'fields.date'),
        row(hazards.join('; '), 'strong', 'printed.hps'),
        row(pictograms.join('; '), 'plain', 'printed.pictograms'),
    ];
    return { rows: rows.filter(Boolean), hazardous: entry.hazardous, asbestos, infectious };
}
