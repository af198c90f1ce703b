import { valibotResolver } from '@hookform/resolvers/valibot';
import { BUSINESS_LIMITS } from '@okolo/map-core/business';
import type { PlaceDetail } from '@okolo/map-core/places';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnBusinesses } from '../../api/businesses';
import { useSubmitClaim } from '../../api/claims';
import { usePlace } from '../../api/places';
import {
  Banner,
  ChoiceRow,
  FormTextField,
  showToast,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useDisplayName } from '../../components/place';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { ClaimedPlaceRow } from './components/ClaimCard';
import { FormPhotosField } from './components/FormPhotosField';
import { PendingScreen } from './components/PendingScreen';
import { SubmitFooter } from './components/SubmitFooter';
import { claimFormSchema } from './formSchemas';

function ClaimForm({
  place,
  businessId,
}: {
  place: PlaceDetail;
  businessId?: string;
}): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const submitClaim = useSubmitClaim();
  const unlistedBusinesses =
    useOwnBusinesses().data?.filter(business => !business.placeId) ?? [];
  const [isUploading, setIsUploading] = useState(false);
  const placeName = useDisplayName(place).primary.slice(
    0,
    BUSINESS_LIMITS.nameLength,
  );
  const { control, handleSubmit, formState, resetField } = useForm({
    resolver: valibotResolver(claimFormSchema),
    defaultValues: {
      businessId: businessId ?? null,
      name: placeName,
      evidence: '',
      photos: [],
    },
  });
  const { field: businessField } = useController({
    control,
    name: 'businessId',
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || isUploading);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
    showToast(t('claim.sent'));
  }

  const sendClaim = handleSubmit(({ businessId: id, name, evidence, photos }) =>
    submitClaim.mutate(
      {
        placeId: place.id,
        business: id ? { id } : { name },
        evidence,
        mediaIds: photos.map(photo => photo.id),
      },
      { onSuccess: closeForm },
    ),
  );

  return (
    <Screen
      title={t('claim.title')}
      footer={
        <SubmitFooter
          label={t('claim.send')}
          mutation={submitClaim}
          isDisabled={isUploading}
          onSubmit={sendClaim}
        />
      }
    >
      <ScreenScroll>
        <ClaimedPlaceRow place={place} />
        {unlistedBusinesses.length > 0 && (
          <ChoiceRow
            icon="storefront-outline"
            title={t('claim.business')}
            options={[
              ...unlistedBusinesses.map(({ id, name }) => ({
                value: id,
                label: name,
              })),
              { value: null, label: t('editor.newTitle') },
            ]}
            value={businessField.value}
            onChange={id => {
              businessField.onChange(id);
              resetField('name');
            }}
          />
        )}
        {businessField.value === null && (
          <FormTextField
            control={control}
            name="name"
            label={t('claim.businessName')}
            autoCapitalize="words"
          />
        )}
        <FormTextField
          control={control}
          name="evidence"
          label={t('claim.evidence')}
          hint={t('claim.evidenceHint')}
          multiline
        />
        <FormPhotosField
          control={control}
          name="photos"
          label={t('claim.documents')}
          maximumCount={BUSINESS_LIMITS.evidencePhotoCount}
          onPendingChange={setIsUploading}
        />
        <Banner icon="lock-closed-outline" message={t('claim.privacy')} />
      </ScreenScroll>
    </Screen>
  );
}

export function ClaimScreen({ route }: ScreenProps<'Claim'>): ReactElement {
  const query = usePlace(route.params.placeId);
  return query.data ? (
    <ClaimForm place={query.data.value} businessId={route.params.businessId} />
  ) : (
    <PendingScreen query={query} />
  );
}
