import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../includes/appearance/useDevice';
import { onCrown } from '../../includes/device/crown';
import { useAwakeWhilePlaying } from '../../includes/state/useAwakeWhilePlaying';
import { useSetting } from '../../includes/state/useServices';
import Reading from '../player/Reading';
import Stage from '../player/Stage';
import { useSteeringKeys } from '../player/useSteeringKeys';
import { useTextSize } from '../player/useTextSize';
import GestureGuide from './player/GestureGuide';
import Menu from './player/Menu';
import Surround from './player/Surround';
import { useSpeedChange } from './player/useSpeedChange';

function Player({ player, title, onLeave }) {
    const { width, height, isRound } = useDevice();
    const stage = useMemo(() => ({ width, height, isRound }), [width, height, isRound]);
    const size = useTextSize(player, stage);
    const { change, stepSpeed } = useSpeedChange();
    const [showsMenu, setShowsMenu] = useState(false);

    const openMenu = useCallback(() => {
        player.hold('menu');
        setShowsMenu(true);
    }, [player]);

    function closeMenu() {
        setShowsMenu(false);
        player.release('menu');
    }

    usePreventRemove(showsMenu, closeMenu);
    useAwakeWhilePlaying(player, !showsMenu);
    useSteeringKeys(player, stepSpeed, !showsMenu);
    useEffect(() => (showsMenu ? undefined : onCrown(({ steps }) => steps !== 0 && stepSpeed(steps))), [showsMenu, stepSpeed]);

    return (
        <>
            <View aria-hidden={showsMenu} style={styles.screen}>
                <Stage player={player} stage={stage} size={size} onSpeedSteps={stepSpeed} onMenu={openMenu} onLeave={onLeave} />
                <Surround player={player} title={title} stage={stage} size={size} speedChange={change} onLeave={onLeave} />
            </View>
            {showsMenu && <Menu player={player} onClose={closeMenu} />}
        </>
    );
}

export default function PlayerScreen(props) {
    const { goBack } = props.navigation;
    const knowsGestures = useSetting('gesturesExplained');

    return (
        <Reading {...props}>
            {reading => (knowsGestures ? <Player {...reading} onLeave={goBack} /> : <GestureGuide />)}
        </Reading>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 }
});
