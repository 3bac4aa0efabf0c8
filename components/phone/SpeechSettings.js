import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { t } from '../../includes/appearance/strings';
import { SPACE } from '../../includes/appearance/theme';
import { useDevice } from '../../includes/appearance/useDevice';
import { useVoices } from '../../includes/state/useServices';
import { useSettings } from '../../includes/state/useSettings';
import Question from './Question';
import Row, { LinkRow, RowIcon, SwitchRow } from './Row';
import Section from './Section';

const AUTOMATIC = { identifier: null, name: t('settings.automaticVoice') };
const NOTES = { starting: t('speech.starting'), missing: t('speech.missing') };

function VoiceQuestion({ voices, chosen, onChoose, onCancel }) {
    const { height } = useDevice();
    const byLanguage = [...voices].sort((one, other) => one.language.localeCompare(other.language));

    const renderVoice = ({ item: voice }) => (
        <Row
            role='radio'
            aria-checked={voice === chosen}
            isSelected={voice === chosen}
            title={voice.name}
            detail={voice.language}
            right={<RowIcon source={voice === chosen ? 'radiobox-marked' : 'radiobox-blank'} />}
            onPress={() => onChoose(voice)}
        />
    );

    return (
        <Question title={t('settings.voice')} onCancel={onCancel}>
            <FlatList
                data={[AUTOMATIC, ...byLanguage]}
                renderItem={renderVoice}
                style={{ maxHeight: height * 0.4 }}
                contentContainerStyle={styles.voices}
            />
        </Question>
    );
}

export default function SpeechSettings() {
    const { settings, change, toggle } = useSettings();
    const { status, voices, engineLabel, untested } = useVoices(state => state);
    const [isChoosing, setIsChoosing] = useState(false);
    const isReady = status === 'ready';
    const chosen = voices.find(voice => voice.identifier === settings.ttsVoiceId) ?? AUTOMATIC;

    function choose(voice) {
        change({ ttsVoiceId: voice.identifier });
        setIsChoosing(false);
    }

    return (
        <Section title={t('speech.name')}>
            <SwitchRow
                title={t('settings.tts')}
                detail={NOTES[status]}
                isOn={settings.ttsEnabled && status !== 'missing'}
                disabled={!isReady}
                onPress={() => toggle('ttsEnabled')}
            />
            {isReady && <LinkRow title={t('settings.voice')} detail={chosen.name} onPress={() => setIsChoosing(true)} />}
            {isReady && <Row title={engineLabel ?? t('settings.engine')} detail={t(untested ? 'speech.untested' : 'settings.engineReady')} />}
            {isChoosing && <VoiceQuestion voices={voices} chosen={chosen} onChoose={choose} onCancel={() => setIsChoosing(false)} />}
        </Section>
    );
}

const styles = StyleSheet.create({
    voices: { gap: SPACE.xs }
});
