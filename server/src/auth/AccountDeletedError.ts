import { ApiError } from '../http/ApiError.js';

export class AccountDeletedError extends ApiError {
  constructor() {
    super('account_deleted', 'This account has been deleted.');
  }
}
