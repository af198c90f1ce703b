export const explore = {
  nearMe: 'Near me',
  mapArea: 'Map area',
  chooseArea: 'Where to look',
  groups: 'Groups',
};
