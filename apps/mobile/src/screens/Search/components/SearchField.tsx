import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { BackButton } from '../../../components/BackButton';
import { IconButton } from '../../../components/IconButton';
import { MAX_QUERY_LENGTH } from '../../../domain/searchText';
import { createThemedStyles, fonts, radii, spacing, typography, useTheme } from '../../../theme';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Has the position and shape of the map's search bar, which it replaces with a fade. */
export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <BackButton />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={faCircleXmark}
          color="textSecondary"
          label={t('search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    marginRight: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
