import { ApiError, createValidationError } from '@/server/http/ApiError';

/** Reveals that an address has no account: only for staff, or after a valid code. */
export function createAccountNotFoundError(): ApiError {
  return new ApiError('account_not_found', 'No account has this e-mail address');
}

/** Reveals that an address has an account: only after a valid code. */
export function createEmailTakenError(): ApiError {
  return new ApiError('email_taken', 'An account already has this e-mail address');
}

export function createIncorrectCodeError(): ApiError {
  return createValidationError({ code: 'incorrect_code' });
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('unauthenticated', 'The account has been deleted');
}
