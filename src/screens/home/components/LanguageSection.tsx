import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Sound } from '../../../api/types';
import { Card } from '../../../components/Card';
import type { SoundPreview } from '../../../playback/use-sound-preview';
import { BrowseRow } from '../../../sounds/components/BrowseRow';
import { getQuote } from '../get-quote';
import { HomeSection } from './HomeSection';

interface LanguageSectionProps {
  sound: Sound;
  preview: SoundPreview;
}

export function LanguageSection({
  sound,
  preview,
}: LanguageSectionProps): React.JSX.Element {
  const { t } = useTranslation();
  const quote = getQuote(sound.transcript);
  return (
    <HomeSection title={t('home.inYourLanguage')}>
      <Card className="py-1 pe-4 ps-3.5">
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
