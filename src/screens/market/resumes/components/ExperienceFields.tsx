import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  confirmAction,
  FormTextField,
  SectionHeader,
} from '../../../../components/common';
import { spacing } from '../../../../styles';
import { MAXIMUM_TITLE_LENGTH } from '../../formFields';
import {
  MAXIMUM_POSITION_COUNT,
  type ResumeFormOutput,
  type ResumeFormValues,
} from '../resumeForm';

const YEAR_FIELD_PROPS = { inputMode: 'numeric', maxLength: 4 } as const;

export function ExperienceFields({
  control,
}: {
  control: Control<ResumeFormValues, unknown, ResumeFormOutput>;
}): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'experience',
  });

  async function confirmRemoval(index: number): Promise<void> {
    if (
      await confirmAction({
        title: t('resume.removePositionTitle'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      remove(index);
    }
  }

  return (
    <View style={styles.fields}>
      <SectionHeader title={t('resume.experience')} />
      {fields.map(({ id }, index) => (
        <Card key={id} variant="outlined" style={styles.fields}>
          <FormTextField
            control={control}
            name={`experience.${index}.role`}
            label={t('fields.role')}
            maxLength={MAXIMUM_TITLE_LENGTH}
          />
          <FormTextField
            control={control}
            name={`experience.${index}.employer`}
            label={t('fields.employer')}
            maxLength={MAXIMUM_TITLE_LENGTH}
          />
          <View style={styles.row}>
            <FormTextField
              {...YEAR_FIELD_PROPS}
              control={control}
              name={`experience.${index}.startYear`}
              label={t('fields.startYear')}
              style={styles.column}
            />
            <FormTextField
              {...YEAR_FIELD_PROPS}
              control={control}
              name={`experience.${index}.endYear`}
              label={t('fields.endYear')}
              placeholder={t('resume.present')}
              style={styles.column}
            />
          </View>
          <Button
            label={t('resume.removePosition')}
            variant="text"
            isCompact
            onPress={() => confirmRemoval(index)}
          />
        </Card>
      ))}
      {fields.length < MAXIMUM_POSITION_COUNT && (
        <Button
          label={t('resume.addPosition')}
          icon="add"
          variant="tonal"
          onPress={() =>
            append({ role: '', employer: '', startYear: '', endYear: '' })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
