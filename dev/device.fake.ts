import packageJson from '../package.json';
import type { Direction, Language } from '../src/domain/language';
import type { Device } from '../src/services/types';
import { createEmitter } from './createEmitter';

export interface FakeDevice extends Device {
  storedDirection: Direction | null;
  isSplashScreenVisible: boolean;
  hapticCount: number;
  systemSettingsOpenCount: number;
  openedUrls: string[];
  enterForeground(): void;
  setOnline(isOnline: boolean): void;
}

export function createFakeDevice(language: Language): FakeDevice {
  const foreground = createEmitter();
  const connectivity = createEmitter<boolean>();
  let isOnline = true;
  let idCount = 0;

  const device: FakeDevice = {
    appVersion: packageJson.version,
    storedDirection: null,
    isSplashScreenVisible: true,
    hapticCount: 0,
    systemSettingsOpenCount: 0,
    openedUrls: [],
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    getPreferredLanguage: () => language,
    storeLayoutDirection(direction) {
      device.storedDirection = direction;
    },
    subscribeToForeground: foreground.subscribe,
    subscribeToConnectivity(listener) {
      listener(isOnline);
      return connectivity.subscribe(listener);
    },
    hideSplashScreen() {
      device.isSplashScreenVisible = false;
    },
    playSuccessHaptic() {
      device.hapticCount++;
    },
    async openSystemSettings() {
      device.systemSettingsOpenCount++;
    },
    async openUrl(url) {
      device.openedUrls.push(url);
    },
    enterForeground: () => foreground.emit(),
    setOnline(value) {
      isOnline = value;
      connectivity.emit(value);
    },
  };
  return device;
}
