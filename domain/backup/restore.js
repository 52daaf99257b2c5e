import { strFromU8, strToU8 } from 'fflate';
import { caseFolder, tombstoneOf } from '../cases/wasteCase.js';
import { pathsIn, withPaths } from '../filePaths.js';
import { RECORD_KINDS } from '../recordKinds.js';
import { conflictBetween, conflictCopyOf, movingPaths, restoreActionFor } from './caseMerge.js';
import { filesOf, MERGED_KINDS } from './format.js';

// `backup` comes from `openBackup`, `local` from the case store's `localCases`, and `device` reaches storage.

async function missingOf(paths, device) {
    const sizes = await Promise.all(paths.map(device.fileSize));
    return paths.filter((_path, index) => sizes[index] === null);
}

async function caseStep(caseId, backup, local, device) {
    const incoming = await backup.readRecord(`case:${caseId}`);
    const { action, id } = restoreActionFor(incoming, local);
    const moved = movingPaths(caseId, id);
    const offered = filesOf(`case:${caseId}`, incoming).filter(backup.hasFile);

    // A file that the device's case names is written only if it has gone.
    const named = pathsIn(local.get(id));
    const missing = await missingOf(named, device);
    const isWanted = (path) => missing.includes(path) || (action !== 'keep' && !named.includes(path));
    return { incoming, action, id, moved, paths: offered.filter((path) => isWanted(moved(path))) };
}

async function recordStep(key, backup, device) {
    const incoming = await backup.readRecord(key);
    if (incoming === null) return { added: 0, paths: [] };
    let isDamaged = false;
    const stored = await device.readRecord(key).catch((fault) => {
        if (fault.reason !== 'damaged') throw fault;
        isDamaged = true;
        return null;
    });
    const { initial, merge } = RECORD_KINDS[key];
    const { value, added } = merge(stored ?? initial, incoming);
    const paths = await missingOf(filesOf(key, value).filter(backup.hasFile), device);
    return { value, added, isDamaged, paths };
}

/**
 * How many cases each action takes, how many items each other kind gains, and how many lost `files` come back.
 * `conflicts` names the cases that will be kept twice.
 */
export async function planRestore(backup, local, device, onProgress) {
    const counts = { add: 0, update: 0, copy: 0, keep: 0, files: 0, conflicts: [] };
    for (const [index, caseId] of backup.caseIds.entries()) {
        const { incoming, action, paths } = await caseStep(caseId, backup, local, device);
        counts[action]++;
        if (action === 'copy') counts.conflicts.push(conflictBetween(incoming, local.get(caseId)));
        if (action === 'keep') counts.files += paths.length;
        await onProgress(index / backup.caseIds.length);
    }
    for (const key of MERGED_KINDS) {
        const { added, paths } = await recordStep(key, backup, device);
        counts[key] = added;
        if (added === 0) counts.files += paths.length;
    }
    return counts;
}

/** The files go first and the case last. Until then a new case is a tombstone, which the next launch clears. */
async function restoreCase({ incoming, action, id, moved, paths }, backup, local, device) {
    const key = `case:${id}`;
    if (action === 'add' || action === 'copy') {
        await device.writeRecord(key, tombstoneOf(id));
        await device.removeFolder(caseFolder(id));
    }
    for (const path of paths) {
        const bytes = await backup.readBytes(path);
        const namesMovedImages = id !== incoming.id && incoming.revisions.some((revision) => revision.path === path);
        await device.writeBytes(moved(path), namesMovedImages ? withMovedImages(bytes, moved) : bytes);
    }
    if (action === 'keep') return;
    await device.writeRecord(key, action === 'copy' ? conflictCopyOf(incoming, id) : incoming);
    if (action !== 'update') return;
    const kept = pathsIn(incoming);
    for (const path of filesOf(key, local.get(id))) {
        if (!kept.includes(path)) await device.removeFile(path);
    }
}

/** A revision that was already damaged when it was backed up is copied as it is. */
function withMovedImages(bytes, moved) {
    try {
        return strToU8(JSON.stringify(withPaths(JSON.parse(strFromU8(bytes)), moved)));
    } catch {
        return bytes;
    }
}

/** Stopping it at any point leaves whole cases only. `onCase` gets each case of the backup, under its id on the device. */
export async function applyRestore(backup, local, device, onProgress, onCase) {
    for (const [index, caseId] of backup.caseIds.entries()) {
        await onProgress(index / backup.caseIds.length);
        const step = await caseStep(caseId, backup, local, device);
        await restoreCase(step, backup, local, device);
        onCase?.({ ...step.incoming, id: step.id });
    }
    for (const key of MERGED_KINDS) {
        const { value, added, isDamaged, paths } = await recordStep(key, backup, device);
        for (const path of paths) await device.writeBytes(path, await backup.readBytes(path));
        if (added === 0) continue;
        if (isDamaged) await device.setRecordAside(key);
        await device.writeRecord(key, value);
    }
}
