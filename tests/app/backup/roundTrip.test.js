import { sharedFiles } from '../../support/device';

import { restorePreview } from '../../../domain/backup/wording';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { newAttachment } from '../../../domain/cases/wasteCase';
import { pathsIn } from '../../../domain/filePaths';
import { shareIssued } from '../../../services/caseExports';
import { readText, removeFile, writeBytes, writeText } from '../../../services/files';
import { readRecord, writeRecord } from '../../../services/records';
import storedCase from '../../fixtures/format-1/case.json';
import storedProfile from '../../fixtures/format-1/profile.json';
import storedRecords from '../../fixtures/format-1/records.json';
import storedRevision from '../../fixtures/format-1/revision.json';
import { areaFrom } from '../../support/areas';
import { assessmentOf, PROFILE, SIGNING } from '../../support/cases';
import { addCase, addPhoto, addSignedCase, backUp, deviceContents, emptyDevice, launch, restore } from './steps';

// A photo may hold any of a ZIP's own signatures.
const SIGNATURES = [
    [3, 4],
    [7, 8],
    [1, 2],
    [5, 6],
].map((kind) => [0x50, 0x4b, ...kind]);
const fileBytes = fc
    .array(fc.oneof(fc.constantFrom(...SIGNATURES), fc.array(fc.nat(255), { maxLength: 40 })), { maxLength: 8 })
    .map((parts) => Uint8Array.from(parts.flat()));
const text = fc.string({ unit: 'binary', maxLength: 30 });
const archives = fc.record({
    logo: fileBytes,
    areaNames: fc.array(text, { minLength: 1, maxLength: 2 }),
    cases: fc.array(
        fc.record({
            notes: text,
            photos: fc.array(fileBytes, { maxLength: 3 }),
            attachment: fc.option(fileBytes),
            revisionCount: fc.nat(2),
            isReopened: fc.boolean(),
        }),
        { maxLength: 4 },
    ),
});

async function build({ logo, areaNames, cases }) {
    const store = await emptyDevice();
    const profile = { ...PROFILE, logoPath: 'profile/logo-a.png' };
    await writeBytes(profile.logoPath, logo);
    await writeRecord('profile', profile);
    await writeRecord(
        'storageAreas',
        areaNames.map((name) => ({ ...areaFrom('2027-01-06'), name })),
    );
    for (const { notes, photos, attachment, revisionCount, isReopened } of cases) {
        const id = await addCase(store, { notes, contactPerson: notes, adr: 'yes', bases: ['knownOrigin'] });
        for (const bytes of photos) await addPhoto(store, id, bytes);
        if (attachment) {
            const path = `cases/${id}/attachment-A.pdf`;
            await writeBytes(path, attachment);
            await store.edit(id, {
                attachments: [{ id: 'A', kind: 'safetyData', path, name: notes, size: attachment.length }],
            });
        }
        for (let count = 0; count < revisionCount; count++) {
            await store.reopen(id);
            await store.sign(id, profile, SIGNING);
        }
        // The attachment is then named only by the revisions.
        const changes = revisionCount > 0 ? { attachments: [] } : {};
        if (isReopened) await store.attachAssessment(id, assessmentOf({ Pb: '3500' }), changes);
    }
    return store;
}

async function printed({ revisions }, number = 1) {
    await shareIssued(revisions[number - 1], 'sheet', 'it', () => undefined);
    return sharedFiles.at(-1).text;
}

test('a random archive is restored elsewhere with the same records and bytes, and twice changes nothing', () =>
    fc.assert(
        fc.asyncProperty(archives, async (archive) => {
            const zip = await backUp(await build(archive));
            const original = await deviceContents();
            expect(Object.keys(original.cases)).toHaveLength(archive.cases.length);

            const store = await emptyDevice();
            expect(await restore(store, zip)).toMatchObject({ add: archive.cases.length, profile: 1 });
            expect(await deviceContents()).toEqual(original);
            const { keep, ...changes } = await restore(store, zip);
            expect(Object.values(changes).flat().filter(Boolean)).toEqual([]);
            expect(await deviceContents()).toEqual(original);
        }),
        { numRuns: 20 },
    ));

test('all that format 1 stored travels, and the entitlement does not', async () => {
    await emptyDevice();
    const old = { ...storedRecords, profile: storedProfile, [`case:${storedCase.data.id}`]: storedCase };
    await AsyncStorage.multiSet(Object.entries(old).map(([key, record]) => [`waste:${key}`, JSON.stringify(record)]));
    for (const path of pathsIn([storedCase, storedProfile])) await writeText(path, path);
    await writeText(storedCase.data.revisions[0].path, JSON.stringify(storedRevision));
    const sheet = await printed(storedCase.data);
    const zip = await backUp(await launch());
    const { records, ...original } = await deviceContents();
    expect(Object.keys(unzipSync(zip)).join()).not.toMatch(/entitlement|billing/i);

    await restore(await emptyDevice(), zip);
    const storageAreas = records.storageAreas.map(({ notificationIds, ...area }) => area);
    expect(await deviceContents()).toMatchObject({ ...original, records: { ...records, storageAreas } });
    expect(await printed(storedCase.data)).toBe(sheet);
    expect(await readRecord('entitlement')).toBeNull();
});

describe('into a used device', () => {
    async function signAgain(store, id, quantity) {
        await store.reopen(id);
        await store.edit(id, { quantity });
        const attachment = newAttachment(id, 'safetyData', 'sds.pdf', quantity.length);
        await writeText(attachment.path, quantity);
        await store.edit(id, { attachments: [attachment] });
        await addPhoto(store, id, Uint8Array.from(quantity));
        await store.sign(id, PROFILE, SIGNING);
    }

    test('an old backup leaves newer work alone, and a later one brings an untouched case up to date', async () => {
        let store = await emptyDevice();
        const id = await addSignedCase(store);
        const first = await backUp(store);
        await signAgain(store, id, '7');
        const second = await backUp(store);
        const latest = await deviceContents();
        expect(await restore(store, first)).toMatchObject({ keep: 1, copy: 0 });
        expect(await deviceContents()).toEqual(latest);

        store = await emptyDevice();
        await restore(store, first);
        expect(await restore(store, second)).toMatchObject({ update: 1 });
        expect(await deviceContents()).toEqual(latest);
    });

    test('a case signed again on both devices is kept twice, and each prints its own sheet', async () => {
        let store = await emptyDevice();
        const id = await addSignedCase(store);
        const common = await backUp(store);
        await signAgain(store, id, '111');
        const [theirs, theirSheet] = [await backUp(store), await printed(store.get(id), 2)];

        store = await emptyDevice();
        await restore(store, common);
        await signAgain(store, id, '222');
        const [ours, ourSheet] = [store.get(id), await printed(store.get(id), 2)];
        const counts = await restore(store, theirs);
        expect(counts).toMatchObject({ copy: 1 });
        expect(restorePreview(counts, 'en').message).toMatch(
            new RegExp(`${ours.reference} .*same number \\(Rev. 2\\)`),
        );
        const merged = await deviceContents();
        expect(await restore(store, theirs)).toMatchObject({ keep: 1, copy: 0 });
        expect(await deviceContents()).toEqual(merged);
        expect([store.get(id), await printed(ours, 2)]).toEqual([ours, ourSheet]);

        await store.delete(id);
        await store.purge(id);
        const copy = Object.values(merged.cases).find(({ isConflictCopy }) => isConflictCopy);
        expect(await printed(copy, 2)).toBe(theirSheet);
        expect(await readText(copy.revisions[1].attachments[0].path)).toBe('111');
    });

    test('a draft edited on both devices is kept twice, whichever edit is the later', async () => {
        let store = await emptyDevice();
        const id = await addCase(store);
        const common = await backUp(store);
        await store.edit(id, { notes: 'earlier' });
        const theirs = await backUp(store);
        store = await emptyDevice();
        await restore(store, common);
        await store.edit(id, { notes: 'later' });
        await restore(store, theirs);
        expect(
            Object.values((await deviceContents()).cases)
                .map(({ notes }) => notes)
                .sort(),
        ).toEqual(['earlier', 'later']);
    });

    test('a lost photo and a damaged case come back, and the damaged record is left alone', async () => {
        let store = await emptyDevice();
        const [first, second] = [await addSignedCase(store), await addSignedCase(store)];
        const [zip, sheet] = [await backUp(store), await printed(store.get(first))];
        await removeFile(store.get(first).photos[0].path);
        await AsyncStorage.setItem(`waste:case:${second}`, '{"form');
        store = await launch();
        expect(await restore(store, zip)).toMatchObject({ files: 1, copy: 1 });
        expect(await printed(store.get(first))).toBe(sheet);
        expect(await AsyncStorage.getItem(`waste:case:${second}`)).toBe('{"form');
    });

    test("the device's letterhead stays, and an area that differs is added beside its namesake once", async () => {
        const store = await emptyDevice();
        const area = areaFrom('2027-01-06');
        await writeRecord('profile', PROFILE);
        await writeRecord('storageAreas', [area]);
        const zip = await backUp(store);
        const own = { ...PROFILE, name: 'Another company', details: '' };
        await writeRecord('profile', own);
        await writeRecord('storageAreas', [{ ...areaFrom('2027-02-01'), id: area.id }]);
        await restore(store, zip);
        await restore(store, zip);
        expect((await deviceContents()).records).toMatchObject({
            profile: own,
            storageAreas: [{ id: area.id, startDate: '2027-02-01' }, { startDate: '2027-01-06' }],
        });
    });
});
