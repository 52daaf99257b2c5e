import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File } from 'expo-file-system';

const DEVICE_CALLS = [
    [AsyncStorage, ['getItem', 'setItem', 'removeItem', 'multiGet', 'getAllKeys']],
    [File.prototype, ['write', 'move', 'copy', 'delete', 'create', 'open']],
    [Directory.prototype, ['create', 'delete']],
];

/** From the number of the failing call to `isRefused`. */
export const FAILURES = {
    'one call fails': (failing) => (call) => call === failing,
    'the app dies': (failing) => (call) => call >= failing,
};

/** Runs `work` while the device refuses the calls whose number `isRefused`. Resolves to how many calls it made. */
export async function withRefusals(isRefused, work, calls = DEVICE_CALLS) {
    let count = 0;
    const originals = calls.flatMap(([owner, names]) => names.map((name) => [owner, name, owner[name]]));
    for (const [owner, name, original] of originals) {
        owner[name] = function (...args) {
            if (isRefused(count++)) throw new Error('No space left on device');
            return original.apply(this, args);
        };
    }
    await Promise.allSettled([work()]);
    originals.forEach(([owner, name, original]) => (owner[name] = original));
    return count;
}
