import { CHAPTERS, entriesOf, isResidual, subchaptersOf } from './entries.js';

const BY_MATERIAL = ['13', '14', '15'];
const NOT_ELSEWHERE = ['16'];

const chaptersAmong = (codes) => CHAPTERS.filter(({ code }) => codes.includes(code));
const byActivity = CHAPTERS.filter(({ code }) => ![...BY_MATERIAL, ...NOT_ELSEWHERE].includes(code));

const inForce = (subchapter) => entriesOf(subchapter).filter((entry) => !entry.withdrawn);
const hasResidual = (heading) => guideEntries(heading.code).residual.length > 0;

/** The order of search in the Annex to Decision 2000/532/EC. The last stage returns to the activity for its 99 code. */
export const GUIDE_STAGES = ['activity', 'material', 'notElsewhere', 'residual'];

/** The stage at which the search reaches an entry. */
export function stageOf({ code, chapter }) {
    if (isResidual(code)) return 'residual';
    if (BY_MATERIAL.includes(chapter)) return 'material';
    return NOT_ELSEWHERE.includes(chapter) ? 'notElsewhere' : 'activity';
}

/** The headings to choose from at a stage: its chapters, or the subchapters of the one chosen. */
export function guideHeadings(stage, chapter) {
    if (chapter) return subchaptersOf(chapter).filter((heading) => stage !== 'residual' || hasResidual(heading));
    if (stage === 'material') return chaptersAmong(BY_MATERIAL);
    if (stage === 'notElsewhere') return chaptersAmong(NOT_ELSEWHERE);
    return byActivity.filter(({ code }) => guideHeadings(stage, code).length > 0);
}

export function guideEntries(subchapter) {
    const entries = inForce(subchapter);
    return {
        specific: entries.filter(({ code }) => !isResidual(code)),
        residual: entries.filter(({ code }) => isResidual(code)),
    };
}
