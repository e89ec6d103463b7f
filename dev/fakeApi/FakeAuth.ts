import type {Role, UnlockResponse} from '@/api/types';

import type {FakeStore} from './FakeStore';
import {HttpError} from './HttpError';

const MAX_FAILURE_COUNT = 30;
const FAILURE_WINDOW_MS = 10 * 60_000;

export interface Identity {
  store: FakeStore;
  userId: string;
  role: Role;
}

/** Tokens, and the limit on wrong codes. All clients count as one address. */
export class FakeAuth {
  private readonly tokens = new Map<string, Identity & {codeVersion: number}>();
  private failureTimes: number[] = [];

  issueToken({store, userId, role}: Identity): UnlockResponse {
    const token = `token-${this.tokens.size + 1}`;
    const {codeVersion} = store;
    this.tokens.set(token, {store, userId, role, codeVersion});
    return {token, userId, storeId: store.id, role, codeVersion};
  }

  findIdentity(token: string): Identity | null {
    const claims = this.tokens.get(token);
    return claims && claims.codeVersion === claims.store.codeVersion
      ? claims
      : null;
  }

  recordFailure(): void {
    this.failureTimes.push(Date.now());
  }

  assertBelowFailureLimit(): void {
    const windowStart = Date.now() - FAILURE_WINDOW_MS;
    this.failureTimes = this.failureTimes.filter(time => time > windowStart);
    if (this.failureTimes.length >= MAX_FAILURE_COUNT) {
      const remainingMs = Math.min(...this.failureTimes) - windowStart;
      const headers = {'Retry-After': String(Math.ceil(remainingMs / 1000))};
      throw new HttpError('too_many_attempts', {}, headers);
    }
  }
}
