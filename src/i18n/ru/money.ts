export const money = {
  currency: 'Валюта',
  searchCurrency: 'Название или код',
  noCurrency: 'Такой валюты нет',
  amountProblems: {
    empty: 'Укажите сумму',
    invalid: 'Введите число, например 120,50',
    ambiguous: 'Тысячи или дробь? Напишите так: 1200 или 1,20',
    tooPrecise: 'Не больше двух знаков после запятой',
    notPositive: 'Сумма должна быть больше 0',
    tooLarge: 'Слишком большая сумма',
  },
};
