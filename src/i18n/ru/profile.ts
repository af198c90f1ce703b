export const profile = {
  points: 'Ваши баллы',
  pointsHint: '+5 за вход каждый день, +10 за поездку от 1 км',
  settings: {
    title: 'Настройки',
    general: 'Основное',
    privacy: 'Конфиденциальность',
    language: 'Язык',
    theme: 'Оформление',
    themes: { system: 'Как в телефоне', light: 'Светлое', dark: 'Тёмное' },
    units: 'Единицы',
    unitSystems: { metric: 'Километры', imperial: 'Мили' },
  },
  signOut: {
    action: 'Выйти',
    title: 'Выйти из аккаунта?',
    message: 'Вернуться можно в любой момент по новому коду.',
  },
};
