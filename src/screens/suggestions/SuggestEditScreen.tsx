import { valibotResolver } from '@hookform/resolvers/valibot';
import type { PlaceDetail } from '@okolo/map-core/places';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlace } from '../../api/places';
import type { PlaceChange } from '../../api/suggestions';
import {
  QueryView,
  SectionHeader,
  SelectField,
  TextField,
} from '../../components/common';
import { Screen } from '../../components/layout';
import { useLanguage, useNameLanguage } from '../../config/settings';
import type { ScreenProps } from '../../navigation/types';
import { listLanguageOptions } from '../place/languages';
import { PlaceFields } from './components/PlaceFields';
import { SuggestionLayout } from './components/SuggestionLayout';
import { placeFormSchema, selectChangedDetails } from './placeForm';
import { useSuggestionSubmission } from './useSuggestionSubmission';

function EditForm({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation('points');
  const interfaceLanguage = useLanguage();
  const [language, setLanguage] = useState(useNameLanguage());
  const [names, setNames] = useState(place.names);
  const form = useForm({
    resolver: valibotResolver(placeFormSchema),
    defaultValues: {
      nameLocal: place.nameLocal ?? '',
      category: place.category,
      phone: place.phone ?? '',
      website: place.website ?? '',
      hours: null,
    },
  });
  const translations = Object.entries(names)
    .filter(([tag, name]) => name.trim() && name.trim() !== place.names[tag])
    .map(([tag, name]): PlaceChange => ({
      kind: 'translation',
      placeId: place.id,
      language: tag,
      name,
    }));
  const submission = useSuggestionSubmission(
    form.formState.isDirty || translations.length > 0,
  );

  const submitForm = form.handleSubmit(values => {
    const details = selectChangedDetails(
      { ...values, hours: values.hours ?? place.hours },
      place,
    );
    const corrections: PlaceChange[] =
      Object.keys(details).length > 0
        ? [{ kind: 'correction', placeId: place.id, details }]
        : [];
    submission.submitChanges([...corrections, ...translations]);
  });

  return (
    <SuggestionLayout
      title={t('suggestions.suggestEdit')}
      submission={submission}
      onSubmit={submitForm}
    >
      <PlaceFields control={form.control} />
      <SectionHeader title={t('suggestions.kinds.translation')} />
      <SelectField
        label={t('suggestions.fields.language')}
        options={listLanguageOptions(interfaceLanguage, [language]).map(
          ({ tag, label }) => ({ value: tag, label }),
        )}
        value={language}
        onChange={setLanguage}
      />
      <TextField
        label={t('suggestions.fields.name')}
        value={names[language] ?? ''}
        onChangeText={name => setNames({ ...names, [language]: name })}
        maxLength={120}
      />
    </SuggestionLayout>
  );
}

export function SuggestEditScreen({
  route,
}: ScreenProps<'SuggestEdit'>): ReactElement {
  const query = usePlace(route.params.placeId);
  if (query.data) {
    return <EditForm place={query.data.value} />;
  }
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
