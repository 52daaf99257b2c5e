import { findEntry } from '../../domain/catalogue/entries.js';
import { counterpartsOf } from '../../domain/classifier/counterparts.js';
import { dot, lengthOf } from '../../domain/classifier/matrix.js';
import { subjectOf } from '../../domain/classifier/wording.js';
import { numberParts, PartTable } from '../parts.js';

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
    constructor(labels, random, { dimensions, labelRate, sharedLabelWeight }) {
        const { terms, partCount } = numberParts(
            labels.map((label) => [label, [[label, 1], ...groupsOf(label).map((group) => [group, sharedLabelWeight])]]),
        );
        this.size = dimensions;
        this.terms = [...terms.values()];
        this.parts = new PartTable(partCount, dimensions, { random, spread: 0.2, rate: labelRate });
        this.partGradients = new Float64Array(this.parts.values.length);
        // Padded to an even number of rows, as `addProduct` needs.
        this.vectors = new Float64Array((labels.length + (labels.length % 2)) * dimensions);
        this.gradients = new Float64Array(this.vectors.length);
        this.lengths = new Float64Array(labels.length);
        this.compose();
    }

    compose() {
        const { size, vectors } = this;
        vectors.fill(0);
        this.terms.forEach((term, label) => {
            const first = label * size;
            this.parts.addTo(vectors, first, term);
            const length = (this.lengths[label] = lengthOf(vectors.subarray(first, first + size)));
            for (let at = first; at < first + size; at++) vectors[at] /= length;
        });
    }

    /** Passes the gradients gathered since the last call down to the parts. */
    update() {
        const { size, vectors, gradients, partGradients } = this;
        this.terms.forEach(({ parts, weights }, label) => {
            const first = label * size;
            const along = dot(gradients.subarray(first, first + size), vectors, label);
            for (let at = first; at < first + size; at++) gradients[at] -= along * vectors[at];
            parts.forEach((part, index) => {
                const scale = weights[index] / this.lengths[label];
                for (let at = 0; at < size; at++) partGradients[part * size + at] += scale * gradients[first + at];
            });
        });
        for (let part = 0; part < this.parts.count; part++) {
            this.parts.step(partGradients, part * size, { parts: [part], weights: [1] });
        }
        partGradients.fill(0);
        gradients.fill(0);
        this.compose();
    }
}
