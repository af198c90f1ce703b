export interface SmsMessage {
  /** E.164 phone number. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(message: SmsMessage): Promise<void>;
}

const GATEWAY_TIMEOUT_MS = 10_000;

/** Posts each message as JSON to `gatewayUrl`, with `token` as the bearer token. */
export function createHttpSmsSender(
  gatewayUrl: string,
  token?: string,
): SmsSender {
  return {
    async sendSms(message) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(message),
        redirect: 'error',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(
          `SMS_GATEWAY_URL responded with status ${response.status}`,
        );
      }
    },
  };
}
