import type { TFunction } from 'i18next';
import { boolean, object, string, type ObjectSchema } from 'yup';

import { DEFAULT_PENSION_SCHEME, PENSION_SCHEME_RULES } from '../../constants/labourLaw';
import {
  PENSION_BASES,
  PENSION_SCHEMES,
  type NetInputs,
  type PensionBase,
  type PensionScheme,
} from '../../domain/calculation';
import {
  createAmountSchema,
  createMissingAnswerTest,
  createTextSchema,
  findPercentageError,
} from '../../domain/fieldSchemas';
import { isBlank, readValidatedAmount, toAmountText } from '../../domain/fieldText';
import { formatCompactAmount, formatNumber } from '../../domain/formatNumber';
import {
  createLineItemsSchema,
  toLineItems,
  toLineItemValues,
  type LineItemValues,
} from '../../domain/lineItemSchema';
import { comparePensionBases } from '../../domain/netSalary';
import { parseAmount } from '../../domain/parseAmount';
import { parsePercentage } from '../../domain/parsePercentage';
import { getValueOrNull } from '../../domain/parseResult';
import type { RememberedInputs } from '../../domain/rememberedInputs';
import type { FormDefaults } from '../../hooks/useFormDefaults';

export interface NetSalaryFormValues {
  basic: string;
  housing: string;
  transport: string;
  other: string;
  pensionOn: boolean;
  pensionScheme: PensionScheme;
  /** Whether the user tapped a scheme in this form. Only then is it remembered. */
  isSchemeChosen: boolean;
  pensionRate: string;
  /** Null until answered. */
  pensionBase: PensionBase | null;
  deductions: LineItemValues[];
}

function readAllowanceOrNull(text: string): number | null {
  return isBlank(text) ? 0 : getValueOrNull(parseAmount(text));
}

/** The contribution on each base. Null when there is nothing to ask, or an input is invalid. */
export function getPensionBaseAmounts(
  values: NetSalaryFormValues,
): Record<PensionBase, number> | null {
  const { pensionOn, pensionScheme } = values;
  if (!pensionOn) return null;
  const basic = getValueOrNull(parseAmount(values.basic));
  const housing = readAllowanceOrNull(values.housing);
  const transport = readAllowanceOrNull(values.transport);
  const other = readAllowanceOrNull(values.other);
  const pensionRate = getValueOrNull(parsePercentage(values.pensionRate));
  if (basic === null || pensionRate === null) return null;
  if (housing === null || transport === null || other === null) return null;

  const inputs = { basic, housing, transport, other, pensionOn, pensionScheme, pensionRate };
  const { isDifferent, amounts } = comparePensionBases(inputs);
  return isDifferent ? amounts : null;
}

export function createNetSalaryFormSchema(t: TFunction): ObjectSchema<NetSalaryFormValues> {
  const allowanceSchema = createAmountSchema(t, { isOptional: true });
  return object({
    basic: createAmountSchema(t),
    housing: allowanceSchema,
    transport: allowanceSchema,
    other: allowanceSchema,
    pensionOn: boolean().defined(),
    pensionScheme: string().oneOf(PENSION_SCHEMES).defined(),
    isSchemeChosen: boolean().defined(),
    pensionRate: createTextSchema((text, { pensionOn }: NetSalaryFormValues) =>
      pensionOn ? findPercentageError(t, text) : null,
    ),
    pensionBase: string()
      .oneOf(PENSION_BASES)
      .nullable()
      .defined()
      .test(
        createMissingAnswerTest(
          t('forms.pension.baseMissing'),
          (values: NetSalaryFormValues) =>
            !values.pensionBase && getPensionBaseAmounts(values) !== null,
        ),
      ),
    deductions: createLineItemsSchema(t, 'deductions'),
  });
}

export function toNetSalaryFormValues(
  { remembered, pensionRate }: FormDefaults,
  inputs?: NetInputs,
): NetSalaryFormValues {
  const { housing, transport, other, pensionOn = false, pensionScheme } = inputs ?? remembered;
  // Where both bases gave the same amount, the stored base is a default, not an answer.
  const wasBaseAsked = inputs && comparePensionBases(inputs).isDifferent;
  return {
    basic: inputs ? formatCompactAmount(inputs.basic) : toAmountText(remembered.basicSalary),
    housing: toAmountText(housing),
    transport: toAmountText(transport),
    other: toAmountText(other),
    pensionOn,
    pensionScheme: pensionScheme ?? DEFAULT_PENSION_SCHEME,
    isSchemeChosen: false,
    pensionRate: formatNumber(inputs?.pensionRate ?? pensionRate),
    pensionBase: (wasBaseAsked ? inputs : remembered).pensionBase ?? null,
    deductions: toLineItemValues(inputs?.deductions),
  };
}

export function toNetInputs(values: NetSalaryFormValues): NetInputs {
  const { pensionOn, pensionScheme, pensionBase } = values;
  return {
    basic: readValidatedAmount(values.basic),
    housing: readValidatedAmount(values.housing),
    transport: readValidatedAmount(values.transport),
    other: readValidatedAmount(values.other),
    pensionOn,
    pensionScheme,
    // With the pension off, the hidden rate field is not validated.
    pensionRate:
      getValueOrNull(parsePercentage(values.pensionRate)) ??
      PENSION_SCHEME_RULES[pensionScheme].rate,
    pensionBase: pensionBase ?? 'basicAndHousing',
    deductions: toLineItems(values.deductions),
  };
}

export function toRememberedSalary(values: NetSalaryFormValues): RememberedInputs {
  const { basic, housing, transport, other, pensionOn, pensionScheme } = toNetInputs(values);
  return {
    // The other calculators need a salary above 0.
    ...(basic > 0 && { basicSalary: basic }),
    housing,
    transport,
    other,
    pensionOn,
    ...(values.isSchemeChosen && { pensionScheme }),
    ...(values.pensionBase && { pensionBase: values.pensionBase }),
  };
}
