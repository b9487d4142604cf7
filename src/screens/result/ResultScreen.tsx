import React from 'react';
import { DubScreen } from '../../dubs/components/DubScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { DubEditor } from './components/DubEditor';

export function ResultScreen({
  route,
}: StackScreenProps<'Result'>): React.JSX.Element {
  const { dubId, isAdjusting = false } = route.params;
  return (
    <DubScreen dubId={dubId}>
      {dub => (
        <DubEditor
          dub={dub}
          canRetake={!isAdjusting && dub.sourceType === 'camera'}
        />
      )}
    </DubScreen>
  );
}
