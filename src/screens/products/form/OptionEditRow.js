import { without } from 'lodash';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, TextField } from '../../../components';
import { spacing } from '../../../theme';
import { MAX_OPTION_NAME_LENGTH, moveOption } from './options';

/** Renames, moves or removes `options[index]`. Each change applies at once. */
export function OptionEditRow({ options, index, onChange, onClose }) {
  const { t } = useTranslation('products');
  const option = options[index];
  const rename = name =>
    onChange(options.map(other => (other === option ? { ...option, name } : other)));

  return (
    <Row gap={spacing.xs}>
      <TextField
        flex
        accessibilityLabel={t('options.rename')}
        icon="pencil-outline"
        value={option.name}
        onChangeText={rename}
        onSubmitEditing={onClose}
        returnKeyType="done"
        maxLength={MAX_OPTION_NAME_LENGTH}
      />
      <IconButton
        icon="arrow-left"
        iconSize={20}
        variant="muted"
        label={t('options.moveEarlier')}
        disabled={index === 0}
        onPress={() => onChange(moveOption(options, index, -1))}
      />
      <IconButton
        icon="arrow-right"
        iconSize={20}
        variant="muted"
        label={t('options.moveLater')}
        disabled={index === options.length - 1}
        onPress={() => onChange(moveOption(options, index, 1))}
      />
      <IconButton
        icon="trash-can-outline"
        iconSize={20}
        variant="muted"
        color="error"
        label={t('common:remove')}
        onPress={() => onChange(without(options, option))}
      />
    </Row>
  );
}
