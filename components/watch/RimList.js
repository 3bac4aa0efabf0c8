import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACE, TOUCH_TARGET } from '../../includes/appearance/theme';
import { useDevice } from '../../includes/appearance/useDevice';
import { onCrown } from '../../includes/device/crown';
import { clamp } from '../../includes/player/speed';
import { useListRef } from '../common/useListRef';
import ScrollIndicator from './ScrollIndicator';

const ROW_PITCH = TOUCH_TARGET + SPACE.xs;
const SWIPE_START = 16;
const SWIPE_TO_LEAVE = 48;

const ScrollOffset = createContext(null);

function RimCell({ onLayout, style, children }) {
    const offset = useContext(ScrollOffset);
    const { isRound, height } = useDevice();
    const [middle, setMiddle] = useState(null);

    function measure(event) {
        const { layout } = event.nativeEvent;

        // A browser reports no size for a screen that is covered.
        if (layout.height > 0) {
            setMiddle(layout.y + layout.height / 2);
            onLayout?.(event);
        }
    }

    const towardRim = useMemo(() => {
        const inputRange = [-0.55, -0.28, -0.08, 0.08, 0.28, 0.55].map(distance => middle + (distance - 0.5) * height);
        const ease = (near, far) => offset.interpolate({ inputRange, outputRange: [far, near, 1, 1, near, far], extrapolate: 'clamp' });

        return isRound && middle !== null && { opacity: ease(0.9, 0.35), transform: [{ scale: ease(0.84, 0.6) }] };
    }, [offset, isRound, middle, height]);

    return (
        <View style={[style, styles.cell]} onLayout={measure}>
            <Animated.View style={towardRim}>{children}</Animated.View>
        </View>
    );
}

/** The watch's list, scrolled by finger or crown. It opens with its second row in the centre. A swipe right calls `onLeave`. */
export default function RimList({ data, renderItem, keyExtractor, onLeave }) {
    const { isRound, width, height } = useDevice();
    const list = useListRef();
    const scroll = useRef({ at: 0, end: null });
    const [offset] = useState(() => new Animated.Value(0));
    const [followScroll] = useState(() => (
        Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], { useNativeDriver: Platform.OS !== 'web' })
    ));
    const [measuredEnd, setMeasuredEnd] = useState(0);
    // Rows far down have not been measured yet.
    const travel = Math.max(measuredEnd, (data.length - 1) * ROW_PITCH);
    const padding = { paddingVertical: (height - ROW_PITCH) / 2, paddingHorizontal: width * (isRound ? 0.065 : 0.05) };

    useEffect(() => {
        const listener = offset.addListener(({ value }) => {
            scroll.current.at = value;
        });

        return () => offset.removeListener(listener);
    }, [offset]);

    const scrollTo = useCallback(target => {
        scroll.current.at = clamp(target, 0, scroll.current.end);
        list.current.scrollToOffset({ offset: scroll.current.at, animated: false });
    }, [list]);

    useFocusEffect(useCallback(() => onCrown(({ pixels }) => scrollTo(scroll.current.at - pixels)), [scrollTo]));

    function noteSize(_, contentHeight) {
        const isFirst = scroll.current.end === null;

        if (contentHeight > 0) {
            scroll.current.end = Math.max(0, contentHeight - height);
            setMeasuredEnd(scroll.current.end);
            if (isFirst) {
                scrollTo(ROW_PITCH);
            }
        }
    }

    const swipe = Gesture.Pan()
        .withTestId('leave-swipe')
        .enabled(Boolean(onLeave))
        .runOnJS(true)
        .activeOffsetX(SWIPE_START)
        .failOffsetY([-SWIPE_START, SWIPE_START])
        .onEnd(({ translationX }, isComplete) => isComplete && translationX + SWIPE_START >= SWIPE_TO_LEAVE && onLeave());

    return (
        <GestureDetector gesture={swipe} touchAction='pan-y'>
            <View collapsable={false} style={styles.screen}>
                <ScrollOffset value={offset}>
                    <Animated.FlatList
                        ref={list}
                        data={data}
                        renderItem={renderItem}
                        // A browser measures a row again when it resizes but not when it moves, so a row that moves is made anew.
                        keyExtractor={(item, index) => `${index} ${keyExtractor(item, index)}`}
                        CellRendererComponent={RimCell}
                        windowSize={9}
                        showsVerticalScrollIndicator={false}
                        scrollEventThrottle={1}
                        onScroll={followScroll}
                        onContentSizeChange={noteSize}
                        style={styles.list}
                        contentContainerStyle={padding}
                    />
                </ScrollOffset>
                {travel > 0 && <ScrollIndicator offset={offset} travel={travel} />}
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    // Keeps a browser from taking the sideways swipe for itself.
    list: Platform.select({ web: { touchAction: 'pan-y' } }),
    cell: { paddingVertical: SPACE.xs / 2 }
});
