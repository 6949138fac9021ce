/** An employee's complete inputs, with both the leave and the birth in 2026. */
export const EMPLOYEE_INPUTS = {
  employment: 'employee',
  taxRegime: 'sole_trader',
  monthlyIncome: 400_000,
  contributionMonths: 24,
  monthsOfLast12: null,
  birthType: 'normal',
  babies: 1,
  childOrder: 1,
  nuclearZone: false,
  date: '2026-06-15',
  dueDate: null,
};
