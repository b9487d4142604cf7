import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';

const ICONS = {
  pending: { icon: Hourglass, iconColor: 'pro' },
  failed: { icon: CircleAlert, iconColor: 'destructive' },
} as const;

interface PurchaseNoticeProps {
  status: keyof typeof ICONS;
}

export function PurchaseNotice({
  status,
}: PurchaseNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  const message = t(`paywall.${status}`);
  return <Banner {...ICONS[status]} message={message} />;
}
