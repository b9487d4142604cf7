import React from 'react';
import { getMatchExcerpt } from '../../catalog/match-excerpt';
import { Text } from '../../components/Text';

interface MatchExcerptProps {
  text: string;
  query: string;
}

/** One line of `text`, with the words that match `query` emphasized. */
export function MatchExcerpt({
  text,
  query,
}: MatchExcerptProps): React.JSX.Element {
  return (
    <Text
      variant="detail"
      color="muted"
      numberOfLines={1}
      className="max-w-full"
    >
      {getMatchExcerpt(text, query).map((part, index) =>
        part.isMatch ? (
          <Text key={index} variant="label" color="speaker-a">
            {part.text}
          </Text>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}
