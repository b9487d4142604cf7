import { useScrollToTop } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { selectDubIds } from '../../dubs/dubs-slice';
import { useVideoUpload } from '../../uploads/use-video-upload';
import { DubTile } from './components/DubTile';
import { MyDubsEmptyState } from './components/MyDubsEmptyState';

const COLUMN_COUNT = 3;
const INITIAL_ROW_COUNT = 5;
/** In screen heights; the default of 21 would hold about 200 decoded thumbnails. */
const RENDER_WINDOW_SIZE = 7;

function renderTile({ item }: ListRenderItemInfo<string>): React.JSX.Element {
  return <DubTile dubId={item} />;
}

export function MyDubsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const dubIds = useSelector(selectDubIds);
  const { isPicking, uploadVideo } = useVideoUpload();
  const listRef = useRef<FlatList<string>>(null);
  useScrollToTop(listRef);
  const headerActions = dubIds.length > 0 && (
    <>
      <Text
        variant="detail"
        color="muted"
        maxFontSizeMultiplier={1.3}
        className="max-[359px]:hidden"
      >
        {t('myDubs.clipCount', { count: dubIds.length })}
      </Text>
      <IconButton
        icon={ImagePlus}
        label={t('uploads.useGalleryVideo')}
        isLoading={isPicking}
        onPress={() => uploadVideo()}
      />
    </>
  );
  return (
    <Screen safeEdges="top">
      <TabHeader title={t('tabs.myDubs')} trailing={headerActions} />
      <FlatList
        ref={listRef}
        data={dubIds}
        keyExtractor={dubId => dubId}
        renderItem={renderTile}
        numColumns={COLUMN_COUNT}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        ListEmptyComponent={MyDubsEmptyState}
        contentContainerClassName="grow px-4 pb-4"
      />
    </Screen>
  );
}
