import type { GratuityInputs, GratuityResult } from './calculation';
import { getDayDifference } from './calendarDate';
import { calculateGratuity, getEligibilityDate } from './gratuity';
import { getDailyGratuityGrowth } from './gratuityProjection';
import { getPastEndDate, type RememberedInputs } from './rememberedInputs';

/** Where the remembered job stands. `inputs.endDate` is today unless the job has ended. */
export type GratuityStatus = { inputs: GratuityInputs; result: GratuityResult } & (
  | { stage: 'notStarted' | 'underOneYear'; eligibilityDate: string; daysToEligibility: number }
  | { stage: 'growing'; dailyGrowth: number }
  | { stage: 'capped' | 'ended' }
);

/** Null until both a salary and a start date are remembered. */
export function getGratuityStatus(
  remembered: RememberedInputs,
  today: string,
): GratuityStatus | null {
  const { basicSalary, startDate, unpaidLeaveDays = 0 } = remembered;
  if (!basicSalary || !startDate) return null;

  const pastEndDate = getPastEndDate(remembered, today);
  const inputs = { basicSalary, startDate, endDate: pastEndDate ?? today, unpaidLeaveDays };
  const result = calculateGratuity(inputs);
  if (pastEndDate) return { stage: 'ended', inputs, result };

  if (!result.eligible) {
    const eligibilityDate = getEligibilityDate(inputs);
    return {
      stage: startDate > today ? 'notStarted' : 'underOneYear',
      inputs,
      result,
      eligibilityDate,
      daysToEligibility: getDayDifference(today, eligibilityDate),
    };
  }
  if (result.capped) return { stage: 'capped', inputs, result };
  return { stage: 'growing', inputs, result, dailyGrowth: getDailyGratuityGrowth(inputs) };
}
