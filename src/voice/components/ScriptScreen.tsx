import React, { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { generationDismissed, selectGeneration } from '../generation-slice';
import type { Script } from '../script';
import { GeneratedSoundPreview } from './GeneratedSoundPreview';
import { ScriptEditor } from './ScriptEditor';

interface ScriptScreenProps {
  title: string;
  script: Script;
  /** The fields that edit `script`. */
  children: React.ReactNode;
}

/** The flow that a line and a dialogue share: edit, generate, preview, then save or dub. */
export function ScriptScreen({
  title,
  script,
  children,
}: ScriptScreenProps): React.JSX.Element {
  const dispatch = useDispatch();
  const generation = useSelector(selectGeneration);

  useEffect(
    () => () => {
      dispatch(generationDismissed());
    },
    [dispatch],
  );

  return (
    <Screen>
      {generation.status === 'generated' ? (
        <GeneratedSoundPreview
          id={generation.id}
          draft={generation.draft}
          script={script}
        />
      ) : (
        <ScriptEditor
          title={title}
          script={script}
          isGenerating={generation.status === 'generating'}
        >
          {children}
        </ScriptEditor>
      )}
    </Screen>
  );
}
