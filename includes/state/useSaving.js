import { useRef, useState } from 'react';

import { t } from '../appearance/strings';

/** Runs one write at a time, so that a double tap stores once. `attempt` resolves with whether the write was made. */
export function useSaving() {
    const isBusy = useRef(false);
    const [status, setStatus] = useState('idle');

    async function attempt(write) {
        if (isBusy.current) {
            return false;
        }
        isBusy.current = true;
        setStatus('saving');

        try {
            await write();
            setStatus('idle');

            return true;
        } catch {
            setStatus('failed');

            return false;
        } finally {
            isBusy.current = false;
        }
    }

    return { attempt, isSaving: status === 'saving', error: status === 'failed' ? t('trouble.cannotSave') : null };
}
