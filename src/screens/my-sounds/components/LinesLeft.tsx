import React from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { useQuota } from '../../../voice/use-quota';

/** The AI lines that remain this month; nothing while the count is unknown. */
export function LinesLeft(): React.JSX.Element | null {
  const { t } = useTranslation();
  const quota = useQuota();
  return (
    quota && (
      <Text variant="detail" color="muted" className="max-w-[45%] text-right">
        {t('mySounds.linesLeft', { count: quota.remainingCount })}
      </Text>
    )
  );
}
