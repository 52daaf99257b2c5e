// Usage: npm run -s assess < mixtures.jsonl. The formats are in docs/hazard.md.
import { Big } from 'big.js';
import * as v from 'valibot';
import { evaluateHazards } from '../domain/hazard/engine.js';
import { HP_CODES, hpsWith } from '../domain/hazard/properties.js';
import { PHYSICAL_STATES } from '../domain/physicalStates.js';
import { answerJsonLines } from './jsonLines.js';

const mixtureSchema = v.object({
    substances: v.array(
        v.object({
            classification: v.array(v.object({ class: v.nullish(v.string(), ''), h: v.string() })),
            mgKg: v.pipe(v.number(), v.finite(), v.minValue(0)),
        }),
    ),
    physicalState: v.nullish(v.picklist(PHYSICAL_STATES), null),
    testResults: v.nullish(v.record(v.picklist(HP_CODES), v.boolean()), {}),
});

await answerJsonLines((line) => {
    const { issues: [issue] = [], output } = v.safeParse(mixtureSchema, line);
    if (issue) throw new Error(`${v.getDotPath(issue) ?? 'mixture'}: ${issue.message}`);

    const { substances, ...conditions } = output;
    const exact = substances.map(({ classification, mgKg }, id) => ({ id, classification, mgKg: Big(mgKg) }));
    const { results } = evaluateHazards(exact, conditions);
    return { triggered: hpsWith(results, 'triggered'), testNeeded: hpsWith(results, 'testNeeded') };
});
