import { t } from './strings';

export const formatNumber = value => String(value).replace(/\B(?=(\d{3})+$)/g, t('units.thousands'));

/** Rounded down, so that 100% always means finished. */
export const formatPercent = fraction => t('units.percent', { value: Math.floor(fraction * 100) });

/** Exact to the second under ten minutes, and to the minute above. */
export function formatDuration(ms) {
    const totalSeconds = Math.max(1, Math.round(ms / 1000));
    const totalMinutes = Math.round(totalSeconds / 60);

    if (totalSeconds < 60) {
        return t('units.seconds', { seconds: totalSeconds });
    }
    if (totalSeconds < 600) {
        return t('units.minutesAndSeconds', { minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 });
    }
    if (totalMinutes < 60) {
        return t('units.minutes', { minutes: totalMinutes });
    }

    return t('units.hoursAndMinutes', { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 });
}

/** An untitled chapter goes by its number, or by the document's title when it is the only one. */
export function chapterLabel(chapter, body, document) {
    return chapter.title || (body.chapters.length === 1 ? document.title : t('units.section', { number: chapter.index + 1 }));
}
