import fc from 'fast-check';

import { createFakeBrowser } from './fakes/fakeBrowser';
import { createFakeHardware, loadOnDevice } from './fakes/fakeHardware';

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

describe('the crown', () => {
    function turn(travels, { hasDetents = false, gapMs = 16 } = {}) {
        const hardware = createFakeHardware();
        const turns = [];

        loadOnDevice('crown', hardware).onCrown(value => turns.push(value));
        travels.forEach((travel, index) => hardware.emit('onCrown', { travel, hasDetents, time: index * gapMs }));

        return turns;
    }

    const stepsOf = (...args) => turn(...args).map(({ steps }) => steps);

    it('adds up a smooth turn, and reports its travel meanwhile', () => {
        expect(turn([10, 10, 10])).toEqual([{ steps: 0, pixels: 10 }, { steps: 0, pixels: 10 }, { steps: 1, pixels: 10 }]);
        expect(stepsOf([-10, -10, -10, -72])).toEqual([0, 0, -1, -3]);
    });

    it('gives the same steps however a turn is split into events', () => {
        fc.assert(fc.property(fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1 }), fc.constantFrom(1, -1), (sizes, direction) => {
            const travels = sizes.map(size => size * direction);

            expect(sum(stepsOf(travels))).toBe(sum(stepsOf([sum(travels)])));
        }));
    });

    it('needs only one step of travel to turn back', () => {
        expect(stepsOf([20, -24])).toEqual([0, -1]);
    });

    it('does not add up brushes of a sleeve that are seconds apart', () => {
        expect(stepsOf([20, 20, 20], { gapMs: 3000 })).toEqual([0, 0, 0]);
    });

    it('takes one step for each click of a bezel, whatever its travel', () => {
        expect(stepsOf([64, 3, -200], { hasDetents: true })).toEqual([1, 1, -1]);
    });

    it('is silent after unsubscribing, and where there is no module', () => {
        const hardware = createFakeHardware();
        const handler = jest.fn();

        loadOnDevice('crown', null).onCrown(handler)();
        loadOnDevice('crown', hardware).onCrown(handler)();
        hardware.emit('onCrown', { travel: 24, time: 0 });

        expect(handler).not.toHaveBeenCalled();
    });
});

describe('the wheel in the preview', () => {
    function open(device) {
        const page = createFakeBrowser().openPage(device, 'crown.web');
        const turns = [];
        const stop = page.onCrown(value => turns.push(value));

        return { turns, stop, spin: (deltaY, fields) => page.fire('wheel', { deltaY, deltaMode: 0, ...fields }) };
    }

    it('takes one step a notch, up for faster, and keeps the page still', () => {
        const { turns, spin } = open('watch');
        const events = [spin(-100), spin(200)];

        expect(turns).toEqual([{ steps: 1, pixels: 100 }, { steps: -2, pixels: -200 }]);
        expect(events.map(event => event.defaultPrevented)).toEqual([true, true]);
    });

    it('adds up a trackpad\'s small movements, and lines', () => {
        const { turns, spin } = open('watch-square');

        Array.from({ length: 10 }, () => spin(-10));
        Array.from({ length: 3 }, () => spin(-1, { deltaMode: 1 }));

        expect(turns.flatMap(({ steps }, index) => (steps ? [index] : []))).toEqual([9, 12]);
    });

    it('leaves the wheel alone on a phone, in a pinch, and after unsubscribing', () => {
        const [phone, watch] = [open('phone'), open('watch')];
        const events = [phone.spin(100), watch.spin(100, { ctrlKey: true })];

        watch.stop();
        events.push(watch.spin(100));

        expect([...phone.turns, ...watch.turns]).toEqual([]);
        expect(events.some(event => event.defaultPrevented)).toBe(false);
    });
});
