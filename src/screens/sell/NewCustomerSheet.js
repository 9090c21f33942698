import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormSegmentedControl, FormTextField, Sheet } from '../../components';
import { TIERS } from '../../constants/domain';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '../../constants/limits';
import { useStores } from '../../context/StoresContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { createUuid } from '../../utils/ids';

const PHONE_NUMBER = /^\+?[\d\s()-]{5,}$/;

/** Adds a customer through the queue. `initialText` is the search that found nobody. */
export function NewCustomerSheet({ isVisible, initialText, onClose, onCreated }) {
  const { t } = useTranslation('sell');
  const { cart, queue } = useStores();
  const form = useForm();
  const { control, reset } = form;

  useEffect(() => {
    if (isVisible) {
      const field = PHONE_NUMBER.test(initialText) ? 'phone' : 'name';
      reset({
        id: createUuid(),
        name: '',
        phone: '',
        tier: cart.current.tier,
        [field]: initialText,
      });
    }
  }, [isVisible, initialText, cart, reset]);

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, async values => {
    const request = {
      ...values,
      name: values.name.trim(),
      phone: values.phone.trim() || undefined,
    };
    await queue.submitCustomer(request);
    onCreated(request);
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('customer.new')}
      footer={<Button label={t('customer.save')} isLoading={isSubmitting} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common:name')}
        rules={{ validate: name => name.trim() !== '' || t('common:validation.required') }}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('customer.phone')}
        maxLength={MAX_PHONE_LENGTH}
        inputMode="tel"
      />
      <FormSegmentedControl
        control={control}
        name="tier"
        label={t('customer.prices')}
        options={TIERS.map(tier => ({ value: tier, label: t(`common:tier.${tier}`) }))}
      />
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
    </Sheet>
  );
}
