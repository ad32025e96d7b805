import type { Services } from '../types';
import { createNativeAds } from './ads';
import { readAppConfig } from './appConfig';
import { createNativeBilling } from './billing';
import { createNativeCamera } from './camera';
import { createNativeClock } from './clock';
import { createNativeDatePicker } from './datePicker';
import { createNativeDevice } from './device';
import { createNativeExpiryReader } from './expiryReader';
import { createNativeFiles } from './files';
import { createNativeScheduler } from './scheduler';
import { createNativeStorage } from './storage';
import { createNativeTracking } from './tracking';

export function createNativeServices(): Services {
  const { termsUrl, privacyUrl } = readAppConfig();
  return {
    ads: createNativeAds(),
    billing: createNativeBilling(),
    camera: createNativeCamera(),
    clock: createNativeClock(),
    datePicker: createNativeDatePicker(),
    device: createNativeDevice(),
    expiryReader: createNativeExpiryReader(),
    files: createNativeFiles(),
    legalUrls: { terms: termsUrl, privacy: privacyUrl },
    scheduler: createNativeScheduler(),
    storage: createNativeStorage(),
    tracking: createNativeTracking(),
  };
}
