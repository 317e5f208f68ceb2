import { UserFacingError } from './UserFacingError';

export class DiskFullError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super('This device is out of storage. Free up some space and try again.', options);
  }
}
