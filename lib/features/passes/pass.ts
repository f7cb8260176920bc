import type { CalendarDate } from '@/lib/foundation/values/calendarDate';

export type PassStyle = 'boardingPass' | 'eventTicket' | 'coupon' | 'storeCard' | 'generic';

export interface PassField {
  label: string;
  value: string;
}

export interface PassRoute {
  origin: string;
  destination: string;
  transitType: 'air' | 'train' | 'bus' | 'boat' | 'generic';
}

/** Each is `#rrggbb`. */
export interface PassColors {
  background: string;
  foreground: string;
  label: string;
}

/** What a pass card shows. It comes from a Wallet file, or from a code and the labels on its page. */
export interface Pass {
  style: PassStyle;
  /** The flight, such as `NW 482`, or the issuer. */
  heading: string | null;
  /** The event's or the card's name. A card shows `route` in its place, if there is one. */
  title: string;
  route: PassRoute | null;
  /** The day on which the pass is used, at the place where it is used. */
  date: CalendarDate | null;
  /** The boarding or start time as `HH:MM`, at that place. */
  time: string | null;
  passenger: string | null;
  gate: string | null;
  seat: string | null;
  /** The issuer's other fields for the front of the pass, in its order. */
  otherFields: PassField[];
  /** Null unless the issuer chose them. */
  colors: PassColors | null;
}
