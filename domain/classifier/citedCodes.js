import { findEntry } from '../catalogue/entries.js';

// Six digits may be a date or a weight, so they count only when named as a code, starred, or spaced as the list does.
const CITED_CODE =
    /\b(?:cer|eer|ewc|low|cod(?:e|ice)?)\W{0,3}(?:\d\d[ .]?){3}(?!\d)|\b(?:\d\d[ .]?){3}\*|\b\d\d \d\d \d\d\b/gi;

/** The codes in force that a text points to, and the withdrawn entries that it cites, which point to their successors. */
export function codesCitedIn(text) {
    const entries = (text.match(CITED_CODE) ?? []).flatMap((cited) => findEntry(cited.replace(/\D/g, '')) ?? []);
    return {
        citedCodes: entries.flatMap(({ code, withdrawn, successors }) => (withdrawn ? successors : code)),
        withdrawn: [...new Set(entries.filter(({ withdrawn }) => withdrawn))],
    };
}
