import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode, useVerifyCode } from '../../api/auth';
import {
  AppText,
  Button,
  FormError,
  IconTile,
  showToast,
} from '../../components/common';
import { Screen, ScreenScroll } from '../../components/layout';
import { useNow } from '../../hooks/useNow';
import type { AuthScreenProps } from '../../navigation/types';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';

const RESEND_DELAY_S = 30;

export function CodeScreen({
  route: { params: recipient },
}: AuthScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(recipient);
  const requestCode = useRequestCode();
  const remainingDelayS = Math.ceil(RESEND_DELAY_S - (now - sentAt) / 1000);

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verifyCode.reset();
    requestCode.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode.mutate(nextCode);
    }
  }

  function resendCode(): void {
    changeCode('');
    requestCode.mutate(recipient, {
      onSuccess() {
        setSentAt(now);
        showToast(t('code.resent'));
      },
    });
  }

  return (
    <Screen
      footer={
        <Button
          label={t('common:continue')}
          onPress={() => verifyCode.mutate(code)}
          isDisabled={code.length < CODE_LENGTH}
          isPending={verifyCode.isPending}
        />
      }
    >
      <ScreenScroll>
        <IconTile
          name={
            recipient.channel === 'email'
              ? 'mail-unread-outline'
              : 'chatbubble-ellipses-outline'
          }
          size={56}
          accent="coral"
        />
        <AppText role="heading" variant="display">
          {t('code.title')}
        </AppText>
        <AppText color="onSurfaceVariant">
          {t('code.sentTo', { address: recipient.address })}
        </AppText>
        <CodeInput
          value={code}
          onChange={changeCode}
          isInvalid={verifyCode.isError}
        />
        <FormError error={requestCode.error ?? verifyCode.error} />
        {remainingDelayS > 0 ? (
          <AppText color="onSurfaceVariant" isCentered isNumeric>
            {t('code.resendIn', {
              duration: t('common:units.seconds', { value: remainingDelayS }),
            })}
          </AppText>
        ) : (
          <Button
            label={t('code.resend')}
            variant="text"
            onPress={resendCode}
            isPending={requestCode.isPending}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
