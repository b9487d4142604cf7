import React, { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ClipPlayer } from '../../../dubs/components/ClipPlayer';
import { ComposeFailureCard } from '../../../dubs/components/ComposeFailureCard';
import type { Dub, DubEdits } from '../../../dubs/dub';
import { useComposeError } from '../../../dubs/dub-hooks';
import { dubEdited } from '../../../dubs/dubs-slice';
import { useResultExit } from '../hooks/use-result-exit';
import { ClipLayout } from './ClipLayout';
import { ExitSheets } from './ExitSheets';
import { LookSheet } from './LookSheet';
import { SaveActions } from './SaveActions';
import { SoundTimingCard } from './SoundTimingCard';
import { ToolRail } from './ToolRail';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface DubEditorProps {
  dub: Dub;
  canRetake: boolean;
}

export function DubEditor({
  dub,
  canRetake,
}: DubEditorProps): React.JSX.Element {
  const dispatch = useDispatch();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const errorCode = useComposeError(dub);
  const resultExit = useResultExit(dub);
  const [isLookSheetOpen, setIsLookSheetOpen] = useState(false);
  const [draggedIntensity, setDraggedIntensity] = useState<number | null>(null);
  const look = {
    lookId: dub.lookId,
    lookIntensity: draggedIntensity ?? dub.lookIntensity,
  };
  const isWide = dub.aspectRatio >= 1;

  function editDub(edits: Partial<DubEdits>): void {
    setDraggedIntensity(null);
    dispatch(dubEdited({ dubId: dub.id, edits }));
  }

  return (
    <>
      <ClipLayout
        isWide={isWide}
        areControlsHidden={isLookSheetOpen}
        tools={
          <ToolRail
            dub={dub}
            isHorizontal={isWide}
            isConfirmed={resultExit.isConfirmed}
            canDiscard={resultExit.hasUnsavedChanges}
            onLook={() => setIsLookSheetOpen(true)}
            onRetake={canRetake ? resultExit.retakeDub : undefined}
            onDiscard={resultExit.requestDiscard}
          />
        }
      >
        <ClipPlayer dub={dub} look={look} />
      </ClipLayout>
      <View
        className={`px-5 ${isCompact ? 'gap-2.5 pt-2.5' : 'gap-6 pt-3'} ${
          isLookSheetOpen ? 'opacity-0' : 'opacity-100'
        }`}
      >
        {errorCode ? (
          <ComposeFailureCard dub={dub} errorCode={errorCode} />
        ) : (
          <SoundTimingCard
            offsetMs={dub.offsetMs}
            onChange={offsetMs => editDub({ offsetMs })}
          />
        )}
        <SaveActions
          dub={dub}
          isCompact={isCompact}
          onSave={resultExit.saveDub}
        />
      </View>
      <LookSheet
        isOpen={isLookSheetOpen}
        onClose={() => {
          setIsLookSheetOpen(false);
          setDraggedIntensity(null);
        }}
        look={look}
        posterPath={dub.posterPath}
        onIntensityDrag={setDraggedIntensity}
        onChange={editDub}
      />
      <ExitSheets {...resultExit.sheetProps} />
    </>
  );
}
