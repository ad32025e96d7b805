import { Big } from 'big.js';

import { FINAL_PAYMENT, TIME_UNITS } from '../constants/labourLaw';
import type { SettlementInputs, SettlementResult } from './calculation';
import { addDays } from './calendarDate';
import { roundToHundredths, sumDecimals } from './decimal';
import { calculateGratuity } from './gratuity';

function calculatePayForDays(monthlySalary: number, dayCount: number): number {
  return roundToHundredths(Big(monthlySalary).times(dayCount).div(TIME_UNITS.daysPerMonth));
}

export function getSettlementGrossSalary(
  inputs: Pick<SettlementInputs, 'basicSalary' | 'monthlyAllowanceTotal'>,
): number {
  return sumDecimals([inputs.basicSalary, inputs.monthlyAllowanceTotal]);
}

export function calculateSettlement(inputs: SettlementInputs): SettlementResult {
  const grossSalary = getSettlementGrossSalary(inputs);
  const noticeSign = inputs.noticePayer === 'employee' ? -1 : 1;

  const gratuity = calculateGratuity(inputs);
  const leaveEncashment = calculatePayForDays(inputs.basicSalary, inputs.unusedLeaveDays);
  const unpaidSalary = calculatePayForDays(grossSalary, inputs.unpaidSalaryDays);
  const noticePay = calculatePayForDays(grossSalary, noticeSign * inputs.unservedNoticeDays);
  const total = sumDecimals([
    gratuity.total,
    leaveEncashment,
    unpaidSalary,
    noticePay,
    ...inputs.additions.map(({ amount }) => amount),
    ...inputs.deductions.map(({ amount }) => -amount),
  ]);
  const paymentDueDate = addDays(inputs.endDate, FINAL_PAYMENT.dueDays);
  return { gratuity, leaveEncashment, unpaidSalary, noticePay, total, paymentDueDate };
}
