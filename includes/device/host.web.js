// In a browser, the address says which device to be. See docs/preview.md.
const query = new URLSearchParams(window.location.search);
const asked = query.get('device');
const name = ['watch', 'watch-square'].includes(asked) ? asked : 'phone';

const number = key => (query.get(key)?.trim() && Number.isFinite(Number(query.get(key))) ? Number(query.get(key)) : undefined);
const flag = key => (query.has(key) ? query.get(key) === '1' : undefined);

export const host = {
    name,
    isWatch: name !== 'phone',
    isRound: name === 'watch',
    showsBothDevices: asked === null && !query.has('open') && window.innerWidth >= 760,
    launch: query.has('open')
        ? {
                title: query.get('open'),
                at: number('at'),
                wpm: number('wpm'),
                mode: ['drip', 'scroll'].find(mode => mode === query.get('mode')),
                punctuationPause: flag('pauses'),
                ttsEnabled: flag('speech')
            }
        : null
};
