export const auth = {
  signIn: {
    title: 'Всё, что рядом',
    subtitle: 'Места, маршруты и люди поблизости — на вашем языке.',
    channel: { email: 'Почта', phone: 'Телефон' },
    label: { email: 'Электронная почта', phone: 'Номер телефона' },
    placeholder: { email: 'name@example.com', phone: '+995 555 12 34 56' },
    submit: 'Получить код',
    examplePlace: 'Кафе «Волна»',
    footnote: 'Бесплатно и без пароля.',
    sessionExpired:
      'Сеанс завершён. Войдите, чтобы продолжить с того же места.',
  },
  code: {
    title: 'Введите код',
    sentTo: 'Мы отправили 6 цифр на {{address}}. Код действует 10 минут.',
    label: 'Код для входа',
    resend: 'Отправить новый код',
    resendIn: 'Новый код через {{duration}}',
    resent: 'Новый код отправлен',
  },
  signUp: {
    title: 'Давайте знакомиться',
    username: 'Имя пользователя',
    usernameHint: 'От 3 до 30 символов: a–z, 0–9 и дефис',
    usernameChecking: 'Проверяем…',
    usernameAvailable: 'Ваша страница: {{address}}',
    displayName: 'Как вас зовут (необязательно)',
    language: 'Язык',
    consents: 'На ваше усмотрение',
    submit: 'Открыть карту',
  },
  consents: {
    location: {
      title: 'Геопозиция',
      description: 'Только пока приложение открыто и в поездке',
    },
    analytics: {
      title: 'Статистика посещений',
      description: 'Анонимно учитывать мои просмотры у компаний',
    },
    marketing: {
      title: 'Новости компаний',
      description: 'Уведомлять о новостях из моих подписок',
    },
  },
  errors: {
    invalid_email: 'Введите адрес вида name@example.com',
    invalid_phone: 'Введите номер с кодом страны, начиная с +',
    channel_unavailable: 'Вход по телефону недоступен. Войдите по почте.',
    delivery_failed: 'Не удалось отправить код. Повторите через минуту.',
    code_incorrect: 'Код не подошёл. Проверьте его и повторите.',
    code_expired: 'Этот код больше не действует. Запросите новый.',
    username_taken: 'Это имя уже занято',
    account_exists: 'У вас уже есть аккаунт. Повторите, чтобы открыть его.',
  },
};
