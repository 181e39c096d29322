import type { CurrencyCode } from '@eightcount/domain/currencies';
import type { DemoUser } from './accounts.ts';

export interface DemoInstructor extends DemoUser {
  studioName: string | null;
  currency: CurrencyCode;
  languages: string[];
  bio: string;
  windows: { weekdays: number[]; startLocal: string; endLocal: string }[];
}

export const DEMO_INSTRUCTORS: DemoInstructor[] = [
  {
    email: 'lucia@eightcount.test',
    displayName: 'Lucía Reyes',
    timeZone: 'America/New_York',
    avatarName: 'avatar-01',
    studioName: 'Casa Clave Studio',
    currency: 'USD',
    languages: ['en', 'es'],
    bio: 'Bronx-born, twelve years on stage. I teach you to hear the music first. Your feet will follow.',
    windows: [
      { weekdays: [1], startLocal: '12:00', endLocal: '14:00' },
      { weekdays: [1], startLocal: '18:00', endLocal: '20:00' },
      { weekdays: [3, 5], startLocal: '12:00', endLocal: '15:00' },
      { weekdays: [6], startLocal: '10:00', endLocal: '13:00' },
    ],
  },
  {
    email: 'marcus@eightcount.test',
    displayName: 'Marcus Bell',
    timeZone: 'Europe/London',
    avatarName: 'avatar-02',
    studioName: null,
    currency: 'GBP',
    languages: ['en'],
    bio: 'I grew up battling in south London and have toured with three crews. Lessons are loud, friendly and built around the songs you already love.',
    windows: [
      { weekdays: [2, 4], startLocal: '17:00', endLocal: '21:00' },
      { weekdays: [0], startLocal: '11:00', endLocal: '15:00' },
    ],
  },
  {
    email: 'mateo@eightcount.test',
    displayName: 'Mateo Ferrari',
    timeZone: 'America/Argentina/Buenos_Aires',
    avatarName: 'avatar-08',
    studioName: null,
    currency: 'USD',
    languages: ['es', 'en', 'it'],
    bio: 'Forty years in the milongas of San Telmo. Tango is a walk before it is anything else, so that is where we begin.',
    windows: [
      { weekdays: [2, 5], startLocal: '14:00', endLocal: '18:00' },
      { weekdays: [6], startLocal: '09:00', endLocal: '12:00' },
    ],
  },
  {
    email: 'yuna@eightcount.test',
    displayName: 'Yuna Park',
    timeZone: 'Asia/Seoul',
    avatarName: 'avatar-03',
    studioName: 'Studio Plié',
    currency: 'USD',
    languages: ['ko', 'en'],
    bio: 'Former soloist, now teaching adults who think they started too late. You didn’t. Expect precise corrections, kindly given.',
    windows: [
      { weekdays: [1, 3, 4], startLocal: '18:00', endLocal: '22:00' },
      { weekdays: [6], startLocal: '16:00', endLocal: '20:00' },
    ],
  },
  {
    email: 'amara@eightcount.test',
    displayName: 'Amara Okafor',
    timeZone: 'Africa/Lagos',
    avatarName: 'avatar-05',
    studioName: null,
    currency: 'USD',
    languages: ['en'],
    bio: 'Choreographer for music videos in Lagos. I break every move down until it clicks, then we turn the music up.',
    windows: [
      { weekdays: [1, 3], startLocal: '16:00', endLocal: '20:00' },
      { weekdays: [6], startLocal: '10:00', endLocal: '14:00' },
    ],
  },
  {
    email: 'leo@eightcount.test',
    displayName: 'Leo Martin',
    timeZone: 'Europe/Paris',
    avatarName: 'avatar-12',
    studioName: null,
    currency: 'EUR',
    languages: ['fr', 'en'],
    bio: 'Eight seasons in musical theatre, from Paris to the West End. I coach auditions as happily as first steps.',
    windows: [
      { weekdays: [2, 3, 5], startLocal: '10:00', endLocal: '13:00' },
      { weekdays: [4], startLocal: '18:00', endLocal: '21:00' },
    ],
  },
  {
    email: 'priya@eightcount.test',
    displayName: 'Priya Nair',
    timeZone: 'Asia/Kolkata',
    avatarName: 'avatar-07',
    studioName: 'Taal Academy',
    currency: 'USD',
    languages: ['en', 'hi'],
    bio: 'Trained in Bharatanatyam from the age of six, and on film sets since twenty. Weddings are my speciality.',
    windows: [
      { weekdays: [1, 2, 4], startLocal: '18:30', endLocal: '21:30' },
      { weekdays: [0], startLocal: '09:00', endLocal: '12:00' },
    ],
  },
  {
    email: 'rafael@eightcount.test',
    displayName: 'Rafael Costa',
    timeZone: 'America/Sao_Paulo',
    avatarName: 'avatar-04',
    studioName: null,
    currency: 'USD',
    languages: ['pt', 'en', 'es'],
    bio: 'From Recife, teaching in São Paulo. If you can walk across your kitchen, I can have you dancing across it by Friday.',
    windows: [
      { weekdays: [1, 3, 5], startLocal: '08:00', endLocal: '11:00' },
      { weekdays: [2, 4], startLocal: '15:00', endLocal: '19:00' },
    ],
  },
  {
    email: 'kenji@eightcount.test',
    displayName: 'Kenji Mori',
    timeZone: 'Asia/Tokyo',
    avatarName: 'avatar-10',
    studioName: null,
    currency: 'JPY',
    languages: ['ja', 'en'],
    bio: 'B-boy and physiotherapist. We build strength and technique in the right order, so your wrists last as long as your enthusiasm.',
    windows: [
      { weekdays: [2, 4, 5], startLocal: '19:00', endLocal: '23:00' },
      { weekdays: [0], startLocal: '09:00', endLocal: '12:00' },
    ],
  },
  {
    email: 'samira@eightcount.test',
    displayName: 'Samira Haddad',
    timeZone: 'America/Toronto',
    avatarName: 'avatar-11',
    studioName: null,
    currency: 'CAD',
    languages: ['en', 'ar', 'fr'],
    bio: 'I teach Egyptian technique and contemporary floorwork. My lessons are calm, private and paced for your body.',
    windows: [
      { weekdays: [1, 2, 3], startLocal: '09:00', endLocal: '13:00' },
      { weekdays: [4], startLocal: '18:00', endLocal: '20:00' },
    ],
  },
  {
    email: 'owen@eightcount.test',
    displayName: 'Owen Gallagher',
    timeZone: 'Europe/Dublin',
    avatarName: 'avatar-06',
    studioName: null,
    currency: 'EUR',
    languages: ['en'],
    bio: 'Ten years touring with Irish dance and tap shows. I like clean sounds, bad jokes and students with understanding neighbours.',
    windows: [
      { weekdays: [1, 3], startLocal: '17:00', endLocal: '20:00' },
      { weekdays: [6], startLocal: '09:00', endLocal: '13:00' },
    ],
  },
  {
    email: 'carmen@eightcount.test',
    displayName: 'Carmen Vega',
    timeZone: 'Europe/Madrid',
    studioName: 'Tablao Triana',
    currency: 'EUR',
    languages: ['es', 'en'],
    bio: 'Third-generation bailaora from Seville. Our family studio has taught compás to students on five continents.',
    windows: [
      { weekdays: [1, 2, 4], startLocal: '10:00', endLocal: '13:00' },
      { weekdays: [3, 5], startLocal: '18:00', endLocal: '21:00' },
    ],
  },
];
