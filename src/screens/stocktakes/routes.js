import { StocktakeDetailScreen } from './StocktakeDetailScreen';
import { StocktakeReviewScreen } from './StocktakeReviewScreen';
import { StocktakesScreen } from './StocktakesScreen';

const access = ['stocktake'];

export const routes = [
  { name: 'Stocktakes', component: StocktakesScreen, access },
  { name: 'StocktakeDetail', component: StocktakeDetailScreen, access },
  { name: 'StocktakeReview', component: StocktakeReviewScreen, access },
];
