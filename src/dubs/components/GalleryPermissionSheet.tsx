import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet';
import { useServices } from '../../services/services-context';
import {
  permissionNoticeClosed,
  selectIsPermissionNoticeOpen,
} from '../export-slice';

export function GalleryPermissionSheet(): React.JSX.Element {
  const { t } = useTranslation();
  const { device } = useServices();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isOpen = useSelector(selectIsPermissionNoticeOpen);
  return (
    <ActionSheet
      isOpen={isOpen && isFocused}
      onClose={() => dispatch(permissionNoticeClosed())}
      title={t('dubs.galleryPermissionTitle')}
      message={t('dubs.galleryPermissionMessage')}
      actions={[
        { label: t('common.openSettings'), onPress: device.openSettings },
      ]}
    />
  );
}
