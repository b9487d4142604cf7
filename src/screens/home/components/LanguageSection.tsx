import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import type { SoundPreview } from '../../../playback/use-sound-preview';
import { BrowseRow } from '../../../sounds/components/BrowseRow';
import { getQuote } from '../get-quote';
import { selectLanguageSound } from '../home-selectors';
import { HomeSection } from './HomeSection';

interface LanguageSectionProps {
  preview: SoundPreview;
}

export function LanguageSection({
  preview,
}: LanguageSectionProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const sound = useSelector(selectLanguageSound);
  if (!sound) {
    return null;
  }
  const quote = getQuote(sound.transcript);
  return (
    <HomeSection title={t('home.inYourLanguage')}>
      <Card className="py-1 pe-1.5 ps-3.5">
        <BrowseRow
          sound={sound}
          excerptText={quote && t('home.quote', { text: quote })}
          previewStatus={preview.getStatus(sound)}
          onTogglePreview={preview.toggle}
        />
      </Card>
    </HomeSection>
  );
}
