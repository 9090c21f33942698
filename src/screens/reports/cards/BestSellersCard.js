import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { BestSellerRow } from '../BestSellerRow';
import { CardLink, ReportCard } from './ReportCard';

export function BestSellersCard({ items, scope }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();

  return (
    <ReportCard
      title={t('bestSellers.title')}
      trailing={<CardLink label={t('seeAll')} routeName="BestSellers" params={scope} />}
    >
      {items.length === 0 ? <Text color="textSecondary">{t('noSales.title')}</Text> : null}
      {items.map((item, index) => (
        <BestSellerRow
          key={item.product_id}
          item={item}
          rank={index + 1}
          topUnitCount={items[0].units_sold}
          onPress={() =>
            navigation.navigate('ProductSales', { ...scope, productId: item.product_id })
          }
        />
      ))}
    </ReportCard>
  );
}
