import { compact } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DateRangeChip,
  Icon,
  ListCard,
  ListItem,
  Row,
  Screen,
  SelectField,
  Text,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useShareExport } from '../../queries/spreadsheets';
import { getMonthRange } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { ConnectionBanner } from '../queue/ConnectionBanner';
import { DATED_KINDS, KIND_ICONS } from './kinds';

function KindOption({ kind, isSelected, onPress }) {
  const { t } = useTranslation('data');

  return (
    <ListItem
      role="radio"
      aria-checked={isSelected}
      icon={KIND_ICONS[kind]}
      iconTone={isSelected ? 'primary' : 'neutral'}
      title={t(`kind.${kind}`)}
      subtitle={t(`export.contents.${kind}`)}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      }
      onPress={onPress}
    />
  );
}

export const ExportScreen = observer(function ExportScreen() {
  const { t } = useTranslation('data');
  const { getToday, language } = useFormat();
  const { session } = useStores();
  const shareExport = useShareExport();
  const [kind, setKind] = useState('products');
  const [storeId, setStoreId] = useState(session.storeId);
  const [range, setRange] = useState(() => ({ ...getMonthRange(getToday()), endDate: getToday() }));
  const isDated = DATED_KINDS.includes(kind);

  function handleExport() {
    const exportRange = isDated ? range : null;
    const baseName = compact([
      kind,
      exportRange?.startDate,
      exportRange?.endDate ?? getToday(),
    ]).join('_');
    shareExport.mutate({ kind, storeId, range: exportRange, language, baseName });
  }

  const footer = (
    <>
      {shareExport.error ? (
        <Banner tone="error" message={getErrorMessage(shareExport.error)} />
      ) : null}
      <Button
        label={t('export.share')}
        icon="share-variant-outline"
        isLoading={shareExport.isPending}
        onPress={handleExport}
      />
    </>
  );

  return (
    <Screen title={t('export.title')} toolbar={<ConnectionBanner />} footer={footer}>
      <ListCard>
        {Object.keys(KIND_ICONS).map(value => (
          <KindOption
            key={value}
            kind={value}
            isSelected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ListCard>
      {session.stores.length > 1 && kind !== 'customers' ? (
        <SelectField
          label={t('common:store')}
          value={storeId}
          options={session.stores.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={setStoreId}
        />
      ) : null}
      {isDated ? (
        <Row justify="space-between" isWrapping>
          <Text weight="medium">{t('export.dates')}</Text>
          <DateRangeChip isClearable value={range} onChange={setRange} />
        </Row>
      ) : null}
    </Screen>
  );
});
