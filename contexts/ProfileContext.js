import { nanoid } from 'nanoid/non-secure';
import { createContext, useContext, useMemo } from 'react';
import { LOGO } from '../domain/cases/pictures';
import { removeFile } from '../services/files';
import { choosePictures, keepPicture } from '../services/images';
import { useStoredRecord } from './RecordsContext';

const ProfileContext = createContext(null);

export const ProfileProvider = ({ children }) => {
    const record = useStoredRecord('profile');

    const value = useMemo(() => {
        const saveProfile = (changes, options) => record.update((profile) => ({ ...profile, ...changes }), options);

        // Only the file that the stored profile does not name is removed. Signed sheets have their own copies.
        async function replaceLogo(logoPath) {
            const unused = (await saveProfile({ logoPath })) ? record.value.logoPath : logoPath;
            if (unused) await removeFile(unused);
        }

        async function chooseLogo() {
            const [uri] = await choosePictures(1);
            if (!uri) return;
            const logoPath = `profile/logo-${nanoid()}.png`;
            await keepPicture(uri, logoPath, LOGO);
            await replaceLogo(logoPath);
        }

        return { profile: record.value, record, saveProfile, chooseLogo, removeLogo: () => replaceLogo(null) };
    }, [record]);

    return <ProfileContext value={value}>{children}</ProfileContext>;
};

/**
 * `profile` is `{ name, details, logoPath, logoPosition, signerName, signerRole }`; `record` is its `useStoredRecord`.
 * `saveProfile(changes)` resolves to whether it was saved.
 */
export const useProfile = () => useContext(ProfileContext);
