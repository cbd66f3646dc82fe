import * as v from 'valibot';

export const newPasswordSchema = v.pipe(
  v.string('Enter a password.'),
  v.minLength(8, 'Use at least 8 characters.'),
  v.maxLength(128, 'Use at most 128 characters.'),
);

export const currentPasswordSchema = v.pipe(
  v.string('Enter your password.'),
  v.nonEmpty('Enter your password.'),
  v.maxLength(128, 'A password has at most 128 characters.'),
);
