import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import type { TabParamList } from '../../navigation/routes';
import { SearchField } from '../../sounds/components/SearchField';
import { FavoritesToggle } from './components/FavoritesToggle';
import { MoodFilter } from './components/MoodFilter';
import { SoundList } from './components/SoundList';
import { EMPTY_FILTER, type LibraryFilter } from './hooks/use-filtered-sounds';

export function LibraryScreen({
  route: { params },
}: BottomTabScreenProps<TabParamList, 'Library'>): React.JSX.Element {
  const { t } = useTranslation();
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, ...params });
  useEffect(() => {
    if (params) {
      setFilter({ ...EMPTY_FILTER, ...params });
    }
  }, [params]);

  function changeFilter(changes: Partial<LibraryFilter>): void {
    setFilter(currentFilter => ({ ...currentFilter, ...changes }));
  }

  return (
    <Screen safeEdges="top">
      <KeyboardAvoider>
        <TabHeader
          title={t('tabs.library')}
          trailing={
            <FavoritesToggle
              isOn={filter.isFavoritesOnly}
              onChange={isFavoritesOnly => changeFilter({ isFavoritesOnly })}
            />
          }
        />
        <SearchField
          query={filter.query}
          onChangeQuery={query => changeFilter({ query })}
        />
        <MoodFilter
          selectedMood={filter.mood}
          onSelect={mood => changeFilter({ mood })}
        />
        <SoundList
          filter={filter}
          onClearFilter={() => setFilter(EMPTY_FILTER)}
        />
      </KeyboardAvoider>
    </Screen>
  );
}
