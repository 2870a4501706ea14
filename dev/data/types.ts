export interface UserOptions {
  /** Defaults to a unique address. */
  email?: string;
  displayName?: string;
  language?: 'sq' | 'en';
}

/** A user together with one of their memberships. */
export interface Actor {
  userId: string;
  membershipId: string;
  email: string;
  password: string;
  displayName: string;
}

export interface ServiceOptions {
  name: string;
  durationMin: number;
  priceEur?: number;
}

export interface Service extends ServiceOptions {
  id: string;
}

export interface Hours {
  /** 0 is Sunday. */
  weekdays: number[];
  start: string;
  end: string;
}

export interface ProviderOptions {
  kind?: 'professional' | 'clinic';
  name?: string;
  title?: string;
  /** Slugs, such as `dentistry`. */
  specialties?: string[];
  /** Albanian name of the municipality. */
  city?: string;
  address?: string;
  /** Defaults to the centre of `city`. */
  position?: {lat: number; lng: number};
  pinSource?: string;
  phone?: string;
  languages?: string[];
  description?: string;
  services?: ServiceOptions[];
  hours?: Hours[];
  slotMinutes?: 15 | 20 | 30 | 60;
  requestsEnabled?: boolean;
  bookingsEnabled?: boolean;
  status?: 'pending' | 'published' | 'hidden';
  reviewReason?: string;
  /** Links a professional to this clinic. */
  clinic?: Provider;
}

export interface Provider {
  id: string;
  kind: 'professional' | 'clinic';
  name: string;
  /** The clinic under which appointments are made; for a clinic, its own id. */
  clinicId?: string;
  services: Service[];
}

export interface BookingOptions {
  provider: Provider;
  /** Without a patient, the booking is one that staff entered for `callerName`. */
  patient?: Actor;
  callerName?: string;
  attendeeName?: string;
  start: Date;
  service?: Service;
  /** Defaults to the duration of `service`, else 30. */
  durationMin?: number;
  note?: string;
  status?:
    'confirmed' | 'cancelledByPatient' | 'cancelledByProvider' | 'completed';
  cancellationNote?: string;
}

export interface RequestOptions {
  provider: Provider;
  patient: Actor;
  fromDate?: string;
  toDate?: string;
  partOfDay?: 'any' | 'morning' | 'afternoon';
  reason?: string;
  /** Defaults to `accepted` with a `proposedStart`, else to `pending`. */
  status?: 'pending' | 'accepted' | 'declined' | 'cancelled' | 'expired';
  proposedStart?: Date;
  providerNote?: string;
  createdAt?: Date;
}
