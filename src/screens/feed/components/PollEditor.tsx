import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  MAXIMUM_POLL_OPTION_COUNT,
  MAXIMUM_POLL_OPTION_LENGTH,
  MINIMUM_POLL_OPTION_COUNT,
  type PollProblem,
} from '../../../api/postDraft';
import {
  AppText,
  Button,
  Card,
  IconButton,
  TextField,
} from '../../../components/common';
import { spacing } from '../../../styles';

interface PollEditorProps {
  options: string[];
  problem: PollProblem | null;
  /** Null removes the poll. */
  onChange(options: string[] | null): void;
}

export function PollEditor({
  options,
  problem,
  onChange,
}: PollEditorProps): ReactElement {
  const { t } = useTranslation('feed');
  return (
    <Card variant="outlined">
      <View style={styles.header}>
        <AppText variant="heading">{t('composer.poll')}</AppText>
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('composer.removePoll')}
          onPress={() => onChange(null)}
          style={styles.edgeButton}
        />
      </View>
      {options.map((option, index) => (
        <TextField
          key={index}
          label={t('composer.pollOption', { number: index + 1 })}
          value={option}
          maxLength={MAXIMUM_POLL_OPTION_LENGTH}
          onChangeText={text =>
            onChange(
              options.map((other, otherIndex) =>
                otherIndex === index ? text : other,
              ),
            )
          }
          trailing={
            options.length > MINIMUM_POLL_OPTION_COUNT && (
              <IconButton
                icon="remove-circle-outline"
                color="onSurfaceVariant"
                label={t('composer.removeOption', { number: index + 1 })}
                onPress={() =>
                  onChange(
                    options.filter(
                      (_other, otherIndex) => otherIndex !== index,
                    ),
                  )
                }
                style={styles.edgeButton}
              />
            )
          }
        />
      ))}
      {problem && (
        <AppText variant="caption" color="error" role="alert">
          {t(`composer.problems.${problem}`)}
        </AppText>
      )}
      {options.length < MAXIMUM_POLL_OPTION_COUNT && (
        <Button
          label={t('composer.addOption')}
          icon="add"
          variant="text"
          isCompact
          onPress={() => onChange([...options, ''])}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
  edgeButton: { marginRight: -spacing.md },
});
