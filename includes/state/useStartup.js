import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { host } from '../device/host';
import { snapWpm } from '../player/speed';
import { useServices } from './useServices';

SplashScreen.preventAutoHideAsync();

/** Applies the preview's `open=` address, and returns the Player route that it asks for, if any. */
function applyLaunch(library, { title, at, wpm, ...choices }) {
    const asked = { ...choices, wpm: wpm === undefined ? undefined : snapWpm(wpm), onboarded: true, gesturesExplained: true };
    const documents = Object.values(library.store.getState().documents);
    const match = documents.find(document => document.title.toLowerCase().startsWith(title.toLowerCase()));

    library.updateSettings(Object.fromEntries(Object.entries(asked).filter(([, value]) => value !== undefined)));

    return match && { name: 'Player', params: { id: match.id, at } };
}

/** Loads the library, and says which screens to open on. `status` is 'loading', 'ready' or 'failed'. */
export function useStartup(hasFonts) {
    const services = useServices();
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState({ status: 'loading' });
    const status = hasFonts ? outcome.status : 'loading';

    useEffect(() => {
        async function start() {
            try {
                await services.start();
                setOutcome({ status: 'ready', playerRoute: host.launch && applyLaunch(services.library, host.launch) });
            } catch (error) {
                console.warn('Could not start:', error);
                setOutcome({ status: 'failed' });
            }
        }

        start();

        return services.stop;
    }, [services, attempt]);

    useEffect(() => {
        if (status !== 'loading') {
            SplashScreen.hide();
        }
    }, [status]);

    function firstRoutes(libraryOnly) {
        const home = { name: services.library.store.getState().settings.onboarded ? 'Library' : 'SpeedSetup' };

        return { routes: outcome.playerRoute && !libraryOnly ? [home, outcome.playerRoute] : [home] };
    }

    return { status, firstRoutes, retry: () => setAttempt(attempt + 1) };
}
