import { offsetPoint } from '@okolo/map-core/geo';

/** In Georgia, away from any world city. */
export const CENTER = { lat: 41.95, lng: 42.6 };
/** In Armenia. */
export const FOREIGN_CENTER = { lat: 40.4, lng: 44.1 };

type Tags = Record<string, string>;

export function createFixture() {
  const nodes: { id: number; lat: number; lng: number; tags?: Tags }[] = [];
  const ways: { id: number; nodeIds: number[]; tags: Tags }[] = [];
  const addNode = (
    eastM: number,
    northM: number,
    tags?: Tags,
    origin = CENTER,
  ) =>
    nodes.push({
      id: nodes.length + 1,
      ...offsetPoint(origin, eastM, northM),
      tags,
    });
  const addStreet = (northM: number, tags: Tags) =>
    ways.push({
      id: ways.length + 1,
      nodeIds: [addNode(-400, northM), addNode(400, northM)],
      tags: { highway: 'residential', ...tags },
    });
  const addAddress = (
    eastM: number,
    northM: number,
    street: string,
    houseNumber: string,
  ) =>
    addNode(eastM, northM, {
      'addr:street': street,
      'addr:housenumber': houseNumber,
    });

  addNode(0, 0, { amenity: 'cafe', name: 'კანი' });
  addNode(0, 60, { place: 'town', name: 'ზღვისპირი', 'name:en': 'Seaview' });
  addNode(0, 18_100, { place: 'village', name: 'Northfield' });
  addNode(900, 900, { place: 'suburb', name: 'Weavers Quarter' });
  addNode(100, 0, { amenity: 'fountain', name: 'Питьевой фонтан' });
  addNode(150, 0, {
    amenity: 'restaurant',
    name: 'Ёлки-Палки',
    cuisine: 'russian',
  });
  addNode(200, 0, {
    amenity: 'restaurant',
    name: 'L’Étoile d’Or',
    old_name: 'Red October',
    cuisine: 'pizza',
  });
  addNode(250, 0, {
    tourism: 'hotel',
    name: 'Sheraton',
    'name:de': 'Gasthaus Meerblick',
  });
  addNode(300, 0, { amenity: 'fast_food', name: "McDonald's" });
  addNode(350, 0, { amenity: 'place_of_worship', name: 'วัดพระสิงห์วรมหาวิหาร' });
  addNode(400, 0, { amenity: 'place_of_worship', name: '大山阿夫利神社' });
  addNode(450, 0, { amenity: 'cafe', name: 'קפה שלום' });
  addNode(500, 0, { amenity: 'fuel', name: 'West Gate', brand: 'Wissol' });
  addNode(550, 0, { shop: 'clothes', name: 'H&M' });
  addNode(600, 0, { amenity: 'pharmacy', opening_hours: '20:00-23:00' });
  addNode(1500, 0, {
    amenity: 'pharmacy',
    name: 'Aversi',
    opening_hours: '24/7',
  });
  addNode(50, 18_050, { amenity: 'pharmacy', name: 'Hillside Remedies' });
  addNode(-500, 0, { shop: 'bakery', name: 'Sunrise Bakery' });
  addNode(0, 0, { shop: 'bakery', name: 'Sunrise Bakery' }, FOREIGN_CENTER);

  addNode(700, 0, {
    tourism: 'information',
    information: 'route_marker',
    name: 'Ridge Trail',
  });

  addStreet(18_000, { name: 'Garden Street' });
  addStreet(210, { name: 'Garden Street' });
  addStreet(-600, {
    name: 'რუსთაველის გამზირი',
    'name:en': 'Rustaveli Avenue',
    'name:ru': 'проспект Руставели',
  });
  addStreet(-1200, { name: 'Hauptstraße' });
  addAddress(-200, 230, 'Garden Street', '12');
  addAddress(-100, 230, 'Garden Street', '12a');
  addAddress(100, 230, 'Garden Street', '120');
  addAddress(0, 18_020, 'Garden Street', '12');
  addAddress(100, -620, 'რუსთაველის გამზირი', '5');
  addAddress(100, -1220, 'Hauptstraße', '7');
  return { nodes, ways, relations: [] };
}
