import type { Place } from '../../apps/mobile/src/api/types';

export function buildPlace(fields: Partial<Place> & Pick<Place, 'id'>): Place {
  return {
    name: fields.id,
    category: 'village',
    lat: 58.3536,
    lon: 11.2242,
    town: 'Kungshamn',
    description: { en: 'A description.' },
    tip: { en: 'A tip.' },
    photos: [],
    tags: [],
    isGem: false,
    popularity: 50,
    hours: null,
    hoursCheckedAt: null,
    website: null,
    parking: null,
    averageRating: null,
    reviewCount: 0,
    updatedAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}
