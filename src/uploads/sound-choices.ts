import { createSelector } from '@reduxjs/toolkit';
import {
  getSearchTerms,
  normalizeSearchText,
} from '../catalog/normalize-search-text';
import {
  searchSounds,
  selectSearchIndex,
  type SoundMatch,
} from '../catalog/sound-search';
import type { UserSound } from '../user-sounds/user-sound';
import { selectUserSounds } from '../user-sounds/user-sounds-slice';

export type SoundChoice =
  | { type: 'user'; sound: UserSound }
  | ({ type: 'library' } & SoundMatch);

export interface ChoiceSection {
  key: SoundChoice['type'];
  data: SoundChoice[];
}

export type ChoicesRootState = Parameters<typeof selectUserSounds>[0] &
  Parameters<typeof selectSearchIndex>[0];

function searchUserSounds(sounds: UserSound[], query: string): UserSound[] {
  const terms = getSearchTerms(query);
  return sounds.filter(({ name, transcript }) => {
    const text = normalizeSearchText(
      [name, ...transcript.map(cue => cue.text)].join(' '),
    );
    return terms.every(term => text.includes(term));
  });
}

/** Returns the user's sounds and then the library's that match `query`, without an empty section. */
export const selectChoiceSections = createSelector(
  [
    selectUserSounds,
    selectSearchIndex,
    (_state: ChoicesRootState, query: string) => query,
  ],
  (userSounds, searchIndex, query) => {
    const sections: ChoiceSection[] = [
      {
        key: 'user',
        data: searchUserSounds(userSounds, query).map(sound => ({
          type: 'user',
          sound,
        })),
      },
      {
        key: 'library',
        data: searchSounds(searchIndex, query).map(match => ({
          type: 'library',
          ...match,
        })),
      },
    ];
    return sections.filter(section => section.data.length > 0);
  },
);
