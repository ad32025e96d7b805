export const projection = {
  title: 'If you stay',
  leavingOn: 'Leaving on {{date}}',
  more: '{{amount}} more',
  less: '{{amount}} less',
  unchanged: 'No change',
  chartLabel: 'Leaving date',
  nextMonth: 'A month later',
  previousMonth: 'A month earlier',
  extraMonths: { plus3: '+3 months', plus6: '+6 months', plus12: '+12 months' },
  milestones: { oneYearDate: '1 year', fiveYearDate: '5 years', capDate: 'Cap' },
  assumption: 'Drag the chart to another date. It assumes today’s salary and no more unpaid leave.',
} as const;
