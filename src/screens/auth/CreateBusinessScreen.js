import { uniq } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormSelectField, ListCard, ListItem, Screen, SubmitFooter } from '../../components';
import { CURRENCY_CODES, getCurrencySymbol } from '../../constants/currencies';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useStores } from '../../context/StoresContext';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { spacing } from '../../theme';
import { getNextFieldProps, NameField } from './CredentialFields';
import { FormIntro } from './FormIntro';
import { guessCurrency } from './guessCurrency';
import { JoinBusinessSheet } from './JoinBusinessSheet';

export const CreateBusinessScreen = observer(function CreateBusinessScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { session } = useStores();
  const { system } = useDeviceAdapters();
  const [isJoining, setIsJoining] = useState(false);
  const currency = guessCurrency(useDeviceRegion());
  const form = useForm({ defaultValues: { name: '', store_name: '', currency } });
  const submission = useFormSubmit(form, values =>
    session.createBusiness({ ...values, timezone: system.getTimeZone() }),
  );
  const currencyOptions = CURRENCY_CODES.map(code => ({
    value: code,
    label: t(`currency.${code}`),
    description: uniq([code, getCurrencySymbol(code)]).join(' · '),
  }));

  return (
    <Screen
      title={t('business.title')}
      onBack={null}
      footer={
        <SubmitFooter
          submission={submission}
          label={t('business.submit')}
          testID="create-business-submit"
        />
      }
    >
      <FormIntro
        icon="storefront-outline"
        heading={t('business.heading')}
        message={t('business.message')}
      />
      <NameField
        control={form.control}
        label={t('business.name')}
        {...getNextFieldProps(form, 'store_name')}
      />
      <NameField
        control={form.control}
        name="store_name"
        label={t('business.storeName')}
        placeholder={t('business.storeNamePlaceholder')}
      />
      <FormSelectField
        isSearchable
        control={form.control}
        name="currency"
        label={t('business.currency')}
        helper={t('business.currencyHint')}
        options={currencyOptions}
      />
      <ListCard style={styles.alternatives}>
        <ListItem
          hasChevron
          icon="key-outline"
          title={t('business.join')}
          subtitle={t('business.joinHint')}
          onPress={() => setIsJoining(true)}
        />
        <ListItem
          hasChevron
          icon="account-outline"
          title={session.user?.login_identifier}
          subtitle={t('business.accountHint')}
          onPress={() => navigation.navigate('Account')}
        />
      </ListCard>
      <JoinBusinessSheet isVisible={isJoining} onClose={() => setIsJoining(false)} />
    </Screen>
  );
});

const styles = StyleSheet.create({ alternatives: { marginTop: spacing.md } });
