import type { OsmTags } from '@okolo/map-core/osm';
import { addTenant, type Building } from './buildings';
import { getLatticePoint, type LatticePosition } from './lattice';
import { createNameTags, type Name, type TownBuilder } from './TownBuilder';

type Landmark = [LatticePosition, Name, OsmTags];

// prettier-ignore
const INDOOR_LANDMARKS: Landmark[] = [
  [[3.8, 0.6], ['კაფე ტალღა', 'Wave Cafe', 'Кафе «Волна»'], { amenity: 'cafe', cuisine: 'coffee_shop', opening_hours: 'Mo-Su 08:00-23:00', phone: '+995 422 00 01 01', website: 'https://wave.example', wheelchair: 'yes', internet_access: 'wlan', outdoor_seating: 'yes' }],
  [[0.2, -1.5], ['სასტუმრო მაგნოლია', 'Magnolia Hotel', 'Отель «Магнолия»'], { tourism: 'hotel', stars: '4', phone: '+995 422 00 01 02', website: 'https://magnolia.example' }],
  [[2.8, -2.8], ['ბებიას თონე', "Grandma's Bakery", 'Бабушкина пекарня'], { shop: 'bakery', opening_hours: 'Mo-Sa 07:00-19:00' }],
  [[5.2, 0.5], ['მზიანის მერია', 'Mziani Town Hall', 'Мэрия Мзиани'], { amenity: 'townhall', opening_hours: 'Mo-Fr 09:00-13:00,14:00-18:00', start_date: '1912', architect: 'Simon Lazeli' }],
  [[3.2, 1.5], ['დრამატული თეატრი', 'Drama Theatre', 'Драматический театр'], { amenity: 'theatre', start_date: '1926', architect: 'Elene Zghvauri' }],
  [[1.2, -3.5], ['ზღვის მუზეუმი', 'Museum of the Sea', 'Музей моря'], { tourism: 'museum', opening_hours: 'Tu-Su 10:00-18:00', website: 'https://sea-museum.example', start_date: '1898', 'description:en': 'A former customs house with ship models, sea charts and the bell of the first steamer to call here.', 'description:ru': 'Бывшая таможня: модели кораблей, морские карты и колокол первого зашедшего сюда парохода.' }],
  [[3.2, -4.7], ['წმინდა ნიკოლოზის ეკლესია', 'Saint Nicholas Church', 'Церковь Святого Николая'], { amenity: 'place_of_worship', religion: 'christian', start_date: '1865', height: '27', opening_hours: 'sunrise-sunset' }],
  [[2, -4.3], ['ძველი ციხე', 'Old Fortress', 'Старая крепость'], { historic: 'castle', start_date: '1547', 'description:en': 'The stone fort around which the town grew.', 'description:ru': 'Каменная крепость, вокруг которой вырос город.' }],
  [[3.2, -1.3], ['ცენტრალური ბაზარი', 'Central Market', 'Центральный рынок'], { amenity: 'marketplace', opening_hours: 'Tu-Su 07:00-17:00' }],
  [[9.3, -4.2], ['საქალაქო საავადმყოფო', 'Town Hospital', 'Городская больница'], { amenity: 'hospital', opening_hours: '24/7' }],
  [[12.8, 6.2], ['ავტოსადგური', 'Bus Station', 'Автовокзал'], { amenity: 'bus_station' }],
  [[7.2, 1.2], ['ფოსტა', 'Post Office', 'Почта'], { amenity: 'post_office', opening_hours: 'Mo-Fr 09:00-17:00; Sa 10:00-14:00' }],
  [[6.2, 2.2], ['საჯარო ბიბლიოთეკა', 'Public Library', 'Публичная библиотека'], { amenity: 'library', opening_hours: 'Mo-Sa 10:00-19:00' }],
  [[8.2, -2.5], ['პირველი სკოლა', 'School No. 1', 'Школа № 1'], { amenity: 'school' }],
  [[5.2, -1.5], ['კინო აპოლო', 'Apollo Cinema', 'Кинотеатр «Аполло»'], { amenity: 'cinema' }],
  [[5.2, 5.5], ['პოლიცია', 'Police Station', 'Полиция'], { amenity: 'police', opening_hours: '24/7' }],
  [[5.2, -8.7], ['ბენზინგასამართი სამხრეთი', 'South Fuel', 'АЗС «Южная»'], { amenity: 'fuel', opening_hours: '24/7' }],
  [[13.5, 0.2], ['ბენზინგასამართი აღმოსავლეთი', 'East Fuel', 'АЗС «Восточная»'], { amenity: 'fuel', opening_hours: '24/7' }],
];

// prettier-ignore
const OUTDOOR_LANDMARKS: Landmark[] = [
  [[-0.6, -8.5], ['მზიანის შუქურა', 'Mziani Lighthouse', 'Маяк Мзиани'], { man_made: 'lighthouse', start_date: '1882', height: '21' }],
  [[-2.2, 0.02], ['მზის ჩასვლის გადასახედი', 'Sunset Point', 'Смотровая «Закат»'], { tourism: 'viewpoint', 'contact:webcam': 'https://pier.example/live.m3u8' }],
  [[17.55, -4.45], ['არწივის გადასახედი', 'Eagle View', 'Орлиная смотровая'], { tourism: 'viewpoint', ele: '214' }],
  [[0.6, 0.35], ['მეთევზის ძეგლი', 'Fisherman Monument', 'Памятник рыбаку'], { historic: 'monument', start_date: '1974', 'inscription:en': 'To those who went to sea, and to those who waited.', 'inscription:ru': 'Тем, кто ушёл в море, и тем, кто ждал.' }],
  [[4.3, 0.7], ['მზის შადრევანი', 'Sun Fountain', 'Фонтан «Солнце»'], { amenity: 'fountain' }],
  [[-0.4, 3.1], ['იახტკლუბი', 'Yacht Club', 'Яхт-клуб'], { leisure: 'marina' }],
];

/** The places with fixed names, to which other sample data refers. */
export function addLandmarks(
  town: TownBuilder,
  vacantBuildings: Building[],
): void {
  for (const [position, name, tags] of INDOOR_LANDMARKS) {
    addTenant(town, vacantBuildings, getLatticePoint(position), {
      ...tags,
      ...createNameTags(name),
    });
  }
  for (const [position, name, tags] of OUTDOOR_LANDMARKS) {
    town.addNode(getLatticePoint(position), {
      ...tags,
      ...createNameTags(name),
    });
  }
}
