// Paths are from the project's root, where npm runs its scripts.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const filesUnder = (folder, ending) =>
    readdirSync(folder, { recursive: true })
        .filter((name) => name.endsWith(ending))
        .sort()
        .map((name) => join(folder, name));

export const readJsonLines = (file) =>
    readFileSync(file, 'utf8')
        .split('\n')
        .filter((line) => line.trim() !== '')
        .map((line) => JSON.parse(line));
