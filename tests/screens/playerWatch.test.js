import { fireEvent, screen, within } from '@testing-library/react-native';

import { pass, renderApp, turnCrown, VOICES } from '../support/renderApp';
import { openPlayer, shownIndex, shownWord, tapStage, touchStage } from './playerSteps';
import { button, listed, press, pressBackKey, settingsOf } from './steps';

const openOnWatch = options => openPlayer({ device: 'watch', ...options });
const openMenu = () => touchStage([96], 600);

test('check 1: a fresh install opens on Speed Setup, and 300 and Done lead to the works at 0%', async () => {
    const { library } = await renderApp({ device: 'watch', settings: { onboarded: false } });

    await turnCrown(5);
    await press('Done');

    expect(settingsOf(library)).toMatchObject({ wpm: 300, onboarded: true });
    expect(listed()).toHaveLength(4);
    expect(listed().every(label => label.endsWith(', 0%'))).toBe(true);
});

test('check 3: two turns of the crown show +20 wpm and change the speed, not the position', async () => {
    await openOnWatch({ at: 100, settings: { wpm: 280 } });
    await tapStage();
    await turnCrown(2);

    ['+20 wpm', '300'].forEach(text => expect(within(screen.getByTestId('speed-overlay')).getByText(text)).toBeVisible());
    expect(shownIndex()).toBe(100);
    await pass(215 + 10 * 200 + 5);
    expect(shownIndex()).toBe(111);
    expect(screen.queryByTestId('speed-overlay')).toBeNull();
});

test('check 4: five words into a sentence, a swipe right shows its first word', async () => {
    await openOnWatch({ at: 20 });
    await tapStage();
    await pass(1100);
    await tapStage();
    expect(shownWord()).toBe('w25');
    await touchStage([50, 140]);

    expect(shownWord()).toBe('W20');
});

test('paused, it shows the sentence, the chapter and the time left, and Close leaves', async () => {
    await openOnWatch({ at: 402 });

    ['W400 w401', 'Slack Water', '2 min 40 s left'].forEach(text => expect(screen.getByText(text)).toBeVisible());
    await press('Close');
    expect(listed()[0]).toMatch(/^The Long Tide.*33%$/);
});

test('the gestures are explained the first time only', async () => {
    await openOnWatch({ settings: { gesturesExplained: false } });
    expect(screen.getByText('Hold: menu')).toBeVisible();
    await press('Got it');
    await press('Close');
    await press(/^The Long Tide/);

    expect(shownIndex()).toBe(0);
});

test('the Back key closes the menu, which returns to the same word and plays on; a second press leaves', async () => {
    const { library } = await openOnWatch({ at: 50 });

    await tapStage();
    await openMenu();
    await pass(5000);
    await turnCrown(3);
    expect(shownIndex()).toBe(50);
    expect(settingsOf(library).wpm).toBe(300);

    await pressBackKey();
    expect(shownIndex()).toBe(52);
    await pressBackKey();
    expect(library.store.getState().positions.novel.wordIndex).toBe(52);
    expect(listed()).toHaveLength(4);
});

test('the menu jumps a chapter, and offers the way back', async () => {
    await openOnWatch({ at: 50 });
    await openMenu();
    expect(screen.queryByText('Previous chapter')).toBeNull();
    await press('Next chapter');
    expect(shownIndex()).toBe(400);
    await openMenu();
    await press('Back to where I was');

    expect(shownIndex()).toBe(50);
});

test('the menu turns speech on', async () => {
    const { speak } = await openOnWatch({ voices: VOICES });

    await tapStage();
    await openMenu();
    await press('Speech', 'switch');
    expect(speak).not.toHaveBeenCalled();
    await press('Back');

    expect(speak).toHaveBeenCalledTimes(1);
});

test('check 11: with no speech engine the menu\'s toggle is disabled, with the install note', async () => {
    await openOnWatch();
    await openMenu();

    expect(screen.getByRole('switch', { name: 'Speech, Install a speech engine in system settings.' })).toBeDisabled();
});

test('a screen reader has an action for each gesture', async () => {
    const { library } = await openOnWatch({ at: 25 });
    const stage = button('Reading area');
    const act = actionName => fireEvent(stage, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(stage.props.accessibilityActions.map(action => action.label))
        .toEqual(['Play', 'Rewind', 'Fast-forward', 'Faster', 'Slower', 'Menu', 'Close']);
    ['rewind', 'forward', 'faster', 'activate'].forEach(act);
    await pass(200);

    expect(shownIndex()).toBe(31);
    expect(settingsOf(library).wpm).toBe(310);
    expect(screen.queryByText('w31')).toBeNull();
});
