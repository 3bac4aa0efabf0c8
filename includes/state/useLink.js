import { t } from '../appearance/strings';
import { host } from '../device/host';
import { useServices } from './useServices';
import { useShownSync } from './useShown';

/** The link to the other device, in words. */
export function useLink() {
    const { sync } = useServices();
    const status = useShownSync(state => state.status);
    const count = useShownSync(state => state.pending);
    const isTransferring = useShownSync(state => Object.keys(state.transferring).length > 0);
    const isConnected = status === 'connected';

    function describeQueue() {
        if (isConnected && isTransferring) {
            return t('link.transferring');
        }
        if (count > 0) {
            return t('link.pending', { count });
        }

        return isConnected ? t('link.upToDate') : undefined;
    }

    return {
        isConnected,
        status: t(`link.${host.isWatch ? 'phone' : 'watch'}.${status}`),
        queue: describeQueue(),
        syncNow: () => sync.syncNow()
    };
}
