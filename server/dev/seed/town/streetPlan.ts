import type { OsmTags } from '@okolo/map-core/osm';
import type { LatticePosition } from './lattice';
import type { Name } from './TownBuilder';

export interface StreetPlan {
  name?: Name;
  tags: OsmTags;
  /** One-way streets run in this direction. */
  path: LatticePosition[];
}

const PRIMARY = { highway: 'primary', maxspeed: '60', lanes: '4' };
const SECONDARY = { highway: 'secondary', maxspeed: '50' };
const TERTIARY = { highway: 'tertiary', maxspeed: '40' };
const RESIDENTIAL = { highway: 'residential', maxspeed: '30' };
const ONE_WAY = { ...RESIDENTIAL, oneway: 'yes', 'oneway:bicycle': 'no' };
const LANE = { highway: 'living_street', surface: 'sett' };
const PEDESTRIAN = { highway: 'pedestrian', surface: 'sett' };
const FOOTWAY = { highway: 'footway' };

function planStreet(
  tags: OsmTags,
  path: LatticePosition[],
  ...name: [] | Name
): StreetPlan {
  return { tags, path, name: name.length === 3 ? name : undefined };
}

export const ROUNDABOUT_POSITION: LatticePosition = [9, 0];

// prettier-ignore
export const STREET_PLANS: StreetPlan[] = [
  // Along the coast
  planStreet(SECONDARY, [[0, -9], [0, 9]], 'ზღვისპირა ბულვარი', 'Seaside Boulevard', 'Приморский бульвар'),
  planStreet(PRIMARY, [[5, -18], [5, 18]], 'რუსთაველის გამზირი', 'Rustaveli Avenue', 'проспект Руставели'),
  planStreet(SECONDARY, [[9, -9], [9, 9]], 'ჭავჭავაძის ქუჩა', 'Chavchavadze Street', 'улица Чавчавадзе'),
  planStreet(TERTIARY, [[13, -7], [13, 8]], 'ჩაის ქუჩა', 'Tea Street', 'Чайная улица'),
  planStreet(LANE, [[1, -8], [1, 0]], 'მეზღვაურთა ქუჩა', 'Sailors Street', 'Матросская улица'),
  planStreet(LANE, [[2, -9], [2, -5], [2.5, -4], [2, -3], [2, 0]], 'მეჭურჭლეთა ქუჩა', 'Potters Street', 'Гончарная улица'),
  planStreet(TERTIARY, [[2, 0], [2, 3]], 'პალმების ქუჩა', 'Palm Street', 'Пальмовая улица'),
  planStreet(PEDESTRIAN, [[3, -7], [3, -5], [3.5, -4], [3, -3], [3, 0]], 'ბაზრის ქუჩა', 'Market Street', 'Базарная улица'),
  planStreet(ONE_WAY, [[3, 0], [3, 3]], 'თეატრის ქუჩა', 'Theatre Street', 'Театральная улица'),
  planStreet(ONE_WAY, [[4, 3], [4, -9]], 'ბარათაშვილის ქუჩა', 'Baratashvili Street', 'улица Бараташвили'),
  planStreet(ONE_WAY, [[6, -9], [6, 3]], 'ფიროსმანის ქუჩა', 'Pirosmani Street', 'улица Пиросмани'),
  planStreet(ONE_WAY, [[7, 3], [7, -4]], 'ფოსტის ქუჩა', 'Post Street', 'Почтовая улица'),
  planStreet(RESIDENTIAL, [[7, -6], [7, -9]], 'ლიმონის ქუჩა', 'Lemon Street', 'Лимонная улица'),
  planStreet(RESIDENTIAL, [[8, -8], [8, 3]], 'სკოლის ქუჩა', 'School Street', 'Школьная улица'),
  planStreet(RESIDENTIAL, [[10, -8], [10, 3]], 'ვაზის ქუჩა', 'Vine Street', 'Виноградная улица'),
  planStreet(RESIDENTIAL, [[11, -7], [11, 1]], 'ბროწეულის ქუჩა', 'Pomegranate Street', 'Гранатовая улица'),
  planStreet(RESIDENTIAL, [[12, -7.75], [12, -1]], 'კაკლის ქუჩა', 'Walnut Street', 'Ореховая улица'),
  planStreet(RESIDENTIAL, [[14, -3], [14, 2]], 'ტყის ქუჩა', 'Forest Street', 'Лесная улица'),
  planStreet(RESIDENTIAL, [[1, 4], [1, 8]], 'მეთევზეთა ქუჩა', 'Fishermen Street', 'Рыбацкая улица'),
  planStreet(RESIDENTIAL, [[2, 4], [2, 9]], 'ღუზის ქუჩა', 'Anchor Street', 'Якорная улица'),
  planStreet(RESIDENTIAL, [[3, 5], [3, 9]], 'სპორტის ქუჩა', 'Sports Street', 'Спортивная улица'),
  planStreet(RESIDENTIAL, [[4, 4], [4, 8]], 'იალქნის ქუჩა', 'Sail Street', 'Парусная улица'),
  planStreet(RESIDENTIAL, [[6, 4], [6, 9]], 'ტაბიძის ქუჩა', 'Tabidze Street', 'улица Табидзе'),
  planStreet(RESIDENTIAL, [[7, 4], [7, 9.75]], 'ჭადრების ქუჩა', 'Plane Tree Street', 'Платановая улица'),
  planStreet(RESIDENTIAL, [[8, 5], [8, 9]], 'ლეღვის ქუჩა', 'Fig Street', 'Инжирная улица'),
  planStreet(RESIDENTIAL, [[10, 4], [10, 8.75]], 'წისქვილის ქუჩა', 'Mill Street', 'Мельничная улица'),
  planStreet(RESIDENTIAL, [[11.5, 4], [11.5, 8]], 'ტირიფის ქუჩა', 'Willow Street', 'Ивовая улица'),
  // Inland from the coast
  planStreet(PRIMARY, [[0, 0], [21, 0]], 'თამარ მეფის გამზირი', 'Queen Tamar Avenue', 'проспект Царицы Тамары'),
  planStreet(RESIDENTIAL, [[2, 1], [14, 1]], 'მზის ქუჩა', 'Sun Street', 'Солнечная улица'),
  planStreet(RESIDENTIAL, [[0, 2], [10, 2]], 'წერეთლის ქუჩა', 'Tsereteli Street', 'улица Церетели'),
  planStreet(TERTIARY, [[0, 3], [13, 3]], 'მარცხენა სანაპირო', 'Left Embankment', 'Левая набережная'),
  planStreet(TERTIARY, [[0, 4], [13, 4]], 'მარჯვენა სანაპირო', 'Right Embankment', 'Правая набережная'),
  planStreet(RESIDENTIAL, [[0, 5], [10, 5]], 'თოლიების ქუჩა', 'Seagull Street', 'улица Чаек'),
  planStreet(TERTIARY, [[0, 6], [14, 6]], 'სადგურის ქუჩა', 'Station Street', 'Вокзальная улица'),
  planStreet(RESIDENTIAL, [[1, 7], [13, 7]], 'ვაჟა-ფშაველას ქუჩა', 'Vazha-Pshavela Street', 'улица Важа-Пшавелы'),
  planStreet(RESIDENTIAL, [[0, 8], [13, 8]], 'ფიჭვების ქუჩა', 'Pine Street', 'Сосновая улица'),
  planStreet(SECONDARY, [[0, 9], [9, 9]], 'ჩრდილოეთის ქუჩა', 'North Street', 'Северная улица'),
  planStreet(RESIDENTIAL, [[0, -1], [14, -1]], 'ორბელიანის ქუჩა', 'Orbeliani Street', 'улица Орбелиани'),
  planStreet(LANE, [[0, -2], [2, -2], [3, -1.5], [4, -2], [5, -2]], 'აბანოს ქუჩა', 'Bathhouse Street', 'Банная улица'),
  planStreet(RESIDENTIAL, [[5, -2], [14.75, -2]], 'ბაღის ქუჩა', 'Garden Street', 'Садовая улица'),
  planStreet(LANE, [[1, -3], [3, -3], [4, -3.5]], 'აივნების ქუჩა', 'Balcony Street', 'Балконная улица'),
  planStreet(RESIDENTIAL, [[5, -3], [14, -3]], 'მანდარინის ქუჩა', 'Tangerine Street', 'Мандариновая улица'),
  planStreet(LANE, [[0, -4], [2.5, -4], [3.5, -4], [4, -4.5], [5, -4]], 'ციხის ქუჩა', 'Fortress Street', 'Крепостная улица'),
  planStreet(TERTIARY, [[5, -4], [13, -4]], 'ფალიაშვილის ქუჩა', 'Paliashvili Street', 'улица Палиашвили'),
  planStreet(LANE, [[1, -5.5], [2, -5], [3, -5], [4, -5.5]], 'მჭედლების ქუჩა', 'Blacksmiths Street', 'Кузнечная улица'),
  planStreet(RESIDENTIAL, [[8, -5], [13.75, -5]], 'დაფნის ქუჩა', 'Laurel Street', 'Лавровая улица'),
  planStreet(RESIDENTIAL, [[0, -6], [13, -6]], 'შუქურის ქუჩა', 'Lighthouse Street', 'Маячная улица'),
  planStreet(RESIDENTIAL, [[0, -7], [13, -7]], 'ზეთისხილის ქუჩა', 'Olive Street', 'Оливковая улица'),
  planStreet(RESIDENTIAL, [[1, -8], [10, -8]], 'კვიპაროსების ქუჩა', 'Cypress Street', 'Кипарисовая улица'),
  planStreet(SECONDARY, [[0, -9], [9, -9]], 'სამხრეთის ქუჩა', 'South Street', 'Южная улица'),
  // Diagonals, alleys and paths
  planStreet(TERTIARY, [[5, -4], [8, -1]], 'ძველი გზა', 'Old Road', 'Старая дорога'),
  planStreet(PEDESTRIAN, [[1, -2.5], [2, -2.5], [3, -2.25]], 'კატების შესახვევი', 'Cat Lane', 'Кошачий переулок'),
  planStreet(PEDESTRIAN, [[1.5, -4], [1.5, -3]], 'ჭის შესახვევი', 'Well Lane', 'Колодезный переулок'),
  planStreet(PEDESTRIAN, [[3, -2.75], [4, -2.5]], 'თონის შესახვევი', 'Bakers Lane', 'Пекарский переулок'),
  planStreet(PEDESTRIAN, [[1, -4.5], [2.25, -4.5], [3.25, -4.5]], 'ვიწრო შესახვევი', 'Narrow Lane', 'Узкий переулок'),
  planStreet({ highway: 'unclassified', surface: 'gravel' }, [[13, -6], [15, -6.5], [15.5, -5], [17, -5.5], [17.5, -4.5]], 'მთის გზა', 'Hill Road', 'Горная дорога'),
  planStreet({ highway: 'cycleway', foot: 'designated' }, [[0, -7], [-0.25, -7], [-0.25, 2.75], [0, 2.75]], 'პრომენადი', 'Promenade', 'Променад'),
  planStreet({ ...FOOTWAY, bridge: 'yes' }, [[0, 0], [-0.25, 0], [-2.25, 0]], 'ნავმისადგომი', 'The Pier', 'Пирс'),
  planStreet(FOOTWAY, [[0, -4], [-0.25, -4]]),
  planStreet(FOOTWAY, [[2, 3], [2, 4]]),
  planStreet(FOOTWAY, [[0, 1], [2, 1]]),
  planStreet(FOOTWAY, [[0, 0.25], [1, 1], [2, 0.25]]),
  planStreet(FOOTWAY, [[4, 0], [5, 1]]),
  planStreet(FOOTWAY, [[10, 2], [10.5, 1.35], [12.5, 1.35], [13, 2], [12.5, 2.7], [10.5, 2.7], [10, 2]]),
  planStreet(FOOTWAY, [[6, -6], [7, -5], [8, -5]]),
];
