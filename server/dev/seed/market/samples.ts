import type {
  ListingInput,
  ListingStatus,
} from '../../../src/features/listings/schemas';
import type { ResumeInput } from '../../../src/features/jobs/resumeSchemas';
import type { VacancyInput } from '../../../src/features/jobs/vacancySchemas';
import type { SceneName } from '../illustrations';

interface SampleListing
  extends
    Pick<ListingInput, 'title' | 'description'>,
    Partial<Pick<ListingInput, 'rentPeriod' | 'roomCount' | 'areaM2'>> {
  seller: string;
  /** Amount and currency. */
  price: [string, string];
  /** Metres east and north of the town centre. */
  offsetM: [number, number];
  photos: SceneName[];
  status?: ListingStatus;
}

// prettier-ignore
export const SAMPLE_HOMES: SampleListing[] = [
  { seller: 'mariam', title: 'Sunny flat by Sun Square', price: ['650', 'EUR'], rentPeriod: 'month', roomCount: 2, areaM2: 58, offsetM: [110, -120], photos: ['livingRoom', 'bedroom', 'street'], description: 'Third floor, with a balcony over the courtyard. Furnished, with fast internet and gas heating. Cats are welcome.' },
  { seller: 'davit', title: 'Studio near the beach', price: ['1200', 'GEL'], rentPeriod: 'month', roomCount: 1, areaM2: 34, offsetM: [-330, 150], photos: ['bedroom', 'beach'], description: 'Quiet street, four minutes from the water. From six months.' },
  { seller: 'keti', title: 'Family flat with a terrace', price: ['89000', 'USD'], roomCount: 4, areaM2: 112, offsetM: [320, 140], photos: ['livingRoom', 'mountains'], description: 'Renovated last year. The school and the market are around the corner.' },
  { seller: 'oleg', title: 'Комната с видом на море', price: ['70', 'GEL'], rentPeriod: 'day', roomCount: 1, areaM2: 20, offsetM: [-400, -330], photos: ['bedroom', 'sunset'], description: 'Отдельный вход, своя душевая. Велосипед дам бесплатно.' },
  { seller: 'levan', title: 'Stone house with a garden', price: ['1900', 'GEL'], rentPeriod: 'month', roomCount: 3, areaM2: 95, offsetM: [290, -480], photos: ['livingRoom'], status: 'reserved', description: 'Fig trees, a wood stove and room to park.' },
];

// prettier-ignore
export const SAMPLE_ITEMS: SampleListing[] = [
  { seller: 'oleg', title: 'City bicycle, 7 gears', price: ['120.50', 'EUR'], offsetM: [-150, 90], photos: ['bicycle'], description: 'New chain and brake pads. Fits riders from 165 to 180 cm. Come and try it on the boulevard.' },
  { seller: 'davit', title: 'Acoustic guitar with a case', price: ['340', 'GEL'], offsetM: [180, 210], photos: ['guitar'], description: 'Solid spruce top, fresh strings.' },
  { seller: 'nino', title: 'Reading armchair', price: ['180', 'GEL'], offsetM: [90, -260], photos: ['armchair'], status: 'reserved', description: 'Reupholstered in spring. You collect it.' },
  { seller: 'oleg', title: 'Велосипед напрокат', price: ['15', 'GEL'], rentPeriod: 'day', offsetM: [-390, -300], photos: ['bicycle'], description: 'Шлем и замок включены.' },
  { seller: 'levan', title: 'Two-person tent', price: ['20', 'GEL'], rentPeriod: 'day', offsetM: [420, -90], photos: ['mountains'], description: 'Weighs 1.9 kg and stays dry in a storm.' },
  { seller: 'nino', title: 'Box of paperbacks', price: ['25', 'GEL'], offsetM: [90, -260], photos: [], description: 'Thirty novels in English.' },
];

interface SampleVacancy
  extends
    Pick<VacancyInput, 'title' | 'description' | 'employmentType' | 'salary'>,
    Partial<Pick<VacancyInput, 'status'>> {
  businessName: string;
  /** By default the vacancy is at the business. */
  offsetM?: [number, number];
}

// prettier-ignore
export const SAMPLE_VACANCIES: SampleVacancy[] = [
  { businessName: 'Wave Cafe', title: 'Barista', employmentType: 'fullTime', salary: { minimum: '1400', maximum: '1800', currency: 'GEL', period: 'month' }, description: 'Morning shifts, five days a week. We roast our own beans and will teach you the rest.\n\nTips are shared, and breakfast is on us.' },
  { businessName: 'Wave Cafe', title: 'Beach kiosk assistant', employmentType: 'temporary', offsetM: [-480, 60], salary: { minimum: '60', maximum: null, currency: 'GEL', period: 'day' }, description: 'Weekends until October.' },
  { businessName: 'Wave Cafe', title: 'Pastry cook', employmentType: 'partTime', status: 'closed', salary: { minimum: '12', maximum: '15', currency: 'GEL', period: 'hour' }, description: 'Three mornings a week.' },
  { businessName: 'Magnolia Hotel', title: 'Night receptionist', employmentType: 'fullTime', salary: { minimum: '600', maximum: '750', currency: 'USD', period: 'month' }, description: 'Two nights on, two off. English is required.' },
  { businessName: 'Magnolia Hotel', title: 'Graphic designer', employmentType: 'partTime', offsetM: [260, -150], salary: { minimum: null, maximum: null, currency: 'GEL', period: 'month' }, description: 'Menus, signs and our summer campaign.' },
];

// prettier-ignore
export const SAMPLE_RESUMES: Record<string, Partial<ResumeInput>> = {
  daria: {
    title: 'Графический дизайнер', summary: 'Делаю фирменный стиль для кафе и небольших отелей: от вывески до меню.',
    skills: ['Figma', 'Branding', 'Иллюстрация', 'Типографика'], phone: '+995 555 01 01 01', email: 'daria@okolo.test', contactVisibility: 'employers',
    experience: [{ role: 'Ведущий дизайнер', employer: 'Студия «Парус»', startYear: 2022, endYear: 2026 }, { role: 'Дизайнер', employer: 'Типография «Лист»', startYear: 2019, endYear: 2022 }],
  },
  davit: {
    title: 'Sound engineer', summary: 'Live sound for concerts and weddings, with my own equipment.', isSpecialist: true,
    skills: ['Live sound', 'Recording', 'Lighting'], phone: '+995 555 02 02 02', contactVisibility: 'everyone',
    experience: [{ role: 'Sound engineer', employer: 'Summer Theatre', startYear: 2018, endYear: null }],
  },
  keti: { title: 'Georgian teacher', summary: 'Lessons for adults, from the alphabet up.', isSpecialist: true, skills: ['Georgian', 'English', 'Translation'] },
  emma: { title: 'Barista', skills: ['Espresso', 'Latte art', 'English', 'Swedish'], experience: [{ role: 'Barista', employer: 'Station Coffee', startYear: 2023, endYear: 2026 }] },
};
