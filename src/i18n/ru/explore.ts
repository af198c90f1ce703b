export const explore = {
  nearMe: 'Рядом',
  mapArea: 'По карте',
  chooseArea: 'Где искать',
  homes: 'Жильё',
  jobs: 'Работа',
  listings: 'Вещи',
  events: 'События',
  groups: 'Группы',
  courses: 'Курсы',
};
