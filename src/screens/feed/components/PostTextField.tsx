import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  countCharacters,
  MAXIMUM_TEXT_LENGTHS,
  type TextProblem,
} from '../../../api/postDraft';
import type { Post } from '../../../api/posts';
import { AppText } from '../../../components/common';
import { fonts, spacing, useTheme } from '../../../styles';

/** The counter appears when this many characters or fewer remain, so always for a pulse note. */
const COUNTER_THRESHOLD = MAXIMUM_TEXT_LENGTHS.pulse;

interface PostTextFieldProps {
  kind: Post['kind'];
  value: string;
  problem: TextProblem | null;
  onChange(text: string): void;
}

/** Accepts text past the limit and marks it, so that pasting loses nothing. */
export function PostTextField({
  kind,
  value,
  problem,
  onChange,
}: PostTextFieldProps): ReactElement {
  const { t } = useTranslation('feed');
  const { colors, scheme } = useTheme();
  const maximum = MAXIMUM_TEXT_LENGTHS[kind];
  const characterCount = countCharacters(value);
  const showsCounter = maximum - characterCount <= COUNTER_THRESHOLD;
  return (
    <View>
      <TextInput
        aria-label={t('composer.text')}
        placeholder={t(`composer.placeholder.${kind}`)}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        keyboardAppearance={scheme}
        multiline
        autoFocus
        maxFontSizeMultiplier={1.8}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.onSurface }]}
      />
      <View style={styles.notes}>
        {problem && (
          <AppText
            variant="caption"
            color="error"
            role="alert"
            style={styles.problem}
          >
            {t(`composer.problems.${problem}`, { maximum })}
          </AppText>
        )}
        {showsCounter && (
          <AppText
            variant="caption"
            color={characterCount > maximum ? 'error' : 'onSurfaceVariant'}
            isNumeric
          >
            {characterCount} / {maximum}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 120,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 18,
    lineHeight: 25,
    textAlignVertical: 'top',
  },
  notes: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
  problem: { flex: 1 },
});
