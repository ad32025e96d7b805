import type { ComponentType, Ref } from 'react';

import type { PlanId, StoreEntitlement } from '../domain/entitlement';
import type { Direction, Language } from '../domain/language';
import type { NotificationLimits } from '../domain/reminder';
import type { TrackingStatus } from '../domain/settings';

export type Unsubscribe = () => void;

/** `undetermined` means that requesting the permission can still show the system prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  getCurrentTime(): Date;
  subscribeToMidnight(listener: () => void): Unsubscribe;
}

export interface Device {
  appVersion: string;
  createId(): string;
  getPreferredLanguage(): Language;
  /** Stores the native layout direction for the next launch. The running layout is unaffected. */
  storeLayoutDirection(direction: Direction): void;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** Reports the current connectivity first, then each change. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
  playSuccessHaptic(): void;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface NotificationIdentity {
  id: string;
  /** Null for the refresh notification. */
  reminderId: string | null;
}

export interface Scheduler {
  limits: NotificationLimits;
  /** Creates or renames the Android channel. Call it before requestPermission and schedule. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces a pending notification with the same id, and returns that id. */
  schedule(
    date: Date,
    title: string,
    body: string,
    identity: NotificationIdentity,
  ): Promise<string>;
  listPendingIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToTaps(listener: (reminderId: string | null) => void): Unsubscribe;
}

export interface Plan {
  id: PlanId;
  /** The price as the store formats it, currency included. */
  displayPrice: string;
  /** The price in the store's currency, for comparing plans. */
  price: number;
}

export type PurchaseResult =
  ({ outcome: 'purchased' } & StoreEntitlement) | { outcome: 'pending' | 'cancelled' | 'failed' };

/** getPlans, restore and getEntitlement reject when the store gives no answer. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Reports renewals, refunds and completed pending purchases. Query getEntitlement after it. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
}

export interface Tracking {
  /** True on iOS. Elsewhere the app asks for consent itself and the methods are not used. */
  hasSystemPrompt: boolean;
  getStatus(): Promise<TrackingStatus>;
  requestPermission(): Promise<TrackingStatus>;
}

export interface AdBannerProps {
  isPersonalized: boolean;
  onLoadFailed: () => void;
}

export interface Ads {
  /** Gathers ad consent and starts the SDK once. Resolves to whether ads may be requested. */
  initialize(): Promise<boolean>;
  /** True where Google requires a way to reopen its consent form. It does not start the SDK. */
  isPrivacyOptionsRequired(): Promise<boolean>;
  showPrivacyOptions(): Promise<void>;
  Banner: ComponentType<AdBannerProps>;
}

export interface CameraHandle {
  /** Resolves to the URI of a photo in the cache directory. The caller deletes it. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent and takes no children. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface ExpiryReader {
  /** Resolves to the recognised lines. Rejects when the recogniser is missing or not ready. */
  readText(photoUri: string): Promise<string>;
}

export type PickedFile = { status: 'picked'; text: string } | { status: 'cancelled' | 'tooLarge' };

export interface Files {
  /** Prints `html` to an A4 PDF and opens the share sheet. `fileName` includes the extension. */
  sharePdf(html: string, fileName: string): Promise<void>;
  shareJson(text: string, fileName: string): Promise<void>;
  /** Opens the document picker. A file above `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<PickedFile>;
  deleteFile(uri: string): Promise<void>;
  /** Deletes the photos, PDFs and backup files that the app left in its cache. */
  clearCache(): Promise<void>;
}

export interface DatePickerProps {
  /** YYYY-MM-DD. */
  date: string;
  language: Language;
  accentColor: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** A `dialog` opens when it mounts. An `inline` picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DatePickerProps>;
}

export interface LegalUrls {
  terms: string;
  privacy: string;
}

export interface Services {
  ads: Ads;
  billing: Billing;
  camera: Camera;
  clock: Clock;
  datePicker: DatePicker;
  device: Device;
  expiryReader: ExpiryReader;
  files: Files;
  legalUrls: LegalUrls;
  scheduler: Scheduler;
  storage: KeyValueStorage;
  tracking: Tracking;
}
