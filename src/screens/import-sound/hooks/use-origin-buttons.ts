import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/Button';
import type { ImportOrigin } from './use-import-source';

export function useOriginButtons(
  onChoose: (origin: ImportOrigin) => void,
): ButtonProps[] {
  const { t } = useTranslation();
  return [
    {
      label: t('importSound.chooseFile'),
      icon: FolderOpen,
      onPress: () => onChoose('files'),
    },
    {
      label: t('importSound.chooseVideo'),
      icon: Images,
      variant: 'secondary',
      onPress: () => onChoose('gallery'),
    },
  ];
}
