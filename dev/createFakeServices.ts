import type { Language } from '../src/domain/language';
import type { Services } from '../src/services/types';
import { createFakeAds, type FakeAds } from './ads.fake';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeCamera, type FakeCamera } from './camera.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeDatePicker, type FakeDatePicker } from './datePicker.fake';
import { createFakeDevice, type FakeDevice } from './device.fake';
import { createFakeExpiryReader, type FakeExpiryReader } from './expiryReader.fake';
import { createFakeFiles, type FakeFiles } from './files.fake';
import { createFakeScheduler, type FakeScheduler } from './scheduler.fake';
import { createFakeStorage, type FakeStorage } from './storage.fake';
import { createFakeTracking, type FakeTracking } from './tracking.fake';

export type FakePlatform = 'ios' | 'android';

export interface FakeServices extends Services {
  ads: FakeAds;
  billing: FakeBilling;
  camera: FakeCamera;
  clock: FakeClock;
  datePicker: FakeDatePicker;
  device: FakeDevice;
  expiryReader: FakeExpiryReader;
  files: FakeFiles;
  scheduler: FakeScheduler;
  storage: FakeStorage;
  tracking: FakeTracking;
}

export interface FakeServicesOptions {
  platform: FakePlatform;
  /** The device's language, which is also the stored language of a scenario. */
  language: Language;
  now: Date;
}

export function createFakeServices({ platform, language, now }: FakeServicesOptions): FakeServices {
  const clock = createFakeClock(now);
  const files = createFakeFiles();
  return {
    ads: createFakeAds(),
    billing: createFakeBilling(clock),
    camera: createFakeCamera(files),
    clock,
    datePicker: createFakeDatePicker(platform),
    device: createFakeDevice(language),
    expiryReader: createFakeExpiryReader(),
    files,
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    scheduler: createFakeScheduler(clock, platform),
    storage: createFakeStorage(),
    tracking: createFakeTracking(platform),
  };
}
