import { FeedbackScreen } from './FeedbackScreen';

export const routes = [{ name: 'Feedback', component: FeedbackScreen, access: 'user' }];
