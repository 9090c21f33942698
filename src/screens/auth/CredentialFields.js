import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { MAX_NAME_LENGTH } from '../../constants/limits';

const MIN_PASSWORD_LENGTH = 8;
const MAX_LOGIN_IDENTIFIER_LENGTH = 254;
const MAX_CODE_LENGTH = 40;

export const NOT_BLANK = { validate: value => value.trim() !== '' };

/** Returns the `fieldMessages` of `useFormSubmit` for the fields of this file. */
export function useCredentialMessages() {
  const { t } = useTranslation('auth');
  return {
    login_identifier: {
      invalid_request: t('error.loginIdentifier'),
      duplicate_key: t('error.alreadyRegistered'),
    },
    password: { invalid_request: t('error.passwordTooLong') },
    new_password: { invalid_request: t('error.passwordTooLong') },
    invite_code: { invalid_request: t('error.inviteCode') },
    reset_code: { invalid_request: t('error.resetCode') },
  };
}

/** The name of a person, business or store. */
export function NameField(props) {
  return (
    <FormTextField
      name="name"
      rules={NOT_BLANK}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      {...props}
    />
  );
}

export function LoginIdentifierField(props) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="login_identifier"
      label={t('field.loginIdentifier')}
      icon="account-outline"
      rules={NOT_BLANK}
      maxLength={MAX_LOGIN_IDENTIFIER_LENGTH}
      keyboardType="email-address"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      isPassword
      name="password"
      label={t('field.password')}
      icon="lock-outline"
      rules={{ required: true }}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const { t } = useTranslation('auth');
  const message = t('error.passwordTooShort', { min: MIN_PASSWORD_LENGTH });
  return (
    <PasswordField
      name="new_password"
      label={t('field.newPassword')}
      helper={t('field.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      rules={{ required: message, minLength: { value: MIN_PASSWORD_LENGTH, message } }}
      autoComplete="new-password"
      {...props}
    />
  );
}

/** An invite code or a reset code. The server ignores its case and separators. */
export function CodeField(props) {
  return (
    <FormTextField
      icon="key-outline"
      rules={NOT_BLANK}
      maxLength={MAX_CODE_LENGTH}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

/** Returns the props that make a field's return key move to the field `nextName` of `form`. */
export function getNextFieldProps(form, nextName) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
