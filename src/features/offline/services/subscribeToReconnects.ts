import type { Services } from '../../../shared/services/services';

type Monitors = Pick<Services, 'appState' | 'network'>;

/** Calls `listener` whenever the app becomes both online and in the foreground. */
export function subscribeToReconnects({ appState, network }: Monitors, listener: () => void): void {
  const isConnected = () => network.isOnline() && appState.isForeground();
  let wasConnected = isConnected();

  function handleChange() {
    const hasReconnected = !wasConnected && isConnected();
    wasConnected = isConnected();
    if (hasReconnected) listener();
  }

  network.subscribe(handleChange);
  appState.subscribe(handleChange);
}
