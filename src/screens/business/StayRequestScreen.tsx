import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  addCalendarDays,
  BUSINESS_LIMITS,
  countNights,
} from '@okolo/map-core/business';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../api/businesses';
import { useRequestStay } from '../../api/stays';
import { BusinessRow } from '../../components/business';
import {
  AppText,
  Banner,
  DateField,
  FormTextField,
  IconButton,
  ListRow,
  showToast,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { spacing } from '../../styles';
import { SubmitFooter } from './components/SubmitFooter';
import { stayFormSchema } from './formSchemas';

function GuestStepper({
  count,
  onChange,
}: {
  count: number;
  onChange(count: number): void;
}): ReactElement {
  const { t } = useTranslation('business');
  return (
    <ListRow
      icon="people-outline"
      title={t('stay.guests')}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            variant="filled"
            label={t('stay.fewerGuests')}
            isDisabled={count <= 1}
            onPress={() => onChange(count - 1)}
          />
          <AppText
            variant="heading"
            isNumeric
            isCentered
            aria-live="polite"
            style={styles.count}
          >
            {count}
          </AppText>
          <IconButton
            icon="add"
            variant="filled"
            label={t('stay.moreGuests')}
            isDisabled={count >= BUSINESS_LIMITS.guestCount}
            onPress={() => onChange(count + 1)}
          />
        </View>
      }
    />
  );
}

export function StayRequestScreen({
  route,
  navigation,
}: ScreenProps<'StayRequest'>): ReactElement {
  const { t } = useTranslation('business');
  const { businessId } = route.params;
  const { data: hotel } = useBusiness(businessId);
  const requestStay = useRequestStay(businessId);
  const today = moment(usePlatform().clock.now()).format(moment.HTML5_FMT.DATE);
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(stayFormSchema),
    defaultValues: { checkIn: '', checkOut: '', guestCount: 2, note: '' },
  });
  const { field: checkIn } = useController({
    control,
    name: 'checkIn',
    rules: { deps: 'checkOut' },
  });
  const { field: checkOut } = useController({ control, name: 'checkOut' });
  const { field: guestCount } = useController({ control, name: 'guestCount' });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const nightCount = countNights(checkIn.value, checkOut.value);

  function showRequests(): void {
    allowLeaving();
    navigation.replace('OwnStays');
    showToast(t('stay.sent'));
  }

  const sendRequest = handleSubmit(fields =>
    requestStay.mutate(fields, { onSuccess: showRequests }),
  );

  return (
    <Screen
      title={t('stay.request')}
      footer={
        <SubmitFooter
          label={t('stay.send')}
          mutation={requestStay}
          onSubmit={sendRequest}
        />
      }
    >
      <ScreenScroll>
        {hotel && <BusinessRow business={hotel} />}
        <View style={styles.dates}>
          <DateField
            mode="date"
            label={t('stay.checkIn')}
            value={checkIn.value || null}
            minimum={today}
            error={formState.errors.checkIn?.message}
            onChange={checkIn.onChange}
            style={styles.date}
          />
          <DateField
            mode="date"
            label={t('stay.checkOut')}
            value={checkOut.value || null}
            minimum={addCalendarDays(checkIn.value || today, 1)}
            error={formState.errors.checkOut?.message}
            onChange={checkOut.onChange}
            style={styles.date}
          />
        </View>
        {nightCount > 0 && (
          <Banner
            tone="primary"
            icon="moon-outline"
            title={t('stay.nightCount', { count: nightCount })}
          />
        )}
        <GuestStepper count={guestCount.value} onChange={guestCount.onChange} />
        <FormTextField
          control={control}
          name="note"
          label={t('stay.note')}
          hint={t('stay.noteHint')}
          multiline
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  date: { flexGrow: 1, flexBasis: 150 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 36 },
});
