import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import type { ClockFormat } from '../../../reminder/clock-format';
import type { TimeOfDay } from '../../../reminder/time-of-day';
import { NumberGrid } from './NumberGrid';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

const getPeriodIndex = (hour: number): number => Math.floor(hour / 12);

interface TimePickerProps {
  time: TimeOfDay;
  clockFormat: ClockFormat;
  onChange(time: TimeOfDay): void;
}

export function TimePicker({
  time,
  clockFormat: { dayPeriods, formatTime, formatHour, formatMinute },
  onChange,
}: TimePickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const periodIndex = getPeriodIndex(time.hour);
  const hours = dayPeriods
    ? HOURS.filter(hour => getPeriodIndex(hour) === periodIndex)
    : HOURS;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title" color="primary-text" aria-live="polite">
          {formatTime(time)}
        </Text>
        {dayPeriods && (
          <View
            role="radiogroup"
            aria-label={t('settings.reminder.dayPeriod')}
            className="flex-row rounded-full bg-control"
          >
            {dayPeriods.map((label, index) => (
              <Chip
                key={label}
                label={label}
                isSelected={index === periodIndex}
                onPress={() =>
                  onChange({ ...time, hour: (time.hour % 12) + index * 12 })
                }
              />
            ))}
          </View>
        )}
      </View>
      <NumberGrid
        label={t('settings.reminder.hour')}
        values={hours}
        selectedValue={time.hour}
        formatValue={formatHour}
        onSelect={hour => onChange({ ...time, hour })}
      />
      <NumberGrid
        label={t('settings.reminder.minute')}
        values={MINUTES}
        selectedValue={time.minute}
        formatValue={formatMinute}
        onSelect={minute => onChange({ ...time, minute })}
      />
    </>
  );
}
