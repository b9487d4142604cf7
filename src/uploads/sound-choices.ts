import { createSelector } from '@reduxjs/toolkit';
import { selectSounds } from '../catalog/catalog-slice';
import {
  getSearchTerms,
  normalizeSearchText,
} from '../catalog/normalize-search-text';
import {
  searchSounds,
  selectSearchIndex,
  type SoundMatch,
} from '../catalog/sound-search';
import {
  selectSoundAccess,
  type AccessRootState,
} from '../sounds/sound-access';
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

export function selectLockedSoundIds(state: AccessRootState): string[] {
  return selectSounds(state)
    .map(({ id }) => id)
    .filter(
      id => selectSoundAccess(state, { type: 'library', id }) === 'locked',
    );
}

function searchUserSounds(sounds: UserSound[], query: string): UserSound[] {
  const terms = getSearchTerms(query);
  return sounds.filter(({ name, transcript }) => {
    const text = normalizeSearchText(
      [name, ...transcript.map(cue => cue.text)].join(' '),
    );
    return terms.every(term => text.includes(term));
  });
}

/**
 * Returns the user's sounds and then the library's that match `query`, without an empty
 * section. The library's sounds in `lockedIds` come last.
 */
export const selectChoiceSections = createSelector(
  [
    selectUserSounds,
    selectSearchIndex,
    (_state: ChoicesRootState, query: string) => query,
    (_state: ChoicesRootState, _query: string, lockedIds: string[]) =>
      lockedIds,
  ],
  (userSounds, searchIndex, query, lockedIds) => {
    const lockedIdSet = new Set(lockedIds);
    const matches = searchSounds(searchIndex, query);
    const sortedMatches = [
      ...matches.filter(({ sound }) => !lockedIdSet.has(sound.id)),
      ...matches.filter(({ sound }) => lockedIdSet.has(sound.id)),
    ];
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
        data: sortedMatches.map(match => ({
          type: 'library',
          ...match,
        })),
      },
    ];
    return sections.filter(section => section.data.length > 0);
  },
);
