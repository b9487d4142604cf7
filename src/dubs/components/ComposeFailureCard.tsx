import RotateCw from 'lucide-react-native/icons/rotate-cw';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/use-announcement';
import type { MediaErrorCode } from '../../services/media-engine';
import type { Dub } from '../dub';
import { composeRequested } from '../dubs-slice';

/** In points at the default text size. A narrower window shows Retry as an icon. */
const MIN_LABELED_WINDOW_WIDTH = 360;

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
  const title = t(
    dub.outputPath ? 'dubs.rebuildFailedTitle' : 'dubs.composeFailedTitle',
  );
  useAnnouncement(title);
  const { width, fontScale } = useWindowDimensions();
  const retryProps = {
    label: t('common.retry'),
    icon: RotateCw,
    variant: 'white',
    onPress: () => dispatch(composeRequested({ dubId: dub.id })),
  } as const;
  return (
    <Card className="min-h-[100px] flex-row items-center gap-3 px-4 py-3">
      <View role="alert" accessible className="flex-1 gap-0.5">
        <Text variant="strong" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="detail" color="muted" maxFontSizeMultiplier={1.4}>
          {t(`dubs.composeErrors.${errorCode}`)}
        </Text>
      </View>
      {width / fontScale < MIN_LABELED_WINDOW_WIDTH ? (
        <IconButton {...retryProps} />
      ) : (
        <Button {...retryProps} size="small" />
      )}
    </Card>
  );
}
