import { createInterface } from 'node:readline';

/** Prints `respond`'s answer to each JSON line of standard input. A bad line stops the run and is named. */
export async function answerJsonLines(respond) {
    let lineNumber = 0;
    for await (const line of createInterface({ input: process.stdin })) {
        lineNumber += 1;
        if (line.trim() === '') continue;
        try {
            console.log(JSON.stringify(await respond(JSON.parse(line.trim()))));
        } catch (error) {
            console.error(`Line ${lineNumber}: ${error.message}`);
            process.exitCode = 1;
            return;
        }
    }
}
