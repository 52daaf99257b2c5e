import * as v from 'valibot';
import load from '../../data/laws/load.cjs';

export const allPaths = load.paths;

export const answersSchema = v.array(v.picklist(['yes', 'no']));

/** Follows a list of 'yes' and 'no' from the start. Gives the questions answered, then a `question` or an `outcome`. */
export function followPath(path, answers) {
    let id = path.start;
    const answered = [];
    for (const answer of answers) {
        const question = path.questions[id];
        // Kept answers can outlast a path that an update has shortened.
        if (!question) break;
        id = question[answer];
        answered.push({ question, answer });
    }
    return { answered, question: path.questions[id], outcome: path.outcomes[id] };
}
