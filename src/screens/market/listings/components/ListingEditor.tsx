import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSaveListing, type ListingInput } from '../../../../api/listings';
import { Banner, FormTextField } from '../../../../components/common';
import { FormSegmentedControl, LocationField } from '../../../located';
import { MediaField } from '../../../../components/media';
import { PriceField } from '../../../../components/money';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../../navigation/types';
import { spacing } from '../../../../styles';
import { EditorScreen } from '../../components/EditorScreen';
import {
  MAXIMUM_ADDRESS_LENGTH,
  MAXIMUM_DESCRIPTION_LENGTH,
  MAXIMUM_TITLE_LENGTH,
} from '../../formFields';
import {
  listingFormSchema,
  MAXIMUM_PHOTO_COUNT,
  OFFERS,
  type ListingFormValues,
} from '../listingForm';

interface ListingEditorProps {
  /** Undefined for a new listing. */
  listingId?: string;
  defaultValues: ListingFormValues;
}

export function ListingEditor({
  listingId,
  defaultValues,
}: ListingEditorProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  const saveListing = useSaveListing(listingId);
  const [isUploading, setIsUploading] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm<
    ListingFormValues,
    unknown,
    ListingInput
  >({
    resolver: valibotResolver(listingFormSchema),
    defaultValues,
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || isUploading);
  const { kind } = defaultValues;

  const submitForm = handleSubmit(input =>
    saveListing.mutate(input, {
      onSuccess({ id }) {
        allowLeaving();
        return listingId
          ? navigation.goBack()
          : navigation.replace('Listing', { listingId: id });
      },
    }),
  );

  return (
    <EditorScreen
      title={t(listingId ? 'listing.edit' : `${kind}.create`)}
      submitLabel={t(listingId ? 'common:save' : 'publish')}
      mutation={saveListing}
      errors={formState.errors}
      isDisabled={isUploading}
      onSubmit={submitForm}
    >
      <Controller
        control={control}
        name="media"
        render={({ field }) => (
          <MediaField
            label={t('fields.photos')}
            value={field.value}
            maximumCount={MAXIMUM_PHOTO_COUNT}
            onChange={field.onChange}
            onPendingChange={setIsUploading}
          />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t(`${kind}.titleExample`)}
        maxLength={MAXIMUM_TITLE_LENGTH}
      />
      <FormSegmentedControl
        control={control}
        name="offer"
        label={t('fields.offer')}
        values={OFFERS}
        getLabel={offer => t(`listing.offers.${offer}`)}
      />
      <PriceField
        control={control}
        label={t('listing.price')}
        amountName="amount"
        currencyName="currency"
      />
      <Controller
        control={control}
        name="location"
        render={({ field, fieldState }) => (
          <LocationField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
            hasAddress={defaultValues.address !== ''}
            onAddressFound={
              kind === 'home'
                ? address =>
                    setValue('address', address, { shouldValidate: true })
                : undefined
            }
          />
        )}
      />
      {kind === 'home' ? (
        <>
          <FormTextField
            control={control}
            name="address"
            label={t('fields.address')}
            hint={t('location.publicAddress')}
            autoComplete="street-address"
            maxLength={MAXIMUM_ADDRESS_LENGTH}
          />
          <View style={styles.row}>
            <FormTextField
              control={control}
              name="roomCount"
              label={t('fields.rooms')}
              inputMode="numeric"
              style={styles.column}
            />
            <FormTextField
              control={control}
              name="areaM2"
              label={t('fields.area')}
              inputMode="numeric"
              style={styles.column}
            />
          </View>
        </>
      ) : (
        <Banner
          icon="shield-checkmark-outline"
          tone="neutral"
          message={t('location.privateAddress')}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        multiline
        maxLength={MAXIMUM_DESCRIPTION_LENGTH}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
