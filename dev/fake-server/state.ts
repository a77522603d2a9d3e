import type { Place, User } from '../../apps/mobile/src/api/types';

export interface FakeAccount {
  user: User;
  password: string | null;
}

export interface FakeSession {
  userId: string;
  sessionTokens: Set<string>;
  refreshTokens: Set<string>;
  canResetPassword: boolean;
}

export interface FakeMail {
  email: string;
  code: string;
  purpose: 'sign_up' | 'sign_in' | 'password_reset';
  isRedeemed: boolean;
}

/** A place, or its removal, with the catalogue version at which it last changed. */
interface PlaceRecord {
  place: Place | null;
  version: number;
}

export type ServerEvent =
  | { type: 'placesChanged' }
  | { type: 'reviewsChanged'; placeId: string }
  | { type: 'listsChanged'; userId: string }
  | { type: 'sessionsChanged' }
  | { type: 'accountDeleted'; userId: string };

/** The data that several domains share. A domain's routes keep the rest to themselves. */
export class FakeState {
  readonly accounts = new Map<string, FakeAccount>();
  readonly sessions = new Set<FakeSession>();
  readonly mails: FakeMail[] = [];
  readonly placeRecords = new Map<string, PlaceRecord>();
  readonly listeners = new Set<(event: ServerEvent) => void>();
  catalogueVersion = 0;

  publish(event: ServerEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }

  findAccount(email: string): FakeAccount | undefined {
    return [...this.accounts.values()].find(({ user }) => user.email === email);
  }

  addAccount(email: string, password: string | null, userFields: Partial<User> = {}): FakeAccount {
    const user: User = {
      id: crypto.randomUUID(),
      email,
      displayName: '',
      language: 'system',
      theme: 'system',
      shareUsage: false,
      needsProfileSetup: password === null,
      createdAt: new Date().toISOString(),
      ...userFields,
    };
    const account = { user, password };
    this.accounts.set(user.id, account);

    return account;
  }

  findSession(sessionToken: string): FakeSession | undefined {
    return [...this.sessions].find((session) => session.sessionTokens.has(sessionToken));
  }

  /** Makes every session token invalid, as the passing of an hour does. */
  expireSessionTokens(): void {
    this.sessions.forEach((session) => session.sessionTokens.clear());
  }

  revokeSessions(isRevoked: (session: FakeSession) => boolean = () => true): void {
    [...this.sessions].filter(isRevoked).forEach((session) => this.sessions.delete(session));
    this.publish({ type: 'sessionsChanged' });
  }

  getPlace(placeId: string): Place | undefined {
    return this.placeRecords.get(placeId)?.place ?? undefined;
  }

  savePlace(place: Place): void {
    this.recordPlace(place.id, place);
  }

  removePlace(placeId: string): void {
    this.recordPlace(placeId, null);
  }

  private recordPlace(placeId: string, place: Place | null): void {
    this.catalogueVersion += 1;
    this.placeRecords.set(placeId, { place, version: this.catalogueVersion });
    this.publish({ type: 'placesChanged' });
  }
}
