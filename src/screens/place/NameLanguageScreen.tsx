import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  EmptyState,
  Icon,
  SearchField,
  Touchable,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { DisplayNameText } from '../../components/place';
import { useLanguage, useSettingsStore } from '../../config/settings';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { defineStyles, spacing } from '../../styles';
import {
  filterLanguageOptions,
  getLanguageLabel,
  listLanguageOptions,
} from './languages';

/** Offered before the alphabetical list. */
const COMMON_LANGUAGES = ['en', 'ru', 'es', 'fr', 'de', 'pt', 'uk', 'zh', 'ar'];

interface Choice {
  /** Null follows the interface language. */
  tag: string | null;
  label: string;
  nativeName: string;
}

export function NameLanguageScreen({
  navigation,
}: ScreenProps<'NameLanguage'>): ReactElement {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const language = useLanguage();
  const { languageTags } = usePlatform().deviceInfo;
  const selectedTag = useSettingsStore(settings => settings.nameLanguage);
  const [query, setQuery] = useState('');

  const options = useMemo(
    () =>
      listLanguageOptions(language, [
        selectedTag ?? language,
        ...languageTags.map(tag => tag.split('-')[0]),
        ...COMMON_LANGUAGES,
      ]),
    [language, selectedTag, languageTags],
  );
  const choices: Choice[] = query.trim()
    ? filterLanguageOptions(options, query)
    : [
        {
          tag: null,
          label: t('nameLanguage.automatic'),
          nativeName: getLanguageLabel(language, language),
        },
        ...options,
      ];

  function renderChoice({ tag, label, nativeName }: Choice): ReactElement {
    const isSelected = tag === selectedTag;
    return (
      <Touchable
        role="radio"
        label={label}
        aria-checked={isSelected}
        style={styles.choice}
        onPress={() => {
          useSettingsStore.setState({ nameLanguage: tag });
          navigation.goBack();
        }}
      >
        <DisplayNameText
          name={{
            primary: label,
            secondary: nativeName === label ? null : nativeName,
          }}
          style={styles.name}
        />
        {isSelected && (
          <Icon name="checkmark-circle" size={24} color="primary" />
        )}
      </Touchable>
    );
  }

  return (
    <Screen title={t('nameLanguage.title')}>
      <View style={styles.header}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('nameLanguage.search')}
        />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('nameLanguage.hint')}
        </AppText>
      </View>
      <FlashList
        data={choices}
        keyExtractor={choice => choice.tag ?? ''}
        renderItem={({ item }) => renderChoice(item)}
        ListEmptyComponent={
          <EmptyState
            icon="language-outline"
            title={t('nameLanguage.emptyTitle')}
            message={t('nameLanguage.emptyMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  choice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  name: { flex: 1 },
}));
