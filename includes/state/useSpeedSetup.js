import { useCallback, useEffect, useState } from 'react';

import { language, t } from '../appearance/strings';
import { clock } from '../device/clock';
import { onVisibility } from '../device/visibility';
import { createPlayer } from '../player/player';
import { snapWpm, WPM_STEP } from '../player/speed';
import { openBody } from '../text/body';
import { prepareBody } from '../text/prepareBody';
import { useServices, useSetting } from './useServices';

const createSample = () => createPlayer({ clock, body: openBody(prepareBody([{ title: '', text: t('setup.sample') }], { language }).stored) });

/** The speed being chosen, and a looping sample that plays at it. Nothing is stored until `save`. */
export function useSpeedSetup() {
    const { library } = useServices();
    // Until the dial is touched it follows the stored speed, which the other device may yet send.
    const stored = useSetting('wpm');
    const punctuationPause = useSetting('punctuationPause');
    const [isFirstLaunch] = useState(() => !library.store.getState().settings.onboarded);
    const [chosen, setChosen] = useState(null);
    const [sample] = useState(createSample);
    const wpm = chosen ?? stored;

    useEffect(() => {
        const subscriptions = [
            onVisibility(isHidden => (isHidden ? sample.pause() : sample.play())),
            sample.store.subscribe(({ status }) => status === 'ended' && sample.restart())
        ];

        return () => {
            subscriptions.forEach(unsubscribe => unsubscribe());
            sample.interrupt();
        };
    }, [sample]);

    useEffect(() => {
        sample.configure({ wpm, punctuationPause });
        sample.play();
    }, [sample, wpm, punctuationPause]);

    return {
        wpm,
        sample,
        isFirstLaunch,
        setWpm: setChosen,
        stepBy: useCallback(steps => setChosen(current => snapWpm((current ?? stored) + steps * WPM_STEP)), [stored]),
        save: () => library.updateSettings(chosen === null ? { onboarded: true } : { onboarded: true, wpm: chosen })
    };
}
