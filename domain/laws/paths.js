import load from '../../data/laws/load.cjs';

export const allPaths = load.paths;

/** Follows a list of 'yes' and 'no' from the start. Gives the questions answered, then a `question` or an `outcome`. */
export function followPath(path, answers) {
    let id = path.start;
    const answered = answers.map((answer) => {
        const question = path.questions[id];
        id = question[answer];
        return { question, answer };
    });
    return { answered, question: path.questions[id], outcome: path.outcomes[id] };
}
