import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { Sheet } from '../../../components/Sheet';
import {
  reminderRequested,
  selectIsReminderBlocked,
} from '../../../reminder/reminder-slice';
import {
  parseTimeOfDay,
  serializeTimeOfDay,
  type TimeOfDay,
} from '../../../reminder/time-of-day';
import {
  selectSettings,
  settingsChanged,
} from '../../../settings/settings-slice';
import { BlockedNotice } from '../components/BlockedNotice';
import { ButtonRow } from '../components/ButtonRow';
import { SettingsGroup } from '../components/SettingsGroup';
import { SwitchRow } from '../components/SwitchRow';
import { TimePicker } from '../components/TimePicker';
import { useClockFormat } from '../hooks/use-clock-format';

export function ReminderSection(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isReminderOn, reminderTime } = useSelector(selectSettings);
  const isBlocked = useSelector(selectIsReminderBlocked);
  const clockFormat = useClockFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const time = parseTimeOfDay(reminderTime);
  const closeSheet = (): void => setIsSheetOpen(false);

  function toggleReminder(): void {
    dispatch(
      isReminderOn
        ? settingsChanged({ isReminderOn: false })
        : reminderRequested(),
    );
  }

  function changeTime(nextTime: TimeOfDay): void {
    dispatch(settingsChanged({ reminderTime: serializeTimeOfDay(nextTime) }));
  }

  return (
    <SettingsGroup title={t('settings.reminder.title')}>
      <SwitchRow
        icon={Bell}
        gradient="funny"
        label={t('settings.reminder.toggle')}
        isOn={isReminderOn}
        onToggle={toggleReminder}
      />
      <Divider />
      {isBlocked ? (
        <BlockedNotice />
      ) : (
        <ButtonRow
          icon={Clock}
          gradient="dramatic"
          label={t('settings.reminder.time')}
          value={clockFormat.formatTime(time)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('settings.reminder.timeTitle')}
        headerAction={
          <Button
            label={t('common.done')}
            variant="secondary"
            size="small"
            onPress={closeSheet}
          />
        }
      >
        <TimePicker
          time={time}
          clockFormat={clockFormat}
          onChange={changeTime}
        />
      </Sheet>
    </SettingsGroup>
  );
}
