import { t } from '../../includes/appearance/strings';
import { useReading } from '../../includes/state/useReading';
import Message from '../common/Message';

/** Opens a route's document and gives `{ player, title }` to its child, or says why it cannot. */
export default function Reading({ route, navigation, children }) {
    const { status, player, title } = useReading(route.params.id, route.params.at);

    if (status === 'damaged' || status === 'gone') {
        return <Message text={t(`player.${status}`)} action={t('actions.back')} onPress={navigation.goBack} />;
    }

    return status === 'ready' && children({ player, title });
}
