import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Screen, SubmitFooter } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import {
  CodeField,
  getNextFieldProps,
  LoginIdentifierField,
  NameField,
  NewPasswordField,
  useCredentialMessages,
} from './CredentialFields';
import { FormIntro } from './FormIntro';
import { TextLink } from './TextLink';

/** Asks for an invite code when the route has the parameter `inviteCode`, even an empty one. */
export function SignUpScreen({ route }) {
  const { t } = useTranslation('auth');
  const { session } = useStores();
  const region = useDeviceRegion();
  const inviteCode = route.params?.inviteCode;
  const [isInvited, setIsInvited] = useState(inviteCode !== undefined);
  const form = useForm({
    defaultValues: { invite_code: inviteCode ?? '', name: '', login_identifier: '', password: '' },
  });
  const submission = useFormSubmit(
    form,
    values =>
      session.signUp({
        ...values,
        invite_code: isInvited ? values.invite_code : undefined,
        region,
      }),
    useCredentialMessages(),
  );

  return (
    <Screen
      title={t('signUp.title')}
      footer={
        <SubmitFooter submission={submission} label={t('signUp.submit')} testID="sign-up-submit" />
      }
    >
      <FormIntro
        icon={isInvited ? 'account-multiple-plus-outline' : 'storefront-outline'}
        heading={isInvited ? t('signUp.inviteHeading') : t('signUp.heading')}
        message={isInvited ? t('signUp.inviteMessage') : t('signUp.message')}
      />
      {isInvited ? (
        <CodeField
          control={form.control}
          name="invite_code"
          label={t('field.inviteCode')}
          {...getNextFieldProps(form, 'name')}
        />
      ) : null}
      <NameField
        control={form.control}
        label={t('field.name')}
        icon="card-account-details-outline"
        autoComplete="name"
        {...getNextFieldProps(form, 'login_identifier')}
      />
      <LoginIdentifierField control={form.control} {...getNextFieldProps(form, 'password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('field.password')}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <TextLink
        label={isInvited ? t('signUp.haveNoCode') : t('signUp.haveCode')}
        onPress={() => setIsInvited(!isInvited)}
      />
    </Screen>
  );
}
