import type { Plan } from '../services/billing';
import { getYearlySavingPercent } from './yearly-saving';

const createPlans = (monthlyPrice: number, yearlyPrice: number): Plan[] => [
  { id: 'monthly', displayPrice: '', priceMicros: monthlyPrice * 1_000_000 },
  { id: 'yearly', displayPrice: '', priceMicros: yearlyPrice * 1_000_000 },
];

it.each([
  [4.99, 29.99, 50],
  [9.99, 99.99, 17],
  [79_000, 599_000, 37],
])(
  'gives %d a month and %d a year a saving of %d%%',
  (monthlyPrice, yearlyPrice, expected) => {
    expect(getYearlySavingPercent(createPlans(monthlyPrice, yearlyPrice))).toBe(
      expected,
    );
  },
);

it.each([60, 70])('finds no saving at 5 a month and %d a year', yearlyPrice => {
  expect(getYearlySavingPercent(createPlans(5, yearlyPrice))).toBeNull();
});

it('finds no saving without a monthly plan', () => {
  expect(getYearlySavingPercent(createPlans(5, 30).slice(1))).toBeNull();
});
