import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRuler } from '../../includes/player/layout/ruler';
import ReadingText from './ReadingText';

const PROBE_SIZE = 32;
const ruler = createRuler();

function Probes({ texts, onMeasured }) {
    const views = useRef([]);

    useLayoutEffect(() => {
        ruler.learn(texts.map((text, at) => [text, views.current[at].getBoundingClientRect?.().width / PROBE_SIZE]));
        onMeasured(texts);
    }, [texts, onMeasured]);

    return (
        <View aria-hidden style={styles.probes}>
            {texts.map((text, at) => (
                <ReadingText
                    key={text}
                    size={PROBE_SIZE}
                    ref={view => {
                        views.current[at] = view;
                    }}
                >
                    {text}
                </ReadingText>
            ))}
        </View>
    );
}

/**
 * Runs a memoised `layOut(widthOf, isExact)` on true widths, and returns its result with an element to render.
 * That element measures any text outside the reading font and has the layout redone, all before the frame is drawn.
 */
export function useMeasured(layOut) {
    const [lastMeasured, setLastMeasured] = useState(null);
    const { result, unmeasured } = useMemo(() => ({ ...ruler.attempt(layOut), lastMeasured }), [layOut, lastMeasured]);

    return [result, unmeasured.length > 0 && <Probes texts={unmeasured} onMeasured={setLastMeasured} />];
}

const styles = StyleSheet.create({
    probes: { position: 'absolute', width: 100000, alignItems: 'flex-start', opacity: 0, pointerEvents: 'none' }
});
