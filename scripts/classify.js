// Usage: npm run -s classify < lines of {"text", "state"?, "answer"?}. Prints what the app's classifier returns for each.
import { LocalModel } from '../services/LocalModel.js';
import { answerJsonLines } from './jsonLines.js';

await answerJsonLines(({ text, state, answer }) => LocalModel.classify(text, state, answer));
