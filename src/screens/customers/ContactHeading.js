import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Avatar, Column, Icon, IconButton, Row, showToast, Text } from '../../components';
import { spacing } from '../../theme';

/** The name, call button and note of a customer or supplier. */
export function ContactHeading({ contact, subtitle }) {
  const { t } = useTranslation('customers');
  const dialString = contact.phone?.replace(/[^\d+]/g, '');

  const callContact = () =>
    Linking.openURL(`tel:${dialString}`).catch(() =>
      showToast(t('detail.callFailed'), { tone: 'error' }),
    );

  return (
    <Column gap={spacing.sm}>
      <Row gap={spacing.md}>
        <Avatar name={contact.name} size={52} />
        <Column flex>
          <Text role="heading" variant="titleLarge" numberOfLines={3}>
            {contact.name}
          </Text>
          {subtitle ? (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {dialString ? (
          <IconButton
            icon="phone-outline"
            variant="outlined"
            label={t('detail.call')}
            onPress={callContact}
          />
        ) : null}
      </Row>
      {contact.note ? (
        <Row gap={6} align="flex-start">
          <Icon name="note-text-outline" size={18} color="textSecondary" />
          <Column flex>
            <Text variant="bodySmall" color="textSecondary">
              {contact.note}
            </Text>
          </Column>
        </Row>
      ) : null}
    </Column>
  );
}
