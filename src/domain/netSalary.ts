import { Big } from 'big.js';

import { DEFAULT_PENSION_SCHEME, PENSION_SCHEME_RULES } from '../constants/labourLaw';
import type { NetInputs, NetResult, PensionBase } from './calculation';
import { roundToHundredths, sumDecimals } from './decimal';

type SalaryParts = Pick<NetInputs, 'basic' | 'housing' | 'transport' | 'other'>;
type ContributionInputs = SalaryParts & Pick<NetInputs, 'pensionScheme' | 'pensionBase'>;
type PensionInputs = Omit<NetInputs, 'deductions'>;

export interface PensionBaseComparison {
  isDifferent: boolean;
  /** The monthly contribution on each base. */
  amounts: Record<PensionBase, number>;
}

function calculateGross({ basic, housing, transport, other }: SalaryParts): number {
  return sumDecimals([basic, housing, transport, other]);
}

/** The salary to which the pension rate applies. */
export function getContributionSalary(inputs: ContributionInputs): number {
  if (inputs.pensionBase !== 'contractSalary') return sumDecimals([inputs.basic, inputs.housing]);
  const { minContributionSalary, maxContributionSalary } =
    PENSION_SCHEME_RULES[inputs.pensionScheme ?? DEFAULT_PENSION_SCHEME];
  return Math.min(Math.max(calculateGross(inputs), minContributionSalary), maxContributionSalary);
}

function calculatePension(inputs: PensionInputs): number {
  if (!inputs.pensionOn) return 0;
  return roundToHundredths(Big(getContributionSalary(inputs)).times(inputs.pensionRate).div(100));
}

/** Ignores inputs.pensionBase. Both amounts are 0 when pensionOn is false. */
export function comparePensionBases(inputs: PensionInputs): PensionBaseComparison {
  const basicAndHousing = calculatePension({ ...inputs, pensionBase: 'basicAndHousing' });
  const contractSalary = calculatePension({ ...inputs, pensionBase: 'contractSalary' });
  return {
    isDifferent: basicAndHousing !== contractSalary,
    amounts: { basicAndHousing, contractSalary },
  };
}

export function calculateNetSalary(inputs: NetInputs): NetResult {
  const gross = calculateGross(inputs);
  const pension = calculatePension(inputs);
  const deductionsTotal = sumDecimals(inputs.deductions.map(({ amount }) => amount));
  return { gross, pension, deductionsTotal, net: sumDecimals([gross, -pension, -deductionsTotal]) };
}
