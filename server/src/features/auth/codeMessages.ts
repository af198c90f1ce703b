import type { InterfaceLanguage } from '../../http/commonSchemas';

interface CodeMessage {
  /** The SMS text and the e-mail subject. */
  summary: string;
  details: string;
}

export function composeCodeMessage(
  code: string,
  language: InterfaceLanguage,
): CodeMessage {
  if (language === 'ru') {
    return {
      summary: `${code} — ваш код для входа в Okolo`,
      details: `Ваш код: ${code}\n\nОн действует 10 минут. Никому его не сообщайте. Если вы не запрашивали код, просто удалите это письмо.`,
    };
  }
  return {
    summary: `${code} is your Okolo code`,
    details: `Your code is ${code}\n\nIt works for 10 minutes. Don't share it with anyone. If you didn't ask for it, you can ignore this e-mail.`,
  };
}
