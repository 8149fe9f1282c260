import { hasErrorCode } from './apiErrors';
import { ApiSession, type IdentityEvent, type SessionDependencies } from './apiSession';
import { sendCall, type ApiCall } from './apiTransport';

/**
 * The way to the server. A call resolves with the response's body, and rejects with
 * `ServerUnavailableError` or `ServerRefusalError`.
 */
export class ApiClient {
  private readonly session: ApiSession;

  constructor(private readonly dependencies: SessionDependencies) {
    this.session = new ApiSession(dependencies);
  }

  /** For files, which are the same for every viewer: never sends the token. */
  callAnonymous<Data>(call: ApiCall<Data>): Promise<Data> {
    return sendCall(this.dependencies, call);
  }

  /** For browsing: sends the token if there is one, and never creates an account. */
  async callPublic<Data>(call: ApiCall<Data>): Promise<Data> {
    try {
      return await this.sendWithRenewal(call, await this.session.findToken());
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) {
        return this.callAnonymous(call);
      }
      throw error;
    }
  }

  /** For an action of the user: registers the device first if it has no account. */
  async callSignedIn<Data>(call: ApiCall<Data>): Promise<Data> {
    return this.sendWithRenewal(call, await this.session.requireToken());
  }

  /** For reading the account's own data: resolves with `null` while there is no account. */
  async callIfSignedIn<Data>(call: ApiCall<Data>): Promise<Data | null> {
    const token = await this.session.findToken();
    try {
      return token === undefined ? null : await this.sendWithRenewal(call, token);
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) {
        return null;
      }
      throw error;
    }
  }

  /** Deletes the account on the server, then forgets the device ID and the token. */
  async deleteAccount(): Promise<void> {
    // A device ID without a token can belong to an account whose registration response was lost.
    if (await this.session.hasDeviceId()) {
      await this.session.requireToken();
    }
    await this.callIfSignedIn((client) => client.DELETE('/me'));
    await this.session.forgetIdentity();
  }

  /** Returns the function that unsubscribes. */
  subscribeToIdentity(listener: (event: IdentityEvent) => void): () => void {
    return this.session.subscribe(listener);
  }

  private async sendWithRenewal<Data>(call: ApiCall<Data>, token?: string): Promise<Data> {
    try {
      return await this.sendOnce(call, token);
    } catch (error) {
      if (token && hasErrorCode(error, 'token_missing', 'token_invalid', 'token_expired')) {
        return this.sendOnce(call, await this.session.replaceToken(token));
      }
      throw error;
    }
  }

  private async sendOnce<Data>(call: ApiCall<Data>, token?: string): Promise<Data> {
    try {
      return await sendCall(this.dependencies, call, token);
    } catch (error) {
      await this.session.handleRefusal(error, token);
      throw error;
    }
  }
}
