import React, { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoider } from '../../../components/KeyboardAvoider';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchField } from '../../../sounds/components/SearchField';
import { ChoiceList, type ChoiceListProps } from './ChoiceList';

export function SoundChooser(
  listProps: Omit<ChoiceListProps, 'query' | 'onClearQuery'>,
): React.JSX.Element {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen safeEdges="top">
      <KeyboardAvoider>
        <ScreenHeader title={t('uploads.chooseSound')} />
        <View className="pb-2 pt-1">
          <SearchField query={query} onChangeQuery={setQuery} />
        </View>
        <ChoiceList
          {...listProps}
          query={useDeferredValue(query)}
          onClearQuery={() => setQuery('')}
        />
      </KeyboardAvoider>
    </Screen>
  );
}
