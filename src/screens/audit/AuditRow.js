import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Column, ListItem, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useDocumentLink } from '../../hooks/useDocumentLink';
import { useRouteNames } from '../../hooks/useHasRoute';
import { joinDetails } from '../../utils/text';
import { describeEntry } from './describeEntry';

function useEntryLink(entry) {
  const navigation = useNavigation();
  const routeNames = useRouteNames();
  const getDocumentLink = useDocumentLink();
  const getLink = (name, params) =>
    routeNames.has(name) ? () => navigation.navigate(name, params) : undefined;

  if (entry.ref_type === 'store') {
    return getLink('StoreForm', { storeId: entry.ref_id });
  }
  if (entry.ref_type === 'member') {
    return getLink('Staff');
  }
  return getDocumentLink(entry.ref_type, entry.ref_id);
}

/** Opens the entry's document, unless `onPress` is given. */
export function AuditRow({ entry, storeName, onPress }) {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const { icon, tone, title, summary, amount, hasDocument } = describeEntry(entry, t, format);
  const openDocument = useEntryLink(entry);
  const handlePress = onPress ?? (hasDocument ? openDocument : undefined);
  const byline = joinDetails(
    format.formatTime(entry.occurred_at),
    entry.created_by_name,
    storeName,
  );

  return (
    <ListItem
      icon={icon}
      iconTone={tone}
      title={title}
      subtitle={
        <Column gap={2}>
          {summary ? (
            <Text variant="bodySmall" color="textSecondary">
              {summary}
            </Text>
          ) : null}
          <Text variant="caption" weight="medium" color="textSecondary">
            {byline}
          </Text>
        </Column>
      }
      value={amount}
      hasChevron={Boolean(handlePress)}
      onPress={handlePress}
    />
  );
}
