import type { OsmTags } from '@okolo/map-core/osm';
import { addTenant, type Building } from './buildings';
import { getLatticePoint, type LatticePosition } from './lattice';
import { createNameTags, type Name, type TownBuilder } from './TownBuilder';

const SHOP_HOURS = [
  'Mo-Sa 10:00-20:00',
  'Mo-Su 09:00-21:00',
  'Mo-Fr 09:00-18:00; Sa 10:00-15:00',
];
const DINING_HOURS = [
  'Mo-Su 08:00-22:00',
  'Mo-Su 11:00-23:00',
  'Tu-Su 12:00-15:00,18:00-23:30',
];
const NIGHT_HOURS = ['Mo-Su 18:00-02:00', 'Th-Su 19:00-03:00'];
const LONG_HOURS = ['24/7', 'Mo-Su 08:00-23:00'];
const UNTRANSLATED_SHARE = 0.14;

// prettier-ignore
const BUSINESS_TYPES: [count: number, noun: Name, tags: OsmTags, hours: string[]][] = [
  [34, ['კაფე', 'Cafe', 'Кафе'], { amenity: 'cafe', cuisine: 'coffee_shop' }, DINING_HOURS],
  [24, ['რესტორანი', 'Restaurant', 'Ресторан'], { amenity: 'restaurant', cuisine: 'georgian;seafood' }, DINING_HOURS],
  [8, ['სახინკლე', 'Khinkali House', 'Хинкальная'], { amenity: 'restaurant', cuisine: 'georgian' }, DINING_HOURS],
  [8, ['პიცერია', 'Pizzeria', 'Пиццерия'], { amenity: 'fast_food', cuisine: 'pizza' }, DINING_HOURS],
  [12, ['ბარი', 'Bar', 'Бар'], { amenity: 'bar' }, NIGHT_HOURS],
  [14, ['საცხობი', 'Bakery', 'Пекарня'], { shop: 'bakery' }, SHOP_HOURS],
  [18, ['სასტუმრო', 'Hotel', 'Отель'], { tourism: 'hotel' }, ['24/7']],
  [20, ['საოჯახო სასტუმრო', 'Guest House', 'Гостевой дом'], { tourism: 'guest_house' }, ['24/7']],
  [14, ['აფთიაქი', 'Pharmacy', 'Аптека'], { amenity: 'pharmacy' }, LONG_HOURS],
  [5, ['კლინიკა', 'Clinic', 'Клиника'], { amenity: 'clinic' }, SHOP_HOURS],
  [8, ['სუპერმარკეტი', 'Supermarket', 'Супермаркет'], { shop: 'supermarket' }, LONG_HOURS],
  [22, ['მაღაზია', 'Grocery', 'Магазин'], { shop: 'convenience' }, LONG_HOURS],
  [9, ['ღვინის მაღაზია', 'Wine Shop', 'Винный магазин'], { shop: 'wine' }, SHOP_HOURS],
  [10, ['ბუტიკი', 'Boutique', 'Бутик'], { shop: 'clothes' }, SHOP_HOURS],
  [8, ['სუვენირები', 'Gifts', 'Сувениры'], { shop: 'gift' }, SHOP_HOURS],
  [5, ['ყვავილები', 'Flowers', 'Цветы'], { shop: 'florist' }, SHOP_HOURS],
  [4, ['წიგნები', 'Books', 'Книжный'], { shop: 'books' }, SHOP_HOURS],
  [10, ['სალონი', 'Salon', 'Салон'], { shop: 'hairdresser' }, SHOP_HOURS],
  [6, ['ბანკი', 'Bank', 'Банк'], { amenity: 'bank' }, ['Mo-Fr 09:30-17:30']],
  [6, ['გალერეა', 'Gallery', 'Галерея'], { tourism: 'gallery' }, SHOP_HOURS],
  [5, ['ფიტნესი', 'Fitness', 'Фитнес'], { leisure: 'fitness_centre' }, LONG_HOURS],
  [4, ['სპა', 'Spa', 'Спа'], { amenity: 'spa' }, SHOP_HOURS],
  [5, ['საბავშვო ბაღი', 'Kindergarten', 'Детский сад'], { amenity: 'kindergarten' }, ['Mo-Fr 08:30-18:00']],
  [5, ['ავტოსერვისი', 'Garage', 'Автосервис'], { shop: 'car_repair' }, SHOP_HOURS],
  [4, ['ველოსიპედები', 'Bikes', 'Веломагазин'], { shop: 'bicycle' }, SHOP_HOURS],
];

// prettier-ignore
const PROPER_NAMES: Name[] = [
  ['თოლია', 'Seagull', 'Чайка'], ['დელფინი', 'Dolphin', 'Дельфин'], ['ნიჟარა', 'Seashell', 'Ракушка'], ['ღუზა', 'Anchor', 'Якорь'],
  ['იალქანი', 'Sail', 'Парус'], ['ნიავი', 'Breeze', 'Бриз'], ['მარგალიტი', 'Pearl', 'Жемчужина'], ['ჰორიზონტი', 'Horizon', 'Горизонт'],
  ['ბროწეული', 'Pomegranate', 'Гранат'], ['ლეღვი', 'Fig', 'Инжир'], ['მანდარინი', 'Tangerine', 'Мандарин'], ['ატამი', 'Peach', 'Персик'],
  ['კომში', 'Quince', 'Айва'], ['ნუში', 'Almond', 'Миндаль'], ['დაფნა', 'Laurel', 'Лавр'], ['კამელია', 'Camellia', 'Камелия'],
  ['მიმოზა', 'Mimosa', 'Мимоза'], ['ია', 'Violet', 'Фиалка'], ['ჭადარი', 'Plane Tree', 'Платан'], ['ვაზი', 'Vine', 'Лоза'],
  ['აივანი', 'Balcony', 'Балкон'], ['ეზო', 'Courtyard', 'Дворик'], ['ფარანი', 'Lantern', 'Фонарь'], ['ქვევრი', 'Qvevri', 'Квеври'],
  ['მერცხალი', 'Swallow', 'Ласточка'], ['ირემი', 'Deer', 'Олень'], ['ცისარტყელა', 'Rainbow', 'Радуга'], ['მთვარე', 'Moon', 'Луна'],
  ['ვარსკვლავი', 'Star', 'Звезда'], ['განთიადი', 'Dawn', 'Рассвет'], ['გაზაფხული', 'Spring', 'Весна'], ['იმედი', 'Hope', 'Надежда'],
  ['მედეა', 'Medea', 'Медея'], ['არგო', 'Argo', 'Арго'], ['კოლხეთი', 'Colchis', 'Колхида'], ['სულიკო', 'Suliko', 'Сулико'],
  ['მეგობრები', 'Friends', 'Друзья'], ['თაფლი', 'Honey', 'Мёд'], ['ქარვა', 'Amber', 'Янтарь'], ['წყარო', 'Fountain', 'Родник'],
  ['ლაგუნა', 'Lagoon', 'Лагуна'],
];

/** Where businesses gather, and how many blocks they spread. */
// prettier-ignore
const HUBS: [LatticePosition, spread: number][] = [[[5, 0], 3], [[2.6, -3], 2.5], [[0.5, -2], 4], [[7, 0], 4], [[4, 6], 4], [[10, -3], 5], [[9, 6], 4]];

export function addBusinesses(
  town: TownBuilder,
  vacantBuildings: Building[],
): void {
  for (const [
    typeIndex,
    [count, noun, tags, hours],
  ] of BUSINESS_TYPES.entries()) {
    for (let index = 0; index < count; index++) {
      const [local, en, ru] =
        PROPER_NAMES[(typeIndex * 7 + index) % PROPER_NAMES.length];
      const name: Name = [
        `${noun[0]} ${local}`,
        `${en} ${noun[1]}`,
        `${noun[2]} «${ru}»`,
      ];
      const [[column, row], spread] = town.selectRandom(HUBS);
      const getOffset = (): number =>
        (town.getRandom() - town.getRandom()) * spread;
      addTenant(
        town,
        vacantBuildings,
        getLatticePoint([column + getOffset(), row + getOffset()]),
        {
          ...tags,
          ...(town.getRandom() < UNTRANSLATED_SHARE
            ? { name: name[0] }
            : createNameTags(name)),
          opening_hours: town.selectRandom(hours),
          phone: `+995 422 00 ${10 + typeIndex} ${10 + index}`,
        },
      );
    }
  }
}
