import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '../../../components/IconButton';
import type {
  StackParamList,
  StackScreenProps,
} from '../../../navigation/routes';
import { useVideoPicker } from '../../../uploads/use-video-picker';

type GalleryButton = Required<
  Pick<IconButtonProps, 'icon' | 'label' | 'isLoading' | 'onPress'>
>;

/**
 * Returns the props of a button that dubs a gallery video with Camera's sound.
 * Access was checked when Camera opened, and holds as it does for a take.
 */
export function useGalleryButton(): GalleryButton {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute<StackScreenProps<'Camera'>['route']>();
  const { isPicking, pickVideo } = useVideoPicker();
  return {
    icon: ImageIcon,
    label: t('uploads.useGalleryVideo'),
    isLoading: isPicking,
    async onPress() {
      const video = await pickVideo();
      if (video) {
        const params: StackParamList['Upload'] = { ...route.params, video };
        navigation.dispatch(StackActions.replace('Upload', params));
      }
    },
  };
}
