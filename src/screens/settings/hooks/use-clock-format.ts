import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  createClockFormat,
  type ClockFormat,
} from '../../../reminder/clock-format';
import { useServices } from '../../../services/services-context';
import { selectLanguage } from '../../../settings/settings-slice';

export function useClockFormat(): ClockFormat {
  const { device } = useServices();
  const language = useSelector(selectLanguage);
  return useMemo(
    () => createClockFormat(language, device.getLocale()),
    [device, language],
  );
}
