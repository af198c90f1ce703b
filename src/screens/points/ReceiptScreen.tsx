import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReceipt, type Receipt } from '../../api/points';
import { useAccount } from '../../auth/sessionStore';
import {
  AppText,
  Button,
  Card,
  IconTile,
  QueryView,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

function ReceiptContent({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('points');
  const { formatDate, formatTime } = useFormatters();
  const isCustomer = receipt.customer?.id === useAccount().id;
  const lines = [
    [t('receipt.number'), receipt.number],
    [
      t('receipt.customer'),
      receipt.customer?.displayName ?? t('receipt.unknownCustomer'),
    ],
    [
      t('receipt.time'),
      `${formatDate(receipt.createdAt)}, ${formatTime(receipt.createdAt)}`,
    ],
  ];
  return (
    <ScreenScroll>
      <View style={styles.summary}>
        <IconTile name="checkmark" accent="green" size={72} />
        <AppText variant="bodyStrong" color="success">
          {t('receipt.paid')}
        </AppText>
        <AppText role="heading" variant="display" isNumeric>
          {t('amount', { count: receipt.points })}
        </AppText>
        <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
          {receipt.businessName}
        </AppText>
      </View>
      <Card>
        {lines.map(([label, value]) => (
          <View key={label} style={styles.line}>
            <AppText color="onSurfaceVariant">{label}</AppText>
            <AppText variant="bodyStrong" isNumeric>
              {value}
            </AppText>
          </View>
        ))}
      </Card>
      {isCustomer && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('receipt.hint')}
        </AppText>
      )}
    </ScreenScroll>
  );
}

export function ReceiptScreen({
  navigation,
  route,
}: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation(['points', 'common']);
  const query = useReceipt(route.params.redemptionId);
  return (
    <Screen
      title={t('receipt.title')}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      <QueryView query={query}>
        {receipt => <ReceiptContent receipt={receipt} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 6, paddingVertical: spacing.xxl },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
