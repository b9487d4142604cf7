import * as v from 'valibot';
import {
  FREE_ENTITLEMENT,
  PLAN_IDS,
  type Entitlement,
} from '../services/billing';
import type { SecureStorage } from '../services/storage';
import { decodeRecord, encodeRecord } from '../storage/record-format';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = v.object({
  isPro: v.boolean(),
  plan: v.nullable(v.picklist(PLAN_IDS)),
  expiresAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

/** An unreadable cache counts as empty, since the store can fill it again. */
export async function readCachedEntitlement(
  secureStorage: SecureStorage,
): Promise<Entitlement> {
  const text = await secureStorage.getItem(ENTITLEMENT_KEY).catch(() => null);
  return decodeRecord(entitlementSchema, text) ?? FREE_ENTITLEMENT;
}

export function writeCachedEntitlement(
  secureStorage: SecureStorage,
  entitlement: Entitlement,
): Promise<void> {
  return entitlement.isPro
    ? secureStorage.setItem(ENTITLEMENT_KEY, encodeRecord(entitlement))
    : secureStorage.removeItem(ENTITLEMENT_KEY);
}
