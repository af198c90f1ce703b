export const explore = {
  nearMe: 'Рядом',
  mapArea: 'По карте',
  chooseArea: 'Где искать',
  groups: 'Группы',
};
