import { MAXIMUM_QUERY_LENGTH } from '@okolo/map-core/search';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, SearchField } from '../../../components/common';
import { spacing } from '../../../styles';

interface SearchHeaderProps extends Omit<
  ComponentProps<typeof SearchField>,
  'placeholder'
> {
  /** Without it there is no back button. */
  onBack?(): void;
}

export function SearchHeader({
  onBack,
  ...fieldProps
}: SearchHeaderProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  return (
    <View style={[styles.header, onBack && styles.withButton]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common:back')}
          onPress={onBack}
        />
      )}
      <SearchField
        placeholder={t('placeholder')}
        maxLength={MAXIMUM_QUERY_LENGTH}
        style={styles.field}
        {...fieldProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  withButton: { paddingLeft: spacing.xs },
  field: { flex: 1 },
});
