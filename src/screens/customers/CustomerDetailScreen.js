import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction, Button, Row, Screen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { describeCustomer } from '../../utils/customerEntries';
import { QueueSection } from '../queue/QueueSection';
import { BalanceCard } from './BalanceCard';
import { ContactHeading } from './ContactHeading';
import { CustomerActivity } from './CustomerActivity';
import { createPaymentDraft, DebtPaymentSheet } from './DebtPaymentSheet';
import { MissingCustomer } from './MissingCustomer';
import { isDebtor } from './sortCustomers';
import { WriteOffDialog } from './WriteOffDialog';

export const CustomerDetail = observer(function CustomerDetail({ customerId }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { customers, session } = useStores();
  const [openModal, setOpenModal] = useState(null);
  const [paymentDraft, setPaymentDraft] = useState(null);
  const customer = customers.getCustomer(customerId);
  if (!customer) {
    return <MissingCustomer />;
  }
  const hasDebt = isDebtor(customer);
  const closeModal = () => setOpenModal(null);
  const startPayment = () => {
    setPaymentDraft(createPaymentDraft(customer));
    setOpenModal('payment');
  };

  const footer = (
    <Row>
      <Button
        variant="tonal"
        icon="printer-outline"
        label={t('statement.title')}
        flex={!hasDebt}
        onPress={() => navigation.navigate('Statement', { customerId })}
      />
      {hasDebt ? <Button flex label={t('payment.record')} onPress={startPayment} /> : null}
    </Row>
  );

  return (
    <Screen
      title={t('common:customer')}
      action={
        <AppBarAction
          label={t('common:edit')}
          onPress={() => navigation.navigate('CustomerForm', { customerId })}
        />
      }
      isScrollable={false}
      footer={footer}
    >
      <CustomerActivity
        customerId={customerId}
        header={
          <>
            <ContactHeading contact={customer} subtitle={describeCustomer(customer)} />
            <BalanceCard
              customer={customer}
              onWriteOff={session.isOwner && hasDebt ? () => setOpenModal('writeOff') : undefined}
            />
            <QueueSection customerId={customerId} />
          </>
        }
      />
      {paymentDraft ? (
        <DebtPaymentSheet
          key={paymentDraft.clientUuid}
          draft={paymentDraft}
          customer={customer}
          isVisible={openModal === 'payment'}
          onClose={closeModal}
          onRecorded={clientUuid => navigation.navigate('PaymentDetail', { clientUuid })}
        />
      ) : null}
      <WriteOffDialog
        customer={customer}
        isVisible={openModal === 'writeOff'}
        onClose={closeModal}
      />
    </Screen>
  );
});

export function CustomerDetailScreen({ route }) {
  return <CustomerDetail key={route.params.customerId} customerId={route.params.customerId} />;
}
