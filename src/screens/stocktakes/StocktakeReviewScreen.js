import { ReviewView } from './review/ReviewView';
import { StocktakeLoader } from './StocktakeLoader';

export function StocktakeReviewScreen({ navigation, route }) {
  const { stocktakeId } = route.params;
  const openDetail = () => navigation.popTo('StocktakeDetail', { stocktakeId });

  return (
    <StocktakeLoader key={stocktakeId} stocktakeId={stocktakeId}>
      {props => <ReviewView {...props} onKeepCounting={openDetail} onClosed={openDetail} />}
    </StocktakeLoader>
  );
}
