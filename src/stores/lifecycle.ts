import { getDirection } from '../domain/language';
import type { Unsubscribe } from '../services/types';
import type { Stores } from './createStores';
import { readUserData } from './userData';

/** Reads stored data. After a failure nothing is written or scheduled until a retry succeeds. */
export function loadStores(stores: Stores): Promise<void> {
  // Queued, so that a second retry cannot replace a newer write with the text that it read earlier.
  return stores.enqueueMutation(() => readStores(stores));
}

async function readStores(stores: Stores): Promise<void> {
  try {
    await stores.repository.load();
  } catch {
    stores.launch.setState({ status: 'readFailed' });
    return;
  }
  stores.settings.getState().readStoredRecords();
  stores.entitlement.getState().readStoredRecords();
  readUserData(stores);
  storeLayoutDirection(stores);
  stores.launch.setState({ status: 'ready' });
}

/** Keeps loaded stores in step with the clock, the app stores and the system, until unsubscribed. */
export function startSynchronization(stores: Stores): Unsubscribe {
  const { billing, clock, device, files } = stores.services;
  const { refreshEntitlement } = stores.entitlement.getState();
  const { requestReconcile } = stores.notifications.getState();

  function refreshTime(): void {
    stores.clock.getState().refreshToday();
    stores.entitlement.getState().checkPremium();
  }

  function refreshAll(): void {
    refreshTime();
    void stores.settings.getState().refreshTrackingStatus();
    void refreshEntitlement();
    void requestReconcile();
  }

  refreshAll();
  // Files that cannot be deleted now are tried again at the next launch.
  files.clearCache().catch(() => undefined);

  let wasOnline = true;
  const subscriptions = [
    device.subscribeToForeground(refreshAll),
    clock.subscribeToMidnight(refreshTime),
    billing.subscribeToChanges(() => void refreshEntitlement()),
    device.subscribeToConnectivity((isOnline) => {
      if (isOnline && !wasOnline) void refreshEntitlement();
      wasOnline = isOnline;
    }),
    stores.settings.subscribe(({ settings }, previous) => {
      if (settings.language === previous.settings.language) return;
      storeLayoutDirection(stores);
      void requestReconcile();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function storeLayoutDirection({ settings, services }: Stores): void {
  const { language } = settings.getState().settings;
  services.device.storeLayoutDirection(getDirection(language));
}
