// Usage: npm run -s ask < lines of {"question"}. Prints the law assistant's answer to each, or null.
import { placeOf } from '../domain/laws/citations.js';
import { LocalModel } from '../services/LocalModel.js';
import { answerJsonLines } from './jsonLines.js';

await answerJsonLines(async ({ question }) => {
    const answer = await LocalModel.answer(question);
    return answer && { text: answer.text, citations: answer.citations.map(placeOf) };
});
