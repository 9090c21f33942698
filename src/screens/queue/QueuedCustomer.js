import { useTranslation } from 'react-i18next';

import { Card, TextField } from '../../components';
import { spacing } from '../../theme';

export const isCustomerComplete = ({ name }) => name.trim() !== '';

export function QueuedCustomer({ request, isEditable, onChange }) {
  const { t } = useTranslation('common');

  return (
    <Card gap={spacing.md}>
      <TextField
        label={t('name')}
        value={request.name}
        onChangeText={name => onChange({ ...request, name })}
        error={isCustomerComplete(request) ? undefined : t('validation.required')}
        editable={isEditable}
      />
      <TextField
        label={t('phone')}
        value={request.phone ?? ''}
        onChangeText={phone => onChange({ ...request, phone })}
        inputMode="tel"
        editable={isEditable}
      />
    </Card>
  );
}
