import { button } from './fixtures.js';

/** Runs in the page. Draws a logo, or a stack of corrugated sheets, and returns it as a `data:` address. */
function drawPicture({ kind, width, height, shade }) {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d');
    const box = (colour, ...shares) => {
        pen.fillStyle = colour;
        pen.fillRect(...shares.map((share, index) => share * (index % 2 ? height : width)));
    };
    if (kind === 'logo') {
        pen.fillStyle = '#1d7a5a';
        pen.roundRect(0, 0, width, height, [width / 2, 20, width / 2, 20]);
        pen.fill();
        Object.assign(pen, { fillStyle: '#fff', font: `bold ${height * 0.42}px sans-serif`, textAlign: 'center' });
        pen.fillText('SA', width / 2, height * 0.65);
        return canvas.toDataURL('image/png');
    }
    box(`hsl(${200 + shade} 55% 80%)`, 0, 0, 1, 0.55);
    box(`hsl(${35 + shade} 20% 52%)`, 0, 0.55, 1, 0.45);
    box('#8a6236', 0.12, 0.8, 0.76, 0.05);
    for (let rib = 0; rib < 28; rib++) box(rib % 2 ? '#9a9c98' : '#c3c5c0', 0.15 + rib / 40, 0.38, 1 / 39, 0.42);
    return canvas.toDataURL('image/jpeg');
}

async function pictureFile(page, picture) {
    const [, mimeType, data] = (await page.evaluate(drawPicture, picture)).split(/[:;]|base64,/).filter(Boolean);
    return { name: mimeType.replace('/', '.'), mimeType, buffer: Buffer.from(data, 'base64') };
}

export const logoFile = (page) => pictureFile(page, { kind: 'logo', width: 800, height: 800 });

/** Every third photo is upright. */
export const photoFiles = (page, count) =>
    Promise.all(
        Array.from({ length: count }, (_, index) => {
            const [width, height] = index % 3 === 2 ? [1200, 1600] : [1600, 1200];
            return pictureFile(page, { kind: 'photo', width, height, shade: index * 9 });
        }),
    );

export async function pickFiles(page, buttonName, files) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
    await chooser.setFiles(files);
}

export const signaturePad = (page) => page.getByRole('img', { name: 'Riquadro per la firma' });

/** From the editor, through the review. */
export async function goToPad(page) {
    await button(page, 'Rivedi e firma').click();
    await button(page, /^Firma$/).click();
}

/** Counts the pointer presses that the page itself receives, strokes on the pad aside. Gives the function that reads them. */
export async function countTaps(page) {
    await page.evaluate(() => {
        window.tapCount = 0;
        const count = ({ target }) => target.closest('[aria-label="Riquadro per la firma"]') || window.tapCount++;
        addEventListener('pointerdown', count, true);
    });
    return () => page.evaluate(() => window.tapCount);
}

/** As a person types: `fill` would reach the field without a tap. */
export async function tapAndType(input, text) {
    await input.click();
    await input.page().keyboard.insertText(text);
}

export async function drawSignature(page) {
    // Hovering waits until the screen has stopped sliding.
    await signaturePad(page).hover();
    const { x, y, height } = await signaturePad(page).boundingBox();
    const pointAt = (step) => [
        x + 40 + step * 3.4 + 16 * Math.cos(step / 1.6),
        y + height / 2 + (42 - step / 2.4) * Math.sin(step / 1.6) - step / 4,
    ];
    await page.mouse.move(...pointAt(0));
    await page.mouse.down();
    for (let step = 1; step < 70; step++) await page.mouse.move(...pointAt(step));
    await page.mouse.up();
}

/** Prints the very HTML that `share` hands to the browser's print dialog, and returns that HTML and its page count. */
export async function printShared(page, share, path) {
    await page.evaluate(() => document.getElementById('print-frame')?.remove());
    await share();
    const html = await page.locator('#print-frame').getAttribute('srcdoc');
    return printHtml(page, html, path);
}

export async function printHtml(page, html, path) {
    const printer = await page.context().newPage();
    await printer.setContent(html);
    const text = await printer.locator('main').innerText();
    const pdf = await printer.pdf({ path, preferCSSPageSize: true });
    await printer.close();
    return { html, text, pages: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
}
