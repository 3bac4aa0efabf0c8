import { Component } from 'react';

import { t } from '../../includes/appearance/strings';
import { onUncaughtError } from '../../includes/device/uncaughtErrors';
import Message from './Message';

/**
 * After an unexpected error, offers a way back to the Library. The screens unmount first, which saves
 * the reading position. React has no hook for catching errors, hence the class.
 */
export default class Recovery extends Component {
    state = { hasFailed: false, hasRecovered: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    componentDidMount() {
        this.stopListening = onUncaughtError(() => this.setState({ hasFailed: true }));
    }

    componentWillUnmount() {
        this.stopListening?.();
    }

    recover = () => this.setState({ hasFailed: false, hasRecovered: true });

    render() {
        return this.state.hasFailed
            ? <Message text={t('trouble.unexpected')} action={t('trouble.toLibrary')} onPress={this.recover} />
            : this.props.children(this.state.hasRecovered);
    }
}
