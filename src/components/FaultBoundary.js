import { Component } from 'react';
import { Translation } from 'react-i18next';
import { ServicesContext } from '../hooks/useServices.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** Starting the screens afresh is the way back: everything saved is in the database. */
export class FaultBoundary extends Component {
  static contextType = ServicesContext;
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.context.reportFault(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <EmptyState
            icon="alert-circle-outline"
            tone="red"
            title={t('faults.screenTitle')}
            message={t('faults.screen')}
          >
            <Button label={t('faults.backToStart')} onPress={() => this.setState({ hasFailed: false })} />
          </EmptyState>
        )}
      </Translation>
    );
  }
}
