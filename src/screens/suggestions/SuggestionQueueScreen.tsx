import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useDecideSuggestion,
  usePendingSuggestions,
} from '../../api/suggestions';
import { Button, PagedList, Sheet, TextField } from '../../components/common';
import { Screen } from '../../components/layout';
import { PersonRow } from '../../components/social';
import { spacing } from '../../styles';
import { SuggestionCard } from './components/SuggestionCard';

function DecisionButtons({
  suggestionId,
}: {
  suggestionId: string;
}): ReactElement {
  const { t } = useTranslation('points');
  const { mutate: sendDecision, isPending } = useDecideSuggestion(suggestionId);
  const [isRejecting, setIsRejecting] = useState(false);
  const [reason, setReason] = useState('');
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={t('suggestions.reject')}
        onPress={() => setIsRejecting(true)}
        isDisabled={isPending}
        style={styles.button}
      />
      <Button
        label={t('suggestions.approve')}
        onPress={() => sendDecision({ status: 'approved' })}
        isPending={isPending}
        style={styles.button}
      />
      <Sheet
        isVisible={isRejecting}
        title={t('suggestions.reject')}
        onClose={() => setIsRejecting(false)}
        footer={
          <Button
            variant="destructive"
            label={t('suggestions.reject')}
            isDisabled={!reason.trim()}
            isPending={isPending}
            onPress={() => sendDecision({ status: 'rejected', reason })}
          />
        }
      >
        <TextField
          label={t('suggestions.rejectionReason')}
          value={reason}
          onChangeText={setReason}
          multiline
          maxLength={500}
          autoFocus
        />
      </Sheet>
    </View>
  );
}

export function SuggestionQueueScreen(): ReactElement {
  const { t } = useTranslation(['points', 'admin']);
  const suggestions = usePendingSuggestions();
  return (
    <Screen title={t('admin:queues.suggestions')}>
      <PagedList
        query={suggestions}
        getKey={suggestion => suggestion.id}
        renderItem={suggestion => (
          <SuggestionCard suggestion={suggestion}>
            <PersonRow person={suggestion.author} hasDivider={false} />
            <DecisionButtons key={suggestion.id} suggestionId={suggestion.id} />
          </SuggestionCard>
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          accent: 'green',
          title: t('suggestions.queueEmpty'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
