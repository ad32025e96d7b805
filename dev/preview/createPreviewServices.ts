import { randomUUID } from 'expo-crypto';

import type { Direction } from '../../src/domain/language';
import { createNativeClock } from '../../src/services/native/clock';
import { createNativeStorage } from '../../src/services/native/storage';
import type { Services } from '../../src/services/types';
import type { FakeServices } from '../createFakeServices';
import { delay } from '../delay';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFiles } from './browserFiles';
import type { PreviewOptions } from './previewOptions';

/** Replaces the fakes for which a browser has something real. */
export function createPreviewServices(
  fakes: FakeServices,
  options: PreviewOptions,
  onDirectionChange: (direction: Direction) => void,
): Services {
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) fakes.device.enterForeground();
  });
  window.addEventListener('online', () => fakes.device.setOnline(true));
  window.addEventListener('offline', () => fakes.device.setOnline(false));

  return {
    ...fakes,
    clock: options.isClockFixed ? fakes.clock : createNativeClock(),
    datePicker: { presentation: 'inline', View: BrowserDatePicker },
    device: {
      ...fakes.device,
      createId: randomUUID,
      storeLayoutDirection: onDirectionChange,
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    },
    files: createBrowserFiles(fakes.files),
    scheduler: {
      ...fakes.scheduler,
      // A native call returns through the event loop, so taps are handled during a long reconcile.
      listPendingIds: () => delay(0).then(fakes.scheduler.listPendingIds),
      schedule: (...parameters) => delay(0).then(() => fakes.scheduler.schedule(...parameters)),
    },
    storage: options.scenario ? fakes.storage : createNativeStorage(),
  };
}
