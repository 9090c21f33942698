import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, SubmitFooter } from '../../components';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useResetPassword, useSendResetCode } from '../../queries/account';
import {
  CodeField,
  getNextFieldProps,
  LoginIdentifierField,
  NewPasswordField,
  useCredentialMessages,
} from './CredentialFields';
import { FormIntro } from './FormIntro';
import { TextLink } from './TextLink';

function SendCodeStep({ loginIdentifier, onContinue }) {
  const { t, i18n } = useTranslation('auth');
  const region = useDeviceRegion();
  const sendResetCode = useSendResetCode();
  const form = useForm({ defaultValues: { login_identifier: loginIdentifier } });
  const submission = useFormSubmit(
    form,
    async values => {
      await sendResetCode.mutateAsync({ ...values, region, language: i18n.language });
      onContinue({ loginIdentifier: values.login_identifier, isCodeSent: true });
    },
    useCredentialMessages(),
  );

  return (
    <Screen
      title={t('forgotPassword.title')}
      footer={<SubmitFooter submission={submission} label={t('forgotPassword.send')} />}
    >
      <FormIntro
        icon="lock-reset"
        heading={t('forgotPassword.heading')}
        message={t('forgotPassword.message')}
      />
      <LoginIdentifierField
        control={form.control}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <TextLink
        label={t('forgotPassword.haveCode')}
        onPress={() => onContinue({ loginIdentifier: form.getValues('login_identifier') })}
      />
    </Screen>
  );
}

function ResetStep({ loginIdentifier, isCodeSent, onRestart }) {
  const { t } = useTranslation('auth');
  const region = useDeviceRegion();
  const resetPassword = useResetPassword();
  const form = useForm({
    defaultValues: { login_identifier: loginIdentifier, reset_code: '', new_password: '' },
  });
  const submission = useFormSubmit(
    form,
    values => resetPassword.mutateAsync({ ...values, region }),
    useCredentialMessages(),
  );

  return (
    <Screen
      title={t('forgotPassword.title')}
      footer={<SubmitFooter submission={submission} label={t('forgotPassword.submit')} />}
    >
      <FormIntro
        icon="lock-reset"
        heading={t('forgotPassword.resetHeading')}
        message={t('forgotPassword.resetMessage')}
      />
      {isCodeSent ? <Banner icon="email-fast-outline" message={t('forgotPassword.sent')} /> : null}
      <LoginIdentifierField control={form.control} {...getNextFieldProps(form, 'reset_code')} />
      <CodeField
        control={form.control}
        name="reset_code"
        label={t('field.resetCode')}
        {...getNextFieldProps(form, 'new_password')}
      />
      <NewPasswordField
        control={form.control}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <TextLink
        label={t('forgotPassword.needCode')}
        onPress={() => onRestart(form.getValues('login_identifier'))}
      />
    </Screen>
  );
}

export function ForgotPasswordScreen({ route }) {
  const [step, setStep] = useState({ loginIdentifier: route.params?.loginIdentifier ?? '' });

  return step.hasCode ? (
    <ResetStep
      loginIdentifier={step.loginIdentifier}
      isCodeSent={step.isCodeSent}
      onRestart={loginIdentifier => setStep({ loginIdentifier })}
    />
  ) : (
    <SendCodeStep
      loginIdentifier={step.loginIdentifier}
      onContinue={result => setStep({ ...result, hasCode: true })}
    />
  );
}
