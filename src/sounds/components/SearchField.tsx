import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({
  query,
  onChangeQuery,
}: SearchFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Card className="mx-5 min-h-12 flex-row items-center gap-3 pe-1 ps-4">
      <Icon icon={Search} size={20} color="muted" />
      <TextField
        label={t('sound.searchLabel')}
        placeholder={t('sound.searchPlaceholder')}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          label={t('sound.clearSearch')}
          variant="plain"
          iconColor="muted"
          onPress={() => onChangeQuery('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
