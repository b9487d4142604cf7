import React, { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FormScrollView } from '../../components/FormScrollView';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { generationDismissed, selectGeneration } from '../generation-slice';
import type { Script } from '../script';
import { GeneratedSoundPreview } from './GeneratedSoundPreview';
import { GenerateFooter } from './GenerateFooter';
import { GenerationProgress } from './GenerationProgress';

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

  function renderContent(): React.JSX.Element {
    switch (generation.status) {
      case 'generating':
        return <GenerationProgress title={title} script={script} />;
      case 'generated':
        return (
          <GeneratedSoundPreview draft={generation.draft} script={script} />
        );
      default:
        return (
          <KeyboardAvoider>
            <ScreenHeader title={title} />
            <FormScrollView>{children}</FormScrollView>
            <GenerateFooter script={script} />
          </KeyboardAvoider>
        );
    }
  }

  return <Screen>{renderContent()}</Screen>;
}
