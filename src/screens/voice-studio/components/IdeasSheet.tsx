import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { ideasRequested, selectIdeas } from '../../../voice/ideas-slice';

const IDEA_CLASSES =
  'mb-2 min-h-[72px] justify-center rounded-card bg-control px-4 py-3';

interface IdeasSheetProps {
  isOpen: boolean;
  hasText: boolean;
  onClose(): void;
  onSelect(line: string): void;
}

export function IdeasSheet({
  isOpen,
  hasText,
  onClose,
  onSelect,
}: IdeasSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { status, lines } = useSelector(selectIdeas);

  function selectLine(line: string): void {
    onClose();
    onSelect(line);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('voice.ideasTitle')}>
      {hasText && (
        <Text color="muted" className="mb-3">
          {t('voice.ideasReplaceNotice')}
        </Text>
      )}
      {status === 'loading' && (
        <Skeleton>
          <View className={IDEA_CLASSES} />
          <View className={IDEA_CLASSES} />
          <View className={IDEA_CLASSES} />
        </Skeleton>
      )}
      {status === 'failed' && (
        <Banner icon={CircleAlert} message={t('voice.ideasFailed')} />
      )}
      {lines.map(line => (
        <Pressable
          key={line}
          role="button"
          onPress={() => selectLine(line)}
          className={`${IDEA_CLASSES} active:opacity-70`}
        >
          <Text variant="strong">{line}</Text>
        </Pressable>
      ))}
      <Button
        label={t(status === 'failed' ? 'voice.tryAgain' : 'voice.moreIdeas')}
        icon={status === 'failed' ? RotateCcw : Shuffle}
        variant="inverse"
        className="mt-2"
        isDisabled={status === 'loading'}
        onPress={() => dispatch(ideasRequested())}
      />
    </Sheet>
  );
}
