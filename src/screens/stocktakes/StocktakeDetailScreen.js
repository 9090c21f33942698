import { CountView } from './count/CountView';
import { ReviewView } from './review/ReviewView';
import { StocktakeLoader } from './StocktakeLoader';

/** Counts an open stocktake, and shows the result of a closed one. */
export function StocktakeDetailScreen({ route }) {
  const { stocktakeId } = route.params;

  return (
    <StocktakeLoader key={stocktakeId} stocktakeId={stocktakeId}>
      {props =>
        props.stocktake.status === 'counting' ? <CountView {...props} /> : <ReviewView {...props} />
      }
    </StocktakeLoader>
  );
}
