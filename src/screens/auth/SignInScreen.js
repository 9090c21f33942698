import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, OptionSheet, Row, SubmitFooter, Text } from '../../components';
import { LANGUAGES } from '../../constants/settings';
import { useStores } from '../../context/StoresContext';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { spacing } from '../../theme';
import {
  getNextFieldProps,
  LoginIdentifierField,
  PasswordField,
  useCredentialMessages,
} from './CredentialFields';
import { ServerAddressSheet } from './ServerAddressSheet';
import { SignInLayout } from './SignInLayout';
import { TextLink } from './TextLink';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export const SignInScreen = observer(function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { session, settings } = useStores();
  const region = useDeviceRegion();
  const [openSheet, setOpenSheet] = useState(null);
  const form = useForm({ defaultValues: { login_identifier: '', password: '' } });

  // A release that was built without an address has no server until the user names one.
  const runWithServer = action => (session.serverAddress ? action() : setOpenSheet('server'));
  const openRoute = (name, params) => runWithServer(() => navigation.navigate(name, params));
  const submission = useFormSubmit(
    form,
    values => runWithServer(() => session.signIn({ ...values, region })),
    useCredentialMessages(),
  );

  return (
    <SignInLayout>
      <Column gap={spacing.md}>
        <Text role="heading" variant="titleLarge">
          {t('signIn.title')}
        </Text>
        {session.isSessionExpired ? <Banner message={t('signIn.expired')} /> : null}
        <LoginIdentifierField
          control={form.control}
          testID="sign-in-login"
          {...getNextFieldProps(form, 'password')}
        />
        <PasswordField
          control={form.control}
          testID="sign-in-password"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
        <TextLink
          label={t('signIn.forgotPassword')}
          onPress={() =>
            openRoute('ForgotPassword', { loginIdentifier: form.getValues('login_identifier') })
          }
          style={styles.forgotPassword}
        />
        <SubmitFooter submission={submission} label={t('signIn.submit')} testID="sign-in-submit" />
        <Button
          variant="tonal"
          label={t('signIn.createAccount')}
          onPress={() => openRoute('SignUp')}
        />
        <Column style={styles.links}>
          <TextLink
            prompt={t('signIn.invited')}
            label={t('signIn.enterCode')}
            onPress={() => openRoute('SignUp', { inviteCode: '' })}
          />
          <Row gap={spacing.xl} justify="center" isWrapping>
            <TextLink
              icon="translate"
              label={LANGUAGES.find(({ code }) => code === settings.language).name}
              onPress={() => setOpenSheet('language')}
            />
            <TextLink
              icon="server-outline"
              label={t('server.title')}
              onPress={() => setOpenSheet('server')}
            />
          </Row>
        </Column>
      </Column>
      <ServerAddressSheet isVisible={openSheet === 'server'} onClose={() => setOpenSheet(null)} />
      <OptionSheet
        isVisible={openSheet === 'language'}
        onClose={() => setOpenSheet(null)}
        title={t('signIn.language')}
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onSelect={settings.setLanguage}
      />
    </SignInLayout>
  );
});

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
  links: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
