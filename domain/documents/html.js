const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export const escapeHtml = (text) => String(text).replace(/[&<>"']/g, (character) => ENTITIES[character]);

class Markup {
    constructor(source) {
        this.source = source;
    }

    toString() {
        return this.source;
    }
}

function sourceOf(value) {
    if (value instanceof Markup) return value.source;
    if (Array.isArray(value)) return value.map(sourceOf).join('');
    return value === null || value === undefined || value === false ? '' : escapeHtml(value);
}

/** A template tag that escapes every value except other `markup`. Arrays are joined; null and false print nothing. */
export const markup = (parts, ...values) =>
    new Markup(parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part));

/**
 * A whole A4 document as text. `css` is trusted; `body` comes from `markup`. The page can load and run nothing.
 * The body is as wide as the paper and draws its own margins, since each version of iOS treats `@page` margins its own
 * way. WebKit scales such a body to the paper, so a CSS millimetre prints as one.
 */
export const htmlDocument = ({ language, title, css, body }) =>
    markup`<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${title}</title>
<style>
@page { size: A4; margin: 0; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: 210mm; margin: 0; font-family: Helvetica, Roboto, Arial, sans-serif; -webkit-text-size-adjust: none; }
${new Markup(css)}
</style>
</head>
<body>${body}</body>
</html>`.source;
