import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOwnEvents } from '../../../api/events';
import { listPagedItems } from '../../../api/paging';
import { ListRow } from '../../../components/common';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../styles';

export function OwnEventsRow(): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const [invitation] = listPagedItems(useOwnEvents('invitations').data);
  return (
    <View style={styles.row}>
      <ListRow
        title={t('own.title')}
        subtitle={invitation && t('own.invitedTo', { title: invitation.title })}
        icon={invitation ? 'mail-unread-outline' : 'ticket-outline'}
        accent="pink"
        onPress={() =>
          navigation.navigate('OwnEvents', {
            list: invitation ? 'invitations' : 'going',
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
