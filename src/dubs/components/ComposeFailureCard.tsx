import RotateCw from 'lucide-react-native/icons/rotate-cw';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { MediaErrorCode } from '../../services/media-engine';
import type { Dub } from '../dub';
import { composeRequested } from '../dubs-slice';

interface ComposeFailureCardProps {
  dub: Dub;
  errorCode: MediaErrorCode;
}

export function ComposeFailureCard({
  dub,
  errorCode,
}: ComposeFailureCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Card className="min-h-[100px] flex-row items-center gap-3 px-4 py-3">
      <View role="alert" accessible className="flex-1 gap-0.5">
        <Text variant="strong" maxFontSizeMultiplier={1.4}>
          {t(
            dub.outputPath
              ? 'dubs.rebuildFailedTitle'
              : 'dubs.composeFailedTitle',
          )}
        </Text>
        <Text variant="detail" color="muted" maxFontSizeMultiplier={1.4}>
          {t(`dubs.composeErrors.${errorCode}`)}
        </Text>
      </View>
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        variant="white"
        size="small"
        onPress={() => dispatch(composeRequested({ dubId: dub.id }))}
      />
    </Card>
  );
}
