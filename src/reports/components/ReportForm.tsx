import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/use-announcement';
import { countCodePoints } from '../../i18n/count-code-points';
import {
  MAX_NOTE_LENGTH,
  REPORT_REASONS,
  type ReportDraft,
  type ReportTarget,
} from '../report';
import {
  draftChanged,
  reportQueued,
  selectDraft,
  type ReportsRootState,
} from '../reports-slice';

const EMPTY_DRAFT: ReportDraft = { reason: null, note: '' };
const NOTE_FIELD_STYLE = { height: 72 };

interface ReportFormProps {
  target: ReportTarget;
}

export function ReportForm({ target }: ReportFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(
    (state: ReportsRootState) => selectDraft(state, target) ?? EMPTY_DRAFT,
  );
  const { reason, note } = draft;
  const noteLength = countCodePoints(note);
  const isNoteTooLong = noteLength > MAX_NOTE_LENGTH;
  useAnnouncement(isNoteTooLong ? t('reports.noteTooLong') : null);

  function changeDraft(changes: Partial<ReportDraft>): void {
    dispatch(draftChanged({ target, draft: { ...draft, ...changes } }));
  }

  function submitReport(): void {
    if (reason) {
      Keyboard.dismiss();
      dispatch(reportQueued(target, reason, note));
    }
  }

  return (
    <View className="gap-2">
      <Text variant="label" color="muted" className="self-start">
        {t('reports.reason')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('reports.reason')}
        className="flex-row flex-wrap gap-2"
      >
        {REPORT_REASONS.map(option => (
          <Chip
            key={option}
            label={t(`reports.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => changeDraft({ reason: option })}
          />
        ))}
      </View>
      <View className="mt-3 flex-row justify-between gap-3">
        <Text variant="label" color="muted" className="shrink">
          {t('reports.note')}
        </Text>
        <Text variant="detail" color={isNoteTooLong ? 'destructive' : 'muted'}>
          {t('reports.noteLength', {
            length: noteLength,
            maxLength: MAX_NOTE_LENGTH,
          })}
        </Text>
      </View>
      <View className="rounded-2xl bg-control px-4 py-3">
        <TextField
          isInSheet
          multiline
          label={t('reports.note')}
          placeholder={t('reports.notePlaceholder')}
          value={note}
          onChangeText={text => changeDraft({ note: text })}
          style={NOTE_FIELD_STYLE}
        />
      </View>
      {isNoteTooLong && (
        <Text role="alert" variant="detail" color="destructive">
          {t('reports.noteTooLong')}
        </Text>
      )}
      <View className="my-2 flex-row items-center gap-3">
        <Icon icon={ShieldCheck} size={20} color="muted" />
        <Text variant="detail" color="muted" className="shrink">
          {t('reports.privacy')}
        </Text>
      </View>
      <Button
        label={t('reports.send')}
        isDisabled={reason === null || isNoteTooLong}
        onPress={submitReport}
      />
    </View>
  );
}
