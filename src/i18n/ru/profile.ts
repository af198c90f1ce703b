export const profile = {
  myPage: 'Моя страница',
  groups: {
    travel: 'Места и поездки',
    activity: 'Мои дела',
    account: 'Аккаунт',
  },
  blocked: {
    title: 'Заблокированные',
    unblock: 'Разблокировать',
    unblockTitle: '{{name}}: снять блокировку?',
    unblockMessage:
      'Вы снова увидите страницы и записи друг друга и сможете переписываться.',
    empty: 'Вы никого не заблокировали',
    emptyMessage:
      'Заблокировать человека можно в меню его страницы или записи.',
  },
  sessions: {
    title: 'Устройства',
    current: 'Этот телефон',
    unknownDevice: 'Неизвестное устройство',
    lastActive: 'Активность: {{time}}',
    signedIn: 'Вход: {{date}}',
    end: 'Завершить сеанс',
    endTitle: 'Выйти на этом устройстве?',
    endOthers: 'Выйти на других устройствах',
    endOthersTitle: 'Выйти на всех других устройствах?',
    endMessage: 'Чтобы снова войти там, понадобится новый код.',
    hint: 'Если устройство вам незнакомо, завершите его сеанс.',
    noOthers: 'На других устройствах вход не выполнен.',
  },
  credits: {
    title: 'Источники',
    openStreetMap: '© участники OpenStreetMap, ODbL',
    geoNames: 'Города мира, CC BY 4.0',
    others:
      'Границы: Natural Earth. Названия языков и стран: Unicode CLDR. Шрифты: Inter и Noto Sans (SIL OFL). Значки: Ionicons, Maki и Temaki.',
  },
  settings: {
    title: 'Настройки',
    general: 'Основное',
    privacy: 'Конфиденциальность',
    language: 'Язык',
    theme: 'Оформление',
    themes: { system: 'Как в телефоне', light: 'Светлое', dark: 'Тёмное' },
    currency: 'Валюта',
    support: 'Поддержка',
    copySupportDetails: 'Данные для поддержки',
    units: 'Единицы',
    unitSystems: { metric: 'Километры', imperial: 'Мили' },
  },
  signOut: {
    action: 'Выйти',
    title: 'Выйти из аккаунта?',
    unsent_one:
      '{{count}} запись ещё не отправлена. Если выйти сейчас, она пропадёт.',
    unsent_few:
      '{{count}} записи ещё не отправлены. Если выйти сейчас, они пропадут.',
    unsent_many:
      '{{count}} записей ещё не отправлено. Если выйти сейчас, они пропадут.',
    unsent_other:
      '{{count}} записи ещё не отправлено. Если выйти сейчас, они пропадут.',
    message: 'Вернуться можно в любой момент по новому коду.',
  },
};
