import { DEFAULT_SETTINGS } from '../../includes/library/settings.js';
import { startPair } from './devices.js';

test('speed, mode, pauses, ease in and speech are shared; the rest stays on its device', async () => {
    const { phone, watch, clock, sent } = await startPair();
    const shared = { wpm: 420, mode: 'scroll', punctuationPause: false, easeIn: true, ttsEnabled: true };

    phone.library.updateSettings({ ...shared, ttsVoiceId: 'a', fontScale: 1.5, theme: 'dark', onboarded: true, gesturesExplained: true });
    await clock.run(100);

    expect(watch.state().settings).toEqual({ ...DEFAULT_SETTINGS, ...shared });
    expect(sent.filter(({ type }) => type === 'settings').map(({ payload }) => payload.name)).toEqual(Object.keys(shared));
});

test('changes to different settings made while apart are both kept', async () => {
    const { phone, watch, clock, link } = await startPair({ connected: false });

    phone.library.updateSettings({ wpm: 400 });
    await clock.run(1000);
    watch.library.updateSettings({ mode: 'scroll' });
    link.setConnected(true);
    await clock.run(100);

    expect(phone.state().settings).toMatchObject({ wpm: 400, mode: 'scroll' });
    expect(watch.state().settings).toEqual(phone.state().settings);
});

test('finishing Speed Setup on the default does not overwrite a speed chosen earlier on the other device', async () => {
    const { phone, watch, clock, link } = await startPair({ connected: false });

    phone.library.updateSettings({ wpm: 400, onboarded: true });
    await clock.run(1000);
    watch.library.updateSettings({ wpm: DEFAULT_SETTINGS.wpm, onboarded: true });
    link.setConnected(true);
    await clock.run(100);

    expect([phone.state().settings.wpm, watch.state().settings.wpm]).toEqual([400, 400]);
});

describe('while the player plays', () => {
    async function sendSpeedToPlayingWatch() {
        const pair = await startPair();

        pair.watch.sync.setPlaying(true);
        pair.phone.library.updateSettings({ wpm: 600 });
        await pair.clock.run(30000);

        return pair;
    }

    test('incoming settings wait for the pause', async () => {
        const { phone, watch, clock } = await sendSpeedToPlayingWatch();

        expect(watch.state().settings.wpm).toBe(DEFAULT_SETTINGS.wpm);
        watch.sync.setPlaying(false);
        await clock.run(100);

        expect([watch.state().settings.wpm, phone.syncState().pending]).toEqual([600, 0]);
    });

    test('a waiting setting is not lost to a kill', async () => {
        const { watch, clock } = await sendSpeedToPlayingWatch();

        await watch.restart();
        await clock.run(100);

        expect(watch.state().settings.wpm).toBe(600);
    });

    test('a speed chosen meanwhile outranks the one that waits', async () => {
        const { phone, watch, clock } = await sendSpeedToPlayingWatch();

        watch.library.updateSettings({ wpm: 300 });
        watch.sync.setPlaying(false);
        await clock.run(100);

        expect([phone.state().settings.wpm, watch.state().settings.wpm]).toEqual([300, 300]);
    });
});
