import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { MAX_KEYWORD_LENGTH } from '@sunweeks/domain/search';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectRequestStatus, selectSearchResults } from '../../store/selectors/searchSelectors';
import { filtersChanged } from '../../store/slices/searchSlice';
import { colors, CONTROL_HEIGHT, MAX_FONT_SCALE, radii, shadows, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const KEYWORD_DEBOUNCE_MS = 200;
const ICON_SIZE = 22;

interface KeywordFieldProps {
  /** The keyword of the displayed query. It follows the typed text after a debounce. */
  keyword: string;
  isDisabled: boolean;
}

export function KeywordField({ keyword, isDisabled }: KeywordFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(keyword);
  const isUpdating = useAppSelector(
    state =>
      selectRequestStatus(state, 'firstPage') === 'loading' && selectSearchResults(state) !== null,
  );
  const submitKeyword = useDebouncedCallback((typedText: string) => {
    dispatch(filtersChanged({ keyword: typedText }));
  }, KEYWORD_DEBOUNCE_MS);

  // A query's keyword is trimmed, which must not remove the space that the parent has just typed.
  useEffect(() => {
    setText(typedText => (typedText.trim() === keyword ? typedText : keyword));
  }, [keyword]);

  function changeText(typedText: string): void {
    setText(typedText);
    submitKeyword(typedText);
  }

  function clearText(): void {
    changeText('');
    submitKeyword.flush();
  }

  return (
    <View style={[styles.field, isDisabled && styles.disabledField]}>
      <View style={styles.icon}>
        {isUpdating ? (
          <View accessible aria-label="Updating results">
            <ActivityIndicator color={colors.primary} />
          </View>
        ) : (
          <Icon name="magnify" size={ICON_SIZE} color={colors.secondaryText} />
        )}
      </View>
      <TextInput
        role="searchbox"
        aria-label="Search camps"
        aria-disabled={isDisabled}
        placeholder="Soccer, art, a name…"
        placeholderTextColor={colors.secondaryText}
        value={isDisabled ? keyword : text}
        editable={!isDisabled}
        maxLength={MAX_KEYWORD_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={changeText}
        onSubmitEditing={() => submitKeyword.flush()}
        style={styles.input}
      />
      {text !== '' && !isDisabled && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          color={colors.secondaryText}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  disabledField: { opacity: 0.5 },
  // The icon lies over the input's padding, so that a press on it focuses the input.
  icon: { position: 'absolute', left: spacing.md, width: ICON_SIZE, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.md + ICON_SIZE + 6,
    paddingRight: spacing.xs,
    fontSize: 16,
    color: colors.text,
  },
});
