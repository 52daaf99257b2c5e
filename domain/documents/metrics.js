// In CSS pixels, 96 to the inch. The style sheet and the page breaks both follow these.

/** A4 is 794 by 1123. The rest of the height is the footer, and slack so that no printer adds a page. */
export const PAGE = { margin: 53, top: 42, width: 687, height: 1010 };

export const LOGO = { width: 170, height: 62 };

export const COLUMN_GAP = 12;

/** Each type's size and line height. A type is also a CSS class. */
export const TYPES = {
    title: { size: 21, line: 26, bold: true },
    code: { size: 28, line: 31, bold: true },
    company: { size: 16, line: 20, bold: true },
    wording: { size: 14, line: 17 },
    strong: { size: 12.5, line: 16, bold: true },
    value: { size: 12.5, line: 16 },
    missing: { size: 12.5, line: 16 },
    remark: { size: 11, line: 14 },
    alert: { size: 11, line: 14, bold: true },
    label: { size: 10, line: 13 },
    fine: { size: 9.5, line: 12 },
};

/** The space above and below a row's text, and its rule. */
export const ROW = { padding: 3, rule: 1 };

/** Parts whose height does not depend on their text. */
export const HEIGHTS = { heading: 27, boxes: 30, runningHead: 22, signing: 108, photo: 250 };
