import { readFileSync } from 'node:fs';
import { tokenise } from '../../domain/classifier/tokens.js';
import { filesUnder } from '../files.js';

export const SENTENCES = 'training/sentences';

const LINE = /^(\S+) (?:(\d{6}(?:,\d{6})*) )?(.+)$/;
const SPAN = /\[[^\]]*\]|\{[^}]*\}|~[^~]*~|[^[{~]+/g;
const MARKED_ROLES = { '[': 'waste', '{': 'clause', '~': 'aside' };

/** A line "kind codes text", where [ ] marks a waste, { } the deciding clause and ~ ~ an aside. */
export function parseSentence(line) {
    const [, kind, codes, marked] = LINE.exec(line);
    const spans = marked.match(SPAN).map((span) => {
        const role = MARKED_ROLES[span[0]] ?? 'context';
        const text = role === 'context' ? span : span.slice(1, -1);
        return { role, text, words: tokenise(text).map(({ word }) => word) };
    });
    return { kind, codes: codes?.split(',') ?? [], spans, text: spans.map(({ text }) => text).join('') };
}

/** Every sentence, with the text that starts its `run` of near-twins. A blank line ends a run. */
export const readSentences = (folder = SENTENCES) =>
    filesUnder(folder, '.txt').flatMap((file) =>
        readFileSync(file, 'utf8')
            .split(/\r?\n\r?\n/)
            .flatMap((run) => {
                const sentences = run.split(/\r?\n/).filter(Boolean).map(parseSentence);
                return sentences.map((sentence) => ({ ...sentence, run: sentences[0].text }));
            }),
    );
