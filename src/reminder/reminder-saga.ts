import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  put,
  select,
  take,
  takeLatest,
  takeLeading,
  type SagaGenerator,
} from 'typed-redux-saga';
import {
  manifestLoaded,
  selectManifest,
  utcDateChanged,
} from '../catalog/catalog-slice';
import { i18n } from '../i18n/i18n';
import { appForegrounded } from '../lifecycle/lifecycle-slice';
import type { Reminder } from '../services/notifications';
import { getServices } from '../services/saga-effects';
import { selectSettings, settingsChanged } from '../settings/settings-slice';
import { showToast } from '../toast/show-toast';
import { createReminder, listReminderTimes } from './reminder-plan';
import {
  reminderPermissionChecked,
  reminderRequested,
  selectIsReminderBlocked,
} from './reminder-slice';

/** Turns the reminder on exactly when `getPermission` resolves to true. */
function* applyPermission(
  getPermission: () => Promise<boolean>,
): SagaGenerator<void> {
  try {
    const isGranted = yield* call(getPermission);
    yield* put(reminderPermissionChecked({ isGranted }));
    if (isGranted !== (yield* select(selectSettings)).isReminderOn) {
      yield* put(settingsChanged({ isReminderOn: isGranted }));
    }
  } catch {
    showToast('error', i18n.t('reminder.updateFailed'));
  }
}

function* enableReminder(): SagaGenerator<void> {
  const { notifications } = yield* getServices();
  yield* applyPermission(notifications.requestPermission);
}

/** The user can grant or withdraw the permission in the system settings. */
function* recheckPermission(): SagaGenerator<void> {
  const { notifications } = yield* getServices();
  const { isReminderOn } = yield* select(selectSettings);
  if (isReminderOn || (yield* select(selectIsReminderBlocked))) {
    yield* applyPermission(notifications.hasPermission);
  }
}

function* planReminders(): SagaGenerator<Reminder[]> {
  const { isReminderOn, reminderTime, language } = yield* select(
    selectSettings,
  );
  if (!isReminderOn) {
    return [];
  }
  const { device } = yield* getServices();
  const manifest = yield* select(selectManifest);
  return listReminderTimes({
    nowMs: Date.now(),
    reminderTime,
    timeZone: device.getTimeZone(),
  }).map(timeMs => createReminder(timeMs, manifest, language));
}

function* replaceReminders(reminders: Reminder[]): SagaGenerator<void> {
  const { notifications } = yield* getServices();
  if (reminders.length === 0) {
    yield* call(notifications.cancelReminders);
  } else {
    const { language } = yield* select(selectSettings);
    const channelName = i18n.t('settings.reminder.title', { lng: language });
    yield* call(notifications.scheduleReminders, reminders, channelName);
  }
}

/** Keeps the system's reminders equal to the plan, one update at a time. */
function* syncReminders(): SagaGenerator<never> {
  const changes = yield* actionChannel(
    [settingsChanged, manifestLoaded, utcDateChanged, appForegrounded],
    buffers.sliding(1),
  );
  let scheduledJson: string | null = null;
  try {
    while (true) {
      try {
        const reminders = yield* planReminders();
        if (JSON.stringify(reminders) !== scheduledJson) {
          yield* replaceReminders(reminders);
          scheduledJson = JSON.stringify(reminders);
        }
      } catch {
        scheduledJson = null;
        showToast('error', i18n.t('reminder.updateFailed'));
      }
      yield* take(changes);
    }
  } finally {
    changes.close();
  }
}

export function* watchReminder(): SagaGenerator<void> {
  yield* takeLeading(reminderRequested, enableReminder);
  yield* takeLatest(appForegrounded, recheckPermission);
  yield* recheckPermission();
  yield* syncReminders();
}
