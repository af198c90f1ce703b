export const explore = {
  nearMe: 'Near me',
  mapArea: 'Map area',
  chooseArea: 'Where to look',
  homes: 'Homes',
  jobs: 'Jobs',
  listings: 'Listings',
  events: 'Events',
  groups: 'Groups',
  courses: 'Courses',
};
