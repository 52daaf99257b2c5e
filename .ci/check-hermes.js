// Usage: node .ci/check-hermes.js. The bundled classifier must answer in a real Hermes VM exactly as it does in Node.
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LocalModel } from '../services/LocalModel.js';
import { readValidationRows } from '../training/score.js';

const HERMES = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
// What Hermes 0.12 lacks, or gets wrong untransformed.
const TRANSFORMS = ['class-properties', 'classes', 'block-scoping', 'unicode-regex', 'async-to-generator'];
const ODD_TEXTS = ['🛢️🔥 __proto__ constructor', '17 05 03* 1234567890', 'отходы бетона 废物', 'UMIDITÀ: perché così?'];

const inputs = [...readValidationRows(['field']), ...ODD_TEXTS.map((text) => ({ text }))].map(
    ({ text, state = null }) => [text, state],
);

function bundle() {
    const contents = `
        import { LocalModel } from './services/LocalModel.js';
        Promise.all(${JSON.stringify(inputs)}.map(([text, state]) => LocalModel.classify(text, state)))
            .then((answers) => print(JSON.stringify(answers)), (error) => print(error.stack));`;
    const [{ text }] = buildSync({
        stdin: { contents, resolveDir: '.' },
        bundle: true,
        write: false,
        target: 'es2017',
    }).outputFiles;
    const plugins = TRANSFORMS.map((name) => `@babel/plugin-transform-${name}`);
    return transformSync(text, { plugins, configFile: false, compact: true, sourceType: 'script' }).code;
}

function answersInHermes(binaries) {
    const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
    try {
        writeFileSync(join(folder, 'classifier.js'), bundle());
        const hermes = join('node_modules/hermes-engine-cli', binaries, 'hermes');
        return JSON.parse(
            execFileSync(hermes, ['-O', '-w', join(folder, 'classifier.js')], { encoding: 'utf8', maxBuffer: 2 ** 26 }),
        );
    } finally {
        rmSync(folder, { recursive: true });
    }
}

const machine = `${process.platform} ${process.arch}`;
if (!HERMES[machine]) {
    console.log(`Hermes: NOT CHECKED, as hermes-engine-cli has no VM for ${machine}`);
    process.exit(0);
}

const inHermes = answersInHermes(HERMES[machine]);
const inNode = await Promise.all(inputs.map(([text, state]) => LocalModel.classify(text, state)));
const differing = inputs.filter((_, at) => JSON.stringify(inHermes[at]) !== JSON.stringify(inNode[at]));
differing.forEach(([text]) => console.error(`Hermes and Node differ on: ${text}`));
console.log(`Hermes: ${inputs.length - differing.length} of ${inputs.length} answers match Node's, reasoning included`);
process.exitCode = differing.length > 0 ? 1 : 0;
