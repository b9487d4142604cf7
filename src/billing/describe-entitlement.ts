import type { TFunction } from 'i18next';
import { getFormatLocale } from '../i18n/format-locale';
import type { Entitlement } from '../services/billing';

/** An entitlement does not say whether it renews, so the date is worded as the period's end. */
export function describeEntitlement(
  { isPro, plan, expiresAt }: Entitlement,
  t: TFunction,
  language: string,
): string {
  if (!isPro) {
    return t('settings.subscription.invitation');
  }
  if (plan === null) {
    return t('settings.subscription.active');
  }
  // The end date is in the past during the store's grace period.
  if (expiresAt === null || Date.parse(expiresAt) < Date.now()) {
    return t(`settings.subscription.plan.${plan}`);
  }
  const date = new Intl.DateTimeFormat(getFormatLocale(language), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }).format(new Date(expiresAt));
  return t(`settings.subscription.planUntil.${plan}`, { date });
}
