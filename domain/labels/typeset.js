export const LINE_HEIGHT = 1.2;

/** The layout at the largest type size, up to `largest`, whose `height` fits. Each try is 5 % smaller. */
export function largestFit(largest, height, layoutAt) {
    let size = largest;
    let layout = layoutAt(size);
    while (layout.height > height) {
        size *= 0.95;
        layout = layoutAt(size);
    }
    return layout;
}

/** One text shape a line, from `top` down. Other props are SVG attributes. */
export const textShapes = (lines, { top, size, ...props }) =>
    lines.map((text, index) => ({
        tag: 'text',
        text,
        props: { y: top + size * (index * LINE_HEIGHT + 0.95), fontSize: size, ...props },
    }));
