import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {Icon, IconButton} from '../../components';
import {searchRecorded} from '../../store/historySlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {filtersChanged, selectSearchFilters} from '../../store/searchSlice';
import {createStyles, radii, spacing, typography, useTheme} from '../../theme';

const typingPauseMs = 250;
const maxQueryLength = 100;

interface SearchFieldProps {
  onFocus(): void;
  onSubmit(): void;
}

/** Holds the typed text itself, so that a keystroke renders nothing else. */
export function SearchField({onFocus, onSubmit}: SearchFieldProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const query = useAppSelector(state => selectSearchFilters(state).q ?? '');
  const [draft, setDraft] = useState({text: query, query});
  // A query from elsewhere, such as a recent search, replaces the typed text.
  if (draft.query !== query) {
    setDraft({text: draft.text.trim() === query ? draft.text : query, query});
  }
  const typedQuery = draft.text.trim();

  useEffect(() => {
    if (typedQuery === query) {
      return undefined;
    }
    const timeout = setTimeout(
      () => dispatch(filtersChanged({q: typedQuery || undefined})),
      typingPauseMs,
    );
    return () => clearTimeout(timeout);
  }, [dispatch, query, typedQuery]);

  function submitQuery() {
    if (typedQuery) {
      dispatch(filtersChanged({q: typedQuery}));
      dispatch(searchRecorded(typedQuery));
    }
    onSubmit();
  }

  return (
    <View style={styles.field}>
      <Icon name="magnify" size={24} />
      <TextInput
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        numberOfLines={1}
        maxLength={maxQueryLength}
        maxFontSizeMultiplier={1.5}
        value={draft.text}
        onChangeText={text => setDraft({text, query})}
        onFocus={onFocus}
        onSubmitEditing={submitQuery}
        style={styles.input}
      />
      {draft.text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.clearQuery')}
          color="secondary"
          onPress={() => setDraft({text: '', query})}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.gap,
    paddingRight: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
