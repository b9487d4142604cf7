import React, { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/use-announcement';
import { selectGeneration } from '../generation-slice';
import { getTurnLength, MAX_TURN_LENGTH, type Turn } from '../script';

interface TurnFieldProps extends TextInputProps {
  label: string;
  turn: Turn;
  turnIndex: number;
}

/** A turn's text and its error. A turn that has nothing to say takes the focus. */
export function TurnField({
  turn,
  turnIndex,
  ...fieldProps
}: TurnFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const fieldRef = useRef<TextInput>(null);
  const generation = useSelector(selectGeneration);
  const hasNothingToSay =
    generation.status === 'nothing_to_say' &&
    generation.turnIndex === turnIndex;
  const excessLength = getTurnLength(turn) - MAX_TURN_LENGTH;
  const lengthError =
    excessLength > 0 ? t('voice.tooLong', { count: excessLength }) : null;
  const error = hasNothingToSay ? t('voice.nothingToSay') : lengthError;

  useAnnouncement(error);
  // `generation` is a dependency so that each refused attempt moves the focus again.
  useEffect(() => {
    if (hasNothingToSay) {
      fieldRef.current?.focus();
    }
  }, [generation, hasNothingToSay]);

  return (
    <>
      <TextField ref={fieldRef} multiline value={turn.text} {...fieldProps} />
      {error !== null && (
        <Text role="alert" variant="label" color="destructive" className="mb-2">
          {error}
        </Text>
      )}
    </>
  );
}
