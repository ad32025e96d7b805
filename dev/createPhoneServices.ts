import { Platform } from 'react-native';

import { createNativeCamera } from '../src/services/native/camera';
import { createNativeClock } from '../src/services/native/clock';
import { createNativeDatePicker } from '../src/services/native/datePicker';
import { createNativeDevice } from '../src/services/native/device';
import { createNativeFiles } from '../src/services/native/files';
import { createNativeScheduler } from '../src/services/native/scheduler';
import { createNativeStorage } from '../src/services/native/storage';
import { createNativeTracking } from '../src/services/native/tracking';
import type { Services } from '../src/services/types';
import { createExpoGoAndroidFiles } from './expoGoAndroid/files';
import { createExpoGoAndroidScheduler } from './expoGoAndroid/scheduler';
import { createScenarioServices, type ScenarioName } from './scenarios';

/**
 * Real adapters where Expo Go supports them, and fakes for billing, ads and text recognition.
 * A scenario also keeps the fakes that hold its state, so the phone's own data stays as it is.
 */
export function createPhoneServices(scenario: ScenarioName | undefined): Services {
  const isAndroid = Platform.OS === 'android';
  const device = createNativeDevice();
  const fakes = createScenarioServices(scenario ?? 'freshInstall', {
    platform: isAndroid ? 'android' : 'ios',
    language: device.getPreferredLanguage(),
    now: new Date(),
  });
  const services: Services = {
    ...fakes,
    camera: fakes.camera.permission.status === 'denied' ? fakes.camera : createNativeCamera(),
    clock: createNativeClock(),
    datePicker: createNativeDatePicker(),
    device,
    files: isAndroid ? createExpoGoAndroidFiles() : createNativeFiles(),
  };
  if (scenario) return services;
  return {
    ...services,
    scheduler: isAndroid ? createExpoGoAndroidScheduler() : createNativeScheduler(),
    storage: createNativeStorage(),
    tracking: createNativeTracking(),
  };
}
