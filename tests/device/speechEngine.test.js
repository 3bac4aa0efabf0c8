import { createFakeBrowser } from './fakes/fakeBrowser';
import { loadOnDevice } from './fakes/fakeHardware';

const engine = (name, flags) => ({ name, label: `The ${name} engine`, isChosen: false, isSystem: false, ...flags });
const describeWith = engines => loadOnDevice('speechEngine', { listSpeechEngines: async () => engines }).describeSpeechEngine();

describe('the speech engine', () => {
    it('is the one chosen in the system settings, else the one that came with the device', async () => {
        const engines = [engine('added'), engine('built-in', { isSystem: true })];

        expect(await describeWith(engines)).toEqual({ installed: true, engine: 'built-in', label: 'The built-in engine' });
        expect(await describeWith([...engines, engine('chosen', { isChosen: true })])).toMatchObject({ engine: 'chosen' });
    });

    it('is not installed when the device has none', async () => {
        expect(await describeWith([])).toEqual({ installed: false, engine: null, label: null });
    });

    it('says which voices use the network', async () => {
        const voices = [{ identifier: 'en-local', network: false }, { identifier: 'en-network', network: true }];

        expect(await loadOnDevice('speechEngine', { listVoices: async () => voices }).describeVoices()).toEqual(voices);
    });

    const fail = () => Promise.reject(new Error('The context was lost'));

    it.each([
        ['there is no module', null],
        ['the module fails', { listSpeechEngines: fail, listVoices: fail }]
    ])('is unknown when %s', async (_, hardware) => {
        const { describeSpeechEngine, describeVoices } = loadOnDevice('speechEngine', hardware);

        expect([await describeSpeechEngine(), await describeVoices()]).toEqual([null, null]);
    });

    it('is absent in a browser that cannot speak, and unknown in one that can', async () => {
        const page = createFakeBrowser().openPage('phone', 'speechEngine.web');

        expect(await page.describeSpeechEngine()).toMatchObject({ installed: false });
        page.window.speechSynthesis = {};
        expect([await page.describeSpeechEngine(), await page.describeVoices()]).toEqual([null, null]);
    });
});
