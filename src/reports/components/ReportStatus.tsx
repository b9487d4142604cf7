import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import type { Report } from '../report';
import { STATUS_ICONS } from '../use-report-action';

interface ReportStatusProps {
  status: Report['status'];
  onDone(): void;
}

export function ReportStatus({
  status,
  onDone,
}: ReportStatusProps): React.JSX.Element {
  const { t } = useTranslation();
  const title = t(`reports.${status}.title`);
  useAnnouncement(title);
  return (
    <>
      <View className="mb-5 mt-1 min-h-20 flex-row items-center gap-4">
        <IconTile
          icon={STATUS_ICONS[status]}
          gradient={status === 'sent' ? 'sweet' : 'chill'}
          size={64}
        />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text variant="detail" color="muted">
            {t(`reports.${status}.message`)}
          </Text>
        </View>
      </View>
      <Button label={t('common.done')} variant="secondary" onPress={onDone} />
    </>
  );
}
