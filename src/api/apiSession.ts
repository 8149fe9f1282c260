import pLimit from 'p-limit';
import { hasErrorCode, ServerRefusalError } from './apiErrors';
import { sendCall, type ApiTransport } from './apiTransport';

const DEVICE_ID_KEY = 'deviceId';
const TOKEN_KEY = 'sessionToken';

/** The Keychain on iOS, and Keystore-encrypted preferences on Android. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SessionDependencies extends ApiTransport {
  readonly secureStorage: SecureStorage;
  readonly generateDeviceId: () => string;
}

export type IdentityEvent = 'registered' | 'deleted';

/** The device ID and its token. Operations run one at a time, so parallel calls register once. */
export class ApiSession {
  private readonly runExclusively = pLimit(1);
  private readonly listeners = new Set<(event: IdentityEvent) => void>();
  private pendingRegistration?: Promise<string>;

  constructor(private readonly dependencies: SessionDependencies) {}

  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: IdentityEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async findToken(): Promise<string | undefined> {
    return (await this.dependencies.secureStorage.getItem(TOKEN_KEY)) ?? undefined;
  }

  async hasDeviceId(): Promise<boolean> {
    return (await this.dependencies.secureStorage.getItem(DEVICE_ID_KEY)) !== null;
  }

  /** Returns the stored token, and registers the device when there is none. */
  async requireToken(): Promise<string> {
    return (await this.findToken()) ?? this.replaceToken(undefined);
  }

  /** Registers the device, unless another call has already replaced `staleToken`. */
  replaceToken(staleToken: string | undefined): Promise<string> {
    this.pendingRegistration ??= this.runExclusively(async () => {
      const token = await this.findToken();
      if (token === staleToken) {
        return this.registerDevice(staleToken === undefined);
      }
      if (token === undefined) {
        const message = 'This account has been deleted.';
        throw new ServerRefusalError({ code: 'account_deleted', message });
      }
      return token;
    }).finally(() => (this.pendingRegistration = undefined));
    return this.pendingRegistration;
  }

  /** Forgets the identity when `error` says that the account of `token` is gone. */
  async handleRefusal(error: unknown, token: string | undefined): Promise<void> {
    if (hasErrorCode(error, 'account_deleted') && token === (await this.findToken())) {
      await this.forgetIdentity();
    }
  }

  forgetIdentity(): Promise<void> {
    const { secureStorage } = this.dependencies;
    return this.runExclusively(async () => {
      // In this order, an interruption cannot leave a deleted device ID to be registered again.
      await secureStorage.removeItem(DEVICE_ID_KEY);
      await secureStorage.removeItem(TOKEN_KEY);
      this.notifyListeners('deleted');
    });
  }

  private async registerDevice(isFirstToken: boolean): Promise<string> {
    const { secureStorage, generateDeviceId } = this.dependencies;
    const deviceId = (await secureStorage.getItem(DEVICE_ID_KEY)) ?? generateDeviceId();
    // Stored first, so that a lost response does not leave an account that no device can reach.
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
    const { token } = await sendCall(this.dependencies, (client) =>
      client.POST('/auth/device', { body: { deviceId } }),
    );
    await secureStorage.setItem(TOKEN_KEY, token);
    if (isFirstToken) {
      this.notifyListeners('registered');
    }
    return token;
  }

  private notifyListeners(event: IdentityEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
