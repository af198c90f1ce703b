import { valibotResolver } from '@hookform/resolvers/valibot';
import { CATALOG_ITEM_KINDS } from '@okolo/map-core/business';
import { formatAmountInput } from '@okolo/map-core/money';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBusiness, type Business } from '../../api/businesses';
import {
  useCatalog,
  useDeleteCatalogItem,
  useSaveCatalogItem,
  type CatalogItem,
} from '../../api/catalog';
import {
  ChoiceRow,
  confirmAction,
  FormTextField,
  IconButton,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { PriceField } from '../../components/money';
import { useCurrencyCode, useLanguage } from '../../config/settings';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { CATALOG_ICONS, getCatalogKind } from './catalogKinds';
import { FormPhotosField } from './components/FormPhotosField';
import { PendingScreen } from './components/PendingScreen';
import { SubmitFooter } from './components/SubmitFooter';
import { catalogItemFormSchema } from './formSchemas';

interface ItemFormProps {
  business: Business;
  items: CatalogItem[];
  itemId?: string;
}

/** A new item continues the last one's kind, section and currency. */
function ItemForm({ business, items, itemId }: ItemFormProps): ReactElement {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useAppNavigation();
  const language = useLanguage();
  const ownCurrency = useCurrencyCode();
  const saveItem = useSaveCatalogItem(business.id, itemId);
  const deleteItem = useDeleteCatalogItem(business.id);
  const [isUploading, setIsUploading] = useState(false);
  const item = items.find(({ id }) => id === itemId);
  const template = item ?? items.at(-1);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(catalogItemFormSchema),
    defaultValues: {
      kind: template?.kind ?? getCatalogKind(business),
      section: template?.section ?? '',
      currency: template?.price.currency ?? ownCurrency,
      title: item?.title ?? '',
      description: item?.description ?? '',
      amount: item ? formatAmountInput(item.price.amount, language) : '',
      photos: item?.photos ?? [],
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || isUploading);

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  const submitItem = handleSubmit(({ amount, currency, photos, ...fields }) =>
    saveItem.mutate(
      {
        ...fields,
        price: { amount, currency },
        mediaIds: photos.map(({ id }) => id),
      },
      { onSuccess: closeEditor },
    ),
  );

  async function confirmDeletion(id: string): Promise<void> {
    if (
      await confirmAction({
        title: t('catalog.deleteTitle'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      deleteItem.mutate(id, { onSuccess: closeEditor });
    }
  }

  return (
    <Screen
      title={t(itemId ? 'catalog.editItem' : 'catalog.newItem')}
      actions={
        itemId && (
          <IconButton
            icon="trash-outline"
            label={t('common:delete')}
            isDisabled={deleteItem.isPending}
            onPress={() => confirmDeletion(itemId)}
          />
        )
      }
      footer={
        <SubmitFooter
          label={t('common:save')}
          mutation={saveItem}
          isDisabled={isUploading}
          onSubmit={submitItem}
        />
      }
    >
      <ScreenScroll>
        <FormTextField
          control={control}
          name="title"
          label={t('editor.name')}
        />
        <PriceField
          control={control}
          label={t('catalog.price')}
          amountName="amount"
          currencyName="currency"
        />
        <FormTextField
          control={control}
          name="description"
          label={t('editor.description')}
          multiline
        />
        <FormTextField
          control={control}
          name="section"
          label={t('catalog.section')}
          hint={t('catalog.sectionHint')}
        />
        <FormPhotosField
          control={control}
          name="photos"
          label={t('catalog.photo')}
          maximumCount={1}
          onPendingChange={setIsUploading}
        />
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <ChoiceRow
              icon={CATALOG_ICONS[field.value]}
              title={t('catalog.kind')}
              options={CATALOG_ITEM_KINDS.map(value => ({
                value,
                label: t(`catalog.titles.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ScreenScroll>
    </Screen>
  );
}

export function CatalogItemScreen({
  route,
}: ScreenProps<'CatalogItem'>): ReactElement {
  const { businessId, itemId } = route.params;
  const business = useBusiness(businessId);
  const catalog = useCatalog(businessId);
  return business.data && catalog.data ? (
    <ItemForm business={business.data} items={catalog.data} itemId={itemId} />
  ) : (
    <PendingScreen query={business.data ? catalog : business} />
  );
}
