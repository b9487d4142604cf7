import Check from 'lucide-react-native/icons/check';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { SectionLabel } from '../../../components/SectionLabel';
import { PreviewButton } from '../../../playback/PreviewButton';
import { NameField } from '../../../user-sounds/components/NameField';
import {
  getWaveformPeaks,
  type ImportSource,
} from '../../../user-sounds/import-source';
import { createWindow } from '../../../user-sounds/import-window';
import { normalizeName } from '../../../user-sounds/user-sound';
import { useSaveImport } from '../hooks/use-save-import';
import { useWindowClip } from '../hooks/use-window-clip';
import { useWindowPreview } from '../hooks/use-window-preview';
import { SourceCard } from './SourceCard';
import { WindowEditor } from './WindowEditor';

interface ImportEditorProps {
  /** Remount the editor to change it. */
  source: ImportSource;
  name: string;
  /** Shown under the file, such as why its replacement was refused. */
  notice: React.ReactNode;
  onNameChange(name: string): void;
  onChangeSource(): void;
  onSaved(): void;
}

export function ImportEditor({
  source,
  name,
  notice,
  onNameChange,
  onChangeSource,
  onSaved,
}: ImportEditorProps): React.JSX.Element {
  const { t } = useTranslation();
  const [startMs, setStartMs] = useState(0);
  const window = createWindow(source.durationMs, startMs);
  const waveformPeaks = getWaveformPeaks(source, window);
  const clip = useWindowClip(source.path, window);
  const preview = useWindowPreview(clip, window.durationMs);
  const { isSaving, saveImport } = useSaveImport(clip, onSaved);

  function moveWindow(requestedStartMs: number): void {
    if (!isSaving) {
      setStartMs(createWindow(source.durationMs, requestedStartMs).startMs);
    }
  }

  return (
    <>
      <FormScrollView>
        <SourceCard
          source={source}
          isDisabled={isSaving}
          onChange={() => {
            preview.pause();
            onChangeSource();
          }}
        />
        {notice}
        <WindowEditor
          source={source}
          window={window}
          windowPeaks={waveformPeaks}
          positionMs={preview.positionMs}
          previewButton={
            <PreviewButton
              title={name}
              status={preview.status}
              variant="inverse"
              size="large"
              onPress={preview.toggle}
            />
          }
          onMove={moveWindow}
        />
        <SectionLabel label={t('mySounds.name')} />
        <NameField name={name} onChange={onNameChange} />
      </FormScrollView>
      <Button
        label={t('importSound.save')}
        icon={Check}
        isLoading={isSaving}
        isDisabled={normalizeName(name) === ''}
        onPress={() =>
          saveImport({ name, durationMs: window.durationMs, waveformPeaks })
        }
        className="mx-5 mt-2"
      />
      {preview.player}
    </>
  );
}
