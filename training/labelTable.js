import { findEntry } from '../domain/catalogue/entries.js';
import { counterpartsOf } from '../domain/classifier/counterparts.js';
import { subjectOf } from '../domain/classifier/wording.js';
import { SETTINGS } from './settings.js';
import { AdagradTable, addScaled, dot } from './vectors.js';

/** The groups whose members share part of their vector, which lets "glass" and "from a car" combine. */
function groupsOf(label) {
    const entry = findEntry(label);
    if (!entry) return [];
    const hazardousSide = entry.hazardous ? [] : counterpartsOf(label);
    return [
        `chapter ${entry.chapter}`,
        `subchapter ${entry.subchapter}`,
        `hazardous ${entry.hazardous}`,
        `subject ${subjectOf(entry)}`,
        ...(counterpartsOf(label).length > 0 ? [`mirror ${hazardousSide[0] ?? label}`] : []),
    ];
}

/** One unit vector for each label: the normalised sum of a part of its own and those of its groups. */
export class LabelTable {
    constructor(labels, random) {
        const groups = [...new Set(labels.flatMap(groupsOf))];
        this.partsOf = labels.map((label, at) => [
            [at, 1],
            ...groupsOf(label).map((group) => [labels.length + groups.indexOf(group), SETTINGS.sharedLabelWeight]),
        ]);
        this.parts = new AdagradTable(labels.length + groups.length, { random, spread: 0.2, rate: SETTINGS.labelRate });
        this.vectors = new Float32Array(labels.length * SETTINGS.dimensions);
        this.gradients = new Float32Array(this.vectors.length);
        this.lengths = new Float32Array(labels.length);
        this.compose();
    }

    row(values, at) {
        return values.subarray(at * SETTINGS.dimensions, (at + 1) * SETTINGS.dimensions);
    }

    compose() {
        this.partsOf.forEach((parts, label) => {
            const vector = this.row(this.vectors, label).fill(0);
            for (const [part, weight] of parts) addScaled(vector, 0, this.parts.values, part, weight);
            this.lengths[label] = Math.sqrt(dot(vector, vector, 0));
            for (let at = 0; at < vector.length; at++) vector[at] /= this.lengths[label];
        });
    }

    /** Passes the gradients gathered since the last call down to the parts. */
    update() {
        const partGradients = new Float32Array(this.parts.values.length);
        this.partsOf.forEach((parts, label) => {
            const gradient = this.row(this.gradients, label);
            addScaled(gradient, 0, this.vectors, label, -dot(gradient, this.vectors, label));
            const length = this.lengths[label];
            for (const [part, weight] of parts) addScaled(partGradients, part, gradient, 0, weight / length);
        });
        for (let part = 0; part < this.parts.count; part++) this.parts.step([part], [1], this.row(partGradients, part));
        this.gradients.fill(0);
        this.compose();
    }
}
