import { CHAPTERS, entriesOf, subchaptersOf } from './entries.js';

/** The chapter tree as one flat list, with the children of each heading whose code is in `expanded`. */
export function visibleTree(expanded) {
    const withChildren = (heading, children) => [heading, ...(expanded.includes(heading.code) ? children() : [])];
    return CHAPTERS.flatMap((chapter) =>
        withChildren(chapter, () =>
            subchaptersOf(chapter.code).flatMap((subchapter) =>
                withChildren(subchapter, () => entriesOf(subchapter.code)),
            ),
        ),
    );
}
