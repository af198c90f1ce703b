import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmitAnswer } from '../../../api/courses';
import { Button, FormError, FormTextField } from '../../../components/common';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { answerFormSchema } from '../formSchemas';

/** A resubmission starts from `previousAnswer`. */
export function AnswerForm({
  lessonId,
  previousAnswer,
}: {
  lessonId: string;
  previousAnswer?: string;
}): ReactElement {
  const { t } = useTranslation('courses');
  const { mutate: submitAnswer, isPending, error } = useSubmitAnswer(lessonId);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(answerFormSchema),
    defaultValues: { answer: previousAnswer ?? '' },
  });
  useDiscardGuard(formState.isDirty);
  return (
    <>
      <FormTextField
        control={control}
        name="answer"
        label={t('assignment.answer')}
        multiline
      />
      <FormError error={error} />
      <Button
        label={t(previousAnswer ? 'assignment.resubmit' : 'assignment.submit')}
        icon="paper-plane"
        isPending={isPending}
        onPress={handleSubmit(values => submitAnswer(values))}
      />
    </>
  );
}
