import type { Plan } from '../services/billing';

const MONTHS_PER_YEAR = 12;

/**
 * Returns what the yearly plan saves over twelve monthly payments, as a whole
 * percentage, or null when it saves nothing or a plan is missing.
 */
export function getYearlySavingPercent(plans: Plan[]): number | null {
  const yearly = plans.find(plan => plan.id === 'yearly');
  const monthly = plans.find(plan => plan.id === 'monthly');
  if (!yearly || !monthly) {
    return null;
  }
  const twelveMonthsMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const savingMicros = twelveMonthsMicros - yearly.priceMicros;
  const percent = Math.round((savingMicros * 100) / twelveMonthsMicros);
  return percent > 0 ? percent : null;
}
