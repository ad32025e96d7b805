import { FREE_CALCULATION_LIMIT, FREE_REMINDER_LIMIT, MAX_AMOUNT } from '../src/constants/limits';
import { toCalendarDate } from '../src/domain/calendarDate';
import type { Language } from '../src/domain/language';
import { getCalculationKey, getReminderKey } from '../src/stores/persistence/recordFormat';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './createFakeServices';
import {
  createExtremeCalculations,
  createLongestSettlement,
  createSampleCalculations,
} from './sampleCalculations';
import {
  createBulkReminders,
  createExtremeReminders,
  createFamilyReminders,
  createSampleReminders,
} from './sampleReminders';
import {
  seedCalculations,
  seedEntitlement,
  seedRememberedInputs,
  seedReminders,
  seedSettings,
} from './seedRecords';

interface ScenarioContext {
  services: FakeServices;
  language: Language;
  today: string;
}

type SeedScenario = (context: ScenarioContext) => void;

const SAMPLE_JOB = {
  basicSalary: 9_000,
  housing: 2_000,
  transport: 1_000,
  startDate: '2020-01-01',
};

function seedFreeAtLimits({ services, language, today }: ScenarioContext): void {
  seedSettings(services);
  seedRememberedInputs(services, SAMPLE_JOB);
  seedCalculations(services, createSampleCalculations(language, FREE_CALCULATION_LIMIT));
  seedReminders(services, createSampleReminders(language, today).slice(0, FREE_REMINDER_LIMIT));
}

function seedPremiumWithoutData({ services }: ScenarioContext): void {
  seedSettings(services);
  seedEntitlement(services, 'lifetime');
}

function seedPremium(context: ScenarioContext): void {
  const { services, language, today } = context;
  seedPremiumWithoutData(context);
  seedRememberedInputs(services, SAMPLE_JOB);
  seedCalculations(services, createSampleCalculations(language));
  seedReminders(services, createSampleReminders(language, today));
}

function seedBulkData(
  context: ScenarioContext,
  calculationCount: number,
  reminderCount: number,
): void {
  const { services, language, today } = context;
  seedPremiumWithoutData(context);
  seedRememberedInputs(services, SAMPLE_JOB);
  seedCalculations(services, createSampleCalculations(language, calculationCount));
  seedReminders(services, createBulkReminders(language, today, reminderCount));
}

const SCENARIOS = {
  freshInstall: () => undefined,
  free: ({ services }) => seedSettings(services),
  freeAtLimits: seedFreeAtLimits,
  premiumWithoutData: seedPremiumWithoutData,
  premium: seedPremium,
  subscriber(context) {
    seedPremium(context);
    seedEntitlement(context.services, 'yearly');
  },
  lapsed(context) {
    seedPremium(context);
    seedEntitlement(context.services, null);
  },
  family(context) {
    seedPremium(context);
    seedReminders(context.services, createFamilyReminders(context.language, context.today));
  },
  storeUnavailable(context) {
    seedFreeAtLimits(context);
    context.services.billing.mode = 'unavailable';
  },
  permissionsDenied(context) {
    seedPremium(context);
    context.services.scheduler.permission.status = 'denied';
    context.services.camera.permission.status = 'denied';
  },
  failedReads(context) {
    seedPremium(context);
    context.services.storage.shouldFailReads = true;
  },
  failedWrites(context) {
    seedPremium(context);
    context.services.storage.shouldFailWrites = true;
  },
  unreadableRecords(context) {
    seedPremium(context);
    const { entries } = context.services.storage;
    entries.set(getCalculationKey('truncated'), '{"schemaVersion":1,"data":{"id"');
    entries.set(getReminderKey('newer'), '{"schemaVersion":2,"data":{}}');
  },
  extremeValues(context) {
    const { services, language, today } = context;
    seedPremiumWithoutData(context);
    seedRememberedInputs(services, {
      basicSalary: MAX_AMOUNT,
      housing: MAX_AMOUNT,
      startDate: '1970-01-01',
    });
    seedCalculations(services, createExtremeCalculations(language));
    seedReminders(services, createExtremeReminders(language, today));
  },
  longestLists(context) {
    seedPremiumWithoutData(context);
    seedCalculations(context.services, [createLongestSettlement()]);
  },
  usualData: (context) => seedBulkData(context, 100, 50),
  largeData: (context) => seedBulkData(context, 1_000, 500),
} satisfies Record<string, SeedScenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export function createScenarioServices(
  name: ScenarioName,
  options: FakeServicesOptions,
): FakeServices {
  const services = createFakeServices(options);
  const seedScenario: SeedScenario = SCENARIOS[name];
  seedScenario({ services, language: options.language, today: toCalendarDate(options.now) });
  return services;
}
