import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Session = Schemas['Session'];
export type Place = Schemas['Place'];
export type PhotoRef = Schemas['PhotoRef'];
export type OpeningHours = Schemas['OpeningHours'];
export type Interval = Schemas['Interval'];
export type Category = Schemas['Category'];
export type Tag = Schemas['Tag'];
export type Town = Schemas['Town'];
export type TripList = Schemas['TripList'];
export type ListItem = Schemas['ListItem'];
