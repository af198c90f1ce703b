import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { getErrorMessage } from '../../api/apiError';
import { useRedeemPoints } from '../../api/points';
import {
  Button,
  confirmAction,
  FormTextField,
  ListRow,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { i18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { createId } from '../../utils/createId';
import { BalanceCard } from './components/BalanceCard';

const paymentSchema = v.object({
  points: v.pipe(
    v.string(),
    v.transform(text => text.replace(/\s/g, '')),
    v.regex(/^0*[1-9]\d*$/, () => i18n.t('points:pay.invalidAmount')),
    v.transform(Number),
  ),
});

export function PayWithPointsScreen({
  navigation,
  route,
}: ScreenProps<'PayWithPoints'>): ReactElement {
  const { t } = useTranslation('points');
  const { businessId, businessName } = route.params;
  const [idempotencyKey] = useState(createId);
  const redeemPoints = useRedeemPoints(businessId, idempotencyKey);
  const form = useForm({
    resolver: valibotResolver(paymentSchema),
    defaultValues: { points: '' },
  });

  const submitForm = form.handleSubmit(async ({ points }) => {
    const isConfirmed = await confirmAction({
      title: t('pay.confirmTitle', { amount: t('amount', { count: points }) }),
      message: t('pay.confirmMessage', { name: businessName }),
      confirmLabel: t('pay.submit'),
    });
    if (isConfirmed) {
      redeemPoints.mutate(points, {
        onSuccess: ({ id }) =>
          navigation.replace('Receipt', { redemptionId: id }),
        onError: error =>
          form.setError('points', { message: getErrorMessage(error) }),
      });
    }
  });

  return (
    <Screen
      title={t('pay.title')}
      footer={
        <Button
          label={t('pay.submit')}
          icon="star"
          onPress={submitForm}
          isPending={redeemPoints.isPending}
        />
      }
    >
      <ScreenScroll>
        <ListRow
          icon="storefront"
          accent="amber"
          title={businessName}
          subtitle={t('pay.hint')}
          hasDivider={false}
        />
        <FormTextField
          control={form.control}
          name="points"
          label={t('pay.amount')}
          keyboardType="number-pad"
          maxLength={8}
          autoFocus
        />
        <BalanceCard />
      </ScreenScroll>
    </Screen>
  );
}
