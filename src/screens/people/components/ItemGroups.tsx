import { PAGE_LIMITS } from '@okolo/map-core/pages';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconButton } from '../../../components/common';
import { MINIMUM_TOUCH_SIZE, spacing } from '../../../styles';

interface ItemGroupsProps {
  kind: 'services' | 'contacts' | 'links';
  fields: { id: string }[];
  renderFields(index: number): ReactNode;
  onAdd(): void;
  onRemove(index: number): void;
}

/** One card of fields for each item of a block. The last remaining item cannot be removed. */
export function ItemGroups({
  kind,
  fields,
  renderFields,
  onAdd,
  onRemove,
}: ItemGroupsProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  return (
    <>
      {fields.map((field, index) => {
        const title = t(`editor.item.${kind}`, { number: index + 1 });
        return (
          <Card key={field.id} variant="outlined" style={styles.card}>
            <View style={styles.header}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {fields.length > 1 && (
                <IconButton
                  icon="trash-outline"
                  color="onSurfaceVariant"
                  label={`${t('common:delete')}: ${title}`}
                  onPress={() => onRemove(index)}
                />
              )}
            </View>
            {renderFields(index)}
          </Card>
        );
      })}
      {fields.length < PAGE_LIMITS.itemCount && (
        <Button
          label={t(`editor.add.${kind}`)}
          icon="add"
          variant="tonal"
          onPress={onAdd}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.sm },
  header: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
});
