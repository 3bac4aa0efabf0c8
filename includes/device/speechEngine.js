import { hardware } from './hardware';

/** `{ installed, engine, label }` for the engine that Android would speak with, or null if unknown. Starts no engine. */
export async function describeSpeechEngine() {
    const engines = await hardware?.listSpeechEngines().catch(() => null);

    if (!engines) {
        return null;
    }

    // Android's own order: the one chosen in its settings, then the one that came with the device.
    const used = engines.find(engine => engine.isChosen) ?? engines.find(engine => engine.isSystem) ?? engines[0];

    return { installed: used !== undefined, engine: used?.name ?? null, label: used?.label ?? null };
}

/** `[{ identifier, network, needsDownload, isDefault }]`, or null if unknown. Takes as long as the engine takes to start. */
export async function describeVoices() {
    return await hardware?.listVoices().catch(() => null) ?? null;
}
