import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Quota } from '../api/types';
import { selectIsPro } from '../billing/billing-slice';
import { quotaRequested, selectQuota } from './quota-slice';

/** Returns the cached quota, or null while it is unknown, and refreshes it on focus and when Pro starts. */
export function useQuota(): Quota | null {
  const dispatch = useDispatch();
  const isPro = useSelector(selectIsPro);
  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        dispatch(quotaRequested());
      }
    }, [dispatch, isPro]),
  );
  return useSelector(selectQuota);
}
