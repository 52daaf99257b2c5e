import { useEffect, useMemo, useState } from 'react';
import { useProfile } from '../contexts/ProfileContext';
import { readDataUri } from '../services/files';

/** The profile as `drawLabel` takes it. `isReady` waits for the logo's file; `isLogoLost` says that it is unreadable. */
export function useLabelCompany() {
    const { profile, record } = useProfile();
    const { name, logoPath, logoPosition } = profile;
    const [file, setFile] = useState({ path: null, logo: null });

    useEffect(() => {
        if (!logoPath) return;
        readDataUri(logoPath).then(
            (logo) => setFile({ path: logoPath, logo }),
            () => setFile({ path: logoPath, logo: null }),
        );
    }, [logoPath]);

    const isRead = Boolean(logoPath) && file.path === logoPath;
    const logo = isRead ? file.logo : null;
    const company = useMemo(() => ({ name, logo, logoPosition }), [name, logo, logoPosition]);
    return { company, isReady: record.loaded && (isRead || !logoPath), isLogoLost: isRead && !logo };
}
