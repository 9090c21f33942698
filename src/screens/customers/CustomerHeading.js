import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Avatar, Column, Icon, IconButton, Row, showToast, Text } from '../../components';
import { spacing } from '../../theme';
import { describeCustomer } from '../../utils/customerEntries';

export function CustomerHeading({ customer }) {
  const { t } = useTranslation('customers');
  const dialString = customer.phone?.replace(/[^\d+]/g, '');

  const callCustomer = () =>
    Linking.openURL(`tel:${dialString}`).catch(() =>
      showToast(t('detail.callFailed'), { tone: 'error' }),
    );

  return (
    <Column gap={spacing.sm}>
      <Row gap={spacing.md}>
        <Avatar name={customer.name} size={52} />
        <Column flex>
          <Text role="heading" variant="titleLarge" numberOfLines={3}>
            {customer.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {describeCustomer(customer)}
          </Text>
        </Column>
        {dialString ? (
          <IconButton
            icon="phone-outline"
            variant="outlined"
            label={t('detail.call')}
            onPress={callCustomer}
          />
        ) : null}
      </Row>
      {customer.note ? (
        <Row gap={6} align="flex-start">
          <Icon name="note-text-outline" size={18} color="textSecondary" />
          <Column flex>
            <Text variant="bodySmall" color="textSecondary">
              {customer.note}
            </Text>
          </Column>
        </Row>
      ) : null}
    </Column>
  );
}
