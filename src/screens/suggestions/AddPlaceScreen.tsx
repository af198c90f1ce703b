import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/common';
import { useGetDisplayName } from '../../components/place';
import {
  useLocationPicker,
  type PickedLocation,
} from '../search/useLocationPicker';
import { PlaceFields } from './components/PlaceFields';
import { SuggestionLayout } from './components/SuggestionLayout';
import { placeFormSchema } from './placeForm';
import { useSuggestionSubmission } from './useSuggestionSubmission';

export function AddPlaceScreen(): ReactElement {
  const { t } = useTranslation(['points', 'common']);
  const pickLocation = useLocationPicker();
  const getDisplayName = useGetDisplayName();
  const [location, setLocation] = useState<PickedLocation | null>(null);
  const form = useForm({
    resolver: valibotResolver(placeFormSchema),
    defaultValues: { nameLocal: '', phone: '', website: '', hours: null },
  });
  const { isDirty, isSubmitted } = form.formState;
  const submission = useSuggestionSubmission(isDirty || location !== null);
  const locationLabel = t('suggestions.fields.location');

  const submitForm = form.handleSubmit(details => {
    if (location) {
      submission.submitChanges([
        {
          kind: 'newPlace',
          location: { lat: location.lat, lng: location.lng },
          details,
        },
      ]);
    }
  });

  return (
    <SuggestionLayout
      title={t('suggestions.addPlace')}
      submission={submission}
      onSubmit={submitForm}
    >
      <PickerField
        label={locationLabel}
        icon="location-outline"
        text={location && getDisplayName(location).primary}
        error={
          isSubmitted && !location ? t('common:validation.required') : null
        }
        onPress={async () =>
          setLocation(
            (await pickLocation({ title: locationLabel })) ?? location,
          )
        }
      />
      <PlaceFields control={form.control} />
    </SuggestionLayout>
  );
}
