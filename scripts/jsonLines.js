import { createInterface } from 'node:readline';

/**
 * Prints `respond`'s answer to each JSON line of standard input.
 * A bad line gets `{"error"}` in its place, so later answers keep theirs, and the exit code is 1.
 */
export async function answerJsonLines(respond) {
    let lineNumber = 0;
    for await (const line of createInterface({ input: process.stdin })) {
        lineNumber += 1;
        if (line.trim() === '') continue;
        try {
            console.log(JSON.stringify(await respond(JSON.parse(line.trim()))));
        } catch (error) {
            console.log(JSON.stringify({ error: error.message }));
            console.error(`Line ${lineNumber}: ${error.message}`);
            process.exitCode = 1;
        }
    }
}
