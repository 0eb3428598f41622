import { MAX_QUERY_LENGTH } from '@keepsake/core/search/api';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Header, IconButton, TextField } from '../../components';
import { IndexProgress } from '../../components/search/IndexProgress';
import { Results } from '../../components/search/Results';
import { Suggestions } from '../../components/search/Suggestions';
import { size, space, themed } from '../../theme';

/** Each query runs a model, so it waits for a pause in the typing. */
const TYPING_PAUSE_MS = 350;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function searchFor(text: string): void {
    setTyped(text);
    setQuery(text.trim());
  }

  return (
    <SafeAreaView role="main" edges={['top']} style={styles.page}>
      <Header
        title={t('title')}
        actions={
          !!typed && <IconButton icon="close" label={t('clear')} onPress={() => searchFor('')} />
        }
      />
      <View style={styles.top}>
        <TextField
          label={t('field')}
          placeholder={t('example')}
          value={typed}
          maxLength={MAX_QUERY_LENGTH}
          returnKeyType="search"
          autoCapitalize="none"
          // A browser or a keyboard would keep what was searched for, or send it away to be checked.
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          onChangeText={setTyped}
          onSubmitEditing={() => searchFor(typed)}
        />
        <IndexProgress />
      </View>
      {query ? <Results query={query} /> : <Suggestions onPick={searchFor} />}
    </SafeAreaView>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  top: {
    maxWidth: size.wideWindow,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
}));
