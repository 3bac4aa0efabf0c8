import { t } from '../../includes/appearance/strings';
import { hiddenWorks } from '../../includes/library/shelves';
import { useSaving } from '../../includes/state/useSaving';
import { useServices } from '../../includes/state/useServices';
import { useShownLibrary } from '../../includes/state/useShown';
import PillButton from '../common/PillButton';
import QuietText from './QuietText';
import Row from './Row';
import Section from './Section';
import Warning from './Warning';

export default function HiddenWorks() {
    const { library } = useServices();
    const { attempt, error } = useSaving();
    const works = useShownLibrary(state => hiddenWorks(state.documents));

    const restoreButton = ({ id, title }) => (
        <PillButton accessibilityLabel={t('settings.restoreWork', { title })} onPress={() => attempt(() => library.setHidden(id, false))}>
            {t('settings.restore')}
        </PillButton>
    );

    return (
        <Section title={t('settings.hidden')}>
            <Warning text={error} />
            {works.length === 0 && <QuietText>{t('settings.noneHidden')}</QuietText>}
            {works.map(work => <Row key={work.id} title={work.title} detail={work.author} right={restoreButton(work)} />)}
        </Section>
    );
}
