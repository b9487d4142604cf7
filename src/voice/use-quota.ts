import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Quota } from '../api/types';
import { quotaRequested, selectQuota } from './quota-slice';

/** Returns the cached quota, or null while it is unknown, and refreshes it when the screen gains focus. */
export function useQuota(): Quota | null {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(quotaRequested());
    }, [dispatch]),
  );
  return useSelector(selectQuota);
}
