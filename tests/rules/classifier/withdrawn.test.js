import { displayCode, ENTRIES } from '../../../domain/catalogue/entries.js';
import { LocalModel } from '../../../services/LocalModel.js';

test.each(ENTRIES.filter(({ withdrawn }) => withdrawn))(
    'a description that cites $code is told that it is withdrawn, and given its successors',
    async ({ code, successors }) => {
        const { reasoning } = await LocalModel.classify(`batterie, codice ${code}`, null);
        expect(reasoning.en).toContain(
            `${displayCode(code)}, has been withdrawn. Its successors are: ${displayCode(successors[0])}`,
        );
    },
);
