import { randomUUID } from 'node:crypto';
import { changesToCopy, listAddresses } from '@waste/core/address/household';
import type { Change, Location, ReminderSetting } from '@waste/core/address/records';
import type { SignedIn } from '@waste/core/api/account';
import { feedPath, type FeedOptions } from '@waste/core/api/feed';
import type { SyncReply } from '@waste/core/api/sync';
import { FIRST_STATE, parseState, withLocalChanges } from '@waste/core/device/state';
import { addressWith, type Dates } from '@waste/core/reminders/test/addresses';
import { joinAccount } from '@waste/core/sync/membership';
import { runSync, type SyncPorts } from '@waste/core/sync/run';
import type { Language } from '@waste/core/texts/bilingual';
import type { Relay } from '../../mail/test/relay.ts';
import { newSecret } from '../secrets.ts';

interface Home extends Partial<Location> {
  label?: string;
  dates?: Dates;
  reminder?: Partial<ReminderSetting>;
  id?: string;
}

export const BY_MAIL: Partial<ReminderSetting> = { enabled: true, channels: ['email'] };

export function homeChanges({
  label = 'Zuhause',
  dates = {},
  reminder,
  id = randomUUID(),
  ...location
}: Home) {
  const address = addressWith(dates, { enabled: false, ...reminder }, label);
  address.profile.location = { ...address.profile.location!, ...location };
  return changesToCopy(address, id);
}

/** The app without its screens: the same state and sync code, over real HTTP. */
export class Device {
  state = FIRST_STATE;
  token = '';
  language: Language = 'de';
  url: string;

  constructor(url: string) {
    this.url = url;
  }

  async call(method: string, path: string, body?: object) {
    const response = await fetch(`${this.url}/api/${path}`, {
      method,
      headers: { authorization: `Bearer ${this.token}`, ...(body && { 'content-type': 'application/json' }) },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }

  join({ token, ...account }: SignedIn) {
    this.token = token;
    this.state = joinAccount(this.state, account);
    return this;
  }

  async signIn(email: string, relay: Relay) {
    const request = { email, attempt: newSecret(), language: this.language };
    await this.call('POST', 'sign-in/code', request);
    const { status, body } = await this.call('POST', 'sign-in', { ...request, code: relay.codeFor(email) });
    if (status !== 200) throw new Error(`Sign-in answered ${status}`);
    return this.join(body);
  }

  edit(...changes: (Change | Change[])[]) {
    this.state = withLocalChanges(this.state, changes.flat());
    return this;
  }

  /** Returns the new address's id. */
  add(home: Home = {}) {
    const changes = homeChanges(home);
    this.edit(changes);
    return changes[0]!.addressId;
  }

  get addresses() {
    return listAddresses(this.state.household);
  }

  address(id: string) {
    return this.state.household[id]!;
  }

  send: SyncPorts['send'] = async (request) => {
    const { status, body } = await this.call('POST', 'sync', { ...request, language: this.language });
    if (status === 401 || status === 409) return body.error;
    if (status !== 200) throw new Error(body.error);
    return body as SyncReply;
  };

  sync(send = this.send) {
    return runSync({
      read: () => this.state,
      // Through the stored form, as after a restart.
      update: async (change) => void (this.state = parseState(JSON.stringify(change(this.state)))),
      send,
    });
  }

  /** Returns the link. */
  async makeFeed(options: Partial<FeedOptions> = {}) {
    await this.sync();
    const { body } = await this.call('PUT', 'feed', {
      addressIds: null,
      alarm: false,
      ...options,
      token: newSecret(),
    });
    return this.url + feedPath(body.feed.token);
  }
}
