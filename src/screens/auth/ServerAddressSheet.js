import { observer } from 'mobx-react-lite';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, FormTextField } from '../../components';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useStores } from '../../context/StoresContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { parseServerAddress } from '../../utils/serverAddress';

export const ServerAddressSheet = observer(function ServerAddressSheet({ isVisible, onClose }) {
  const { t } = useTranslation('auth');
  const { session } = useStores();
  const { server } = useDeviceAdapters();
  const form = useForm({ values: { address: session.serverAddress } });
  const submission = useFormSubmit(form, ({ address }) => {
    session.setServerAddress(parseServerAddress(address, server));
    onClose();
  });

  return (
    <FormSheet
      isVisible={isVisible}
      onClose={onClose}
      onModalHide={() => form.reset()}
      title={t('server.title')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="address"
        accessibilityLabel={t('server.title')}
        icon="server-outline"
        helper={t('server.hint')}
        placeholder="https://"
        rules={{
          validate: address => parseServerAddress(address, server) !== null || t('server.invalid'),
        }}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
});
