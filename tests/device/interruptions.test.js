import { createFakeBrowser } from './fakes/fakeBrowser';
import { createFakeHardware, loadOnDevice } from './fakes/fakeHardware';

describe('interruptions on a device', () => {
    function listen(hardware, options) {
        const { onInterruption, emitAppEvent } = loadOnDevice('interruptions', hardware, options);
        const handler = jest.fn();
        const emit = (name, body) => (name.startsWith('on') ? hardware.emit(name, body) : emitAppEvent(name, body));

        return { handler, emit, stop: onInterruption(handler) };
    }

    it.each([
        ['going to the background', 'change', 'background'],
        ['losing the focus', 'blur', undefined],
        ['the screen turning off', 'onDisplayState', { state: 1 }],
        ['ambient mode', 'onDisplayState', { state: 3 }],
        ['suspended ambient mode', 'onDisplayState', { state: 4 }],
        ['a ringing call', 'onAudioMode', { mode: 1 }],
        ['an internet call', 'onAudioMode', { mode: 3 }]
    ])('include %s, until the handler unsubscribes', (_, name, body) => {
        const { handler, emit, stop } = listen(createFakeHardware());

        emit(name, body);
        expect(handler.mock.calls).toEqual([[]]);

        stop();
        emit(name, body);
        expect(handler).toHaveBeenCalledTimes(1);
    });

    it.each([
        ['coming to the foreground', 'change', 'active'],
        ['a rotation or a change of brightness', 'onDisplayState', { state: 2 }],
        ['the end of a call', 'onAudioMode', { mode: 0 }]
    ])('do not include %s', (_, name, body) => {
        const { handler, emit } = listen(createFakeHardware());

        emit(name, body);

        expect(handler).not.toHaveBeenCalled();
    });

    it('include a call on iOS, which has no module and no blur event', () => {
        const { handler, emit } = listen(null, { os: 'ios' });

        emit('blur');
        emit('change', 'inactive');

        expect(handler).toHaveBeenCalledTimes(1);
    });
});

describe('interruptions in the preview', () => {
    it('are the page being hidden or left, but not shown or blurred', () => {
        const page = createFakeBrowser().openPage('watch', 'interruptions.web');
        const handler = jest.fn();
        const stop = page.onInterruption(handler);
        const setHidden = hidden => Object.assign(page.window.document, { hidden }).dispatchEvent(new Event('visibilitychange'));

        page.fire('blur');
        setHidden(false);
        expect(handler).not.toHaveBeenCalled();

        setHidden(true);
        page.fire('pagehide');
        expect(handler).toHaveBeenCalledTimes(2);

        stop();
        setHidden(true);
        page.fire('pagehide');
        expect(handler).toHaveBeenCalledTimes(2);
    });
});
