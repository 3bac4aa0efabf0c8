import { baseDelay, snapWpm } from '../../includes/player/speed.js';

test.each([[0, 60], [64, 60], [255, 260], [300, 300], [5000, 1000]])('%i wpm snaps to %i', (asked, offered) => {
    expect(snapWpm(asked)).toBe(offered);
});

test('the base delay is a minute divided by the speed', () => {
    expect(baseDelay(300)).toBe(200);
});
