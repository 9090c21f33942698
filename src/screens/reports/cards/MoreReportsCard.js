import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem } from '../../../components';

const LINKS = [
  { routeName: 'CustomerSales', key: 'customerSales', icon: 'account-group-outline' },
  { routeName: 'ClerkSales', key: 'clerkSales', icon: 'badge-account-outline' },
];

export function MoreReportsCard({ scope }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();

  return (
    <ListCard>
      {LINKS.map(({ routeName, key, icon }) => (
        <ListItem
          key={key}
          icon={icon}
          iconTone="primary"
          title={t(`${key}.title`)}
          subtitle={t(`${key}.description`)}
          hasChevron
          onPress={() => navigation.navigate(routeName, scope)}
        />
      ))}
    </ListCard>
  );
}
