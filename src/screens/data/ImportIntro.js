import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconContainer,
  ListCard,
  ListItem,
  SegmentedControl,
  showToast,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useShareTemplate } from '../../queries/spreadsheets';
import { getErrorMessage } from '../../utils/errors';
import { KIND_ICONS } from './kinds';

export function ImportIntro({ kind, storeName, onKindChange }) {
  const { t } = useTranslation('data');
  const { language } = useFormat();
  const shareTemplate = useShareTemplate();

  function handleShareTemplate() {
    shareTemplate.mutate(
      { kind, language, baseName: `${kind}_template` },
      { onError: error => showToast(getErrorMessage(error), { tone: 'error' }) },
    );
  }

  return (
    <>
      <SegmentedControl
        options={['products', 'customers'].map(value => ({ value, label: t(`kind.${value}`) }))}
        value={kind}
        onChange={onKindChange}
      />
      <Card gap={12}>
        <IconContainer icon={KIND_ICONS[kind]} tone="primary" size={48} />
        <Text variant="title">{t(`intro.${kind}.title`)}</Text>
        <Text color="textSecondary">{t(`intro.${kind}.message`, { storeName })}</Text>
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t('intro.shareTemplate')}
          isLoading={shareTemplate.isPending}
          onPress={handleShareTemplate}
        />
      </Card>
      <ListCard>
        <ListItem
          icon="file-table-outline"
          title={t('intro.formatTitle')}
          subtitle={t('intro.formatMessage')}
        />
        <ListItem
          icon="eye-outline"
          title={t('intro.previewTitle')}
          subtitle={t('intro.previewMessage')}
        />
        <ListItem
          icon="repeat"
          title={t('intro.repeatTitle')}
          subtitle={t(`intro.${kind}.repeat`)}
        />
      </ListCard>
    </>
  );
}
