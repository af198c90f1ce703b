import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnResume, useSaveResume, type Resume } from '../../../api/resumes';
import {
  AppText,
  FormTextField,
  SectionHeader,
  SwitchRow,
} from '../../../components/common';
import { FormSegmentedControl } from '../../located';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useAppNavigation } from '../../../navigation/types';
import { EditorScreen } from '../components/EditorScreen';
import { PendingScreen } from '../components/PendingScreen';
import {
  MAXIMUM_DESCRIPTION_LENGTH,
  MAXIMUM_TITLE_LENGTH,
} from '../formFields';
import { ExperienceFields } from './components/ExperienceFields';
import { SkillList } from './components/SkillList';
import {
  CONTACT_VISIBILITIES,
  getResumeValues,
  MAXIMUM_CONTACT_LENGTH,
  parseSkills,
  resumeFormSchema,
} from './resumeForm';

const SWITCH_NAMES = ['isSpecialist', 'isPublished'] as const;

function ResumeEditor({ resume }: { resume: Resume | null }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const navigation = useAppNavigation();
  const saveResume = useSaveResume();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(resumeFormSchema),
    defaultValues: getResumeValues(resume),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const [skillsText, contactVisibility] = useWatch({
    control,
    name: ['skills', 'contactVisibility'],
  });

  const submitForm = handleSubmit(input =>
    saveResume.mutate(input, {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
      },
    }),
  );

  return (
    <EditorScreen
      title={t('resume.own')}
      submitLabel={t('common:save')}
      mutation={saveResume}
      errors={formState.errors}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('fields.profession')}
        maxLength={MAXIMUM_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="summary"
        label={t('fields.summary')}
        multiline
        maxLength={MAXIMUM_DESCRIPTION_LENGTH}
      />
      <FormTextField
        control={control}
        name="skills"
        label={t('resume.skills')}
        hint={t('fields.skillsHint')}
      />
      <SkillList skills={parseSkills(skillsText)} />
      <ExperienceFields control={control} />
      <SectionHeader title={t('resume.contacts')} />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
        autoComplete="tel"
        maxLength={MAXIMUM_CONTACT_LENGTH}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        maxLength={MAXIMUM_CONTACT_LENGTH}
      />
      <FormSegmentedControl
        control={control}
        name="contactVisibility"
        label={t('fields.contactVisibility')}
        values={CONTACT_VISIBILITIES}
        getLabel={visibility => t(`resume.visibilities.${visibility}`)}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t(`resume.visibilityHints.${contactVisibility}`)}
      </AppText>
      <View>
        {SWITCH_NAMES.map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow
                title={t(`fields.${name}`)}
                subtitle={t(`fields.${name}Hint`)}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </View>
    </EditorScreen>
  );
}

export function EditResumeScreen(): ReactElement {
  const { t } = useTranslation('market');
  const query = useOwnResume();
  return query.data ? (
    <ResumeEditor resume={query.data.resume} />
  ) : (
    <PendingScreen title={t('resume.own')} query={query} />
  );
}
