import { UserFacingError } from '../domain/error/UserFacingError';
import { formatByteCount } from '../domain/text/formatByteCount';

export class FileTooLargeError extends UserFacingError {
  constructor(maxByteCount: number) {
    super(`This file is larger than ${formatByteCount(maxByteCount)}. Choose a smaller one.`);
  }
}
