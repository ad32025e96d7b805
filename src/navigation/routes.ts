import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  Calculation,
  GratuityInputs,
  LeaveInputs,
  NetInputs,
  SettlementInputs,
} from '../domain/calculation';
import type { Reminder } from '../domain/reminder';

/** What the user was reaching for when the Paywall opened. */
export type PremiumFeature = 'calculations' | 'reminders' | 'pdf' | 'scan' | 'noAds';

/** Without params a form starts from the remembered inputs. */
type FormParams<Inputs> = { inputs: Inputs; label?: string } | undefined;

/** `comparedCalculation` holds the employer's amounts that the form's next result takes over. */
type ComparableFormParams<Inputs> =
  { inputs?: Inputs; label?: string; comparedCalculation?: Calculation } | undefined;

export type HomeTabParamList = {
  Calculate: undefined;
  Reminders: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  OnboardingLanguage: undefined;
  OnboardingDisclaimer: undefined;
  OnboardingTracking: undefined;
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  GratuityForm: ComparableFormParams<GratuityInputs>;
  NetSalaryForm: FormParams<NetInputs>;
  LeaveForm: FormParams<LeaveInputs>;
  SettlementForm: ComparableFormParams<GratuityInputs | SettlementInputs>;
  /** `isReadOnly` is true when the calculation was opened from the Saved list. */
  Result: { calculation: Calculation; isReadOnly: boolean };
  ReminderEditor: {
    /** Absent for a new reminder. */
    reminderId?: string;
    initialValues?: Partial<Pick<Reminder, 'type' | 'title' | 'person' | 'dueDate'>>;
    /** The Scanner returns the confirmed date here. */
    scannedDate?: string;
  };
  Scanner: undefined;
  Paywall: { feature: PremiumFeature };
  Backup: undefined;
  Disclaimer: undefined;
  Sources: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
