import { Stack } from '@/app/navigation/stack';

import { ExcuseFormScreen } from './ExcuseFormScreen';
import { ExcuseReviewScreen } from './ExcuseReviewScreen';

export type ExcusesParamList = {
  ExcuseForm: { pupilId: string; date?: string; slotId?: string };
  ExcuseReview: undefined;
};

export const excusesScreens = (
  <>
    <Stack.Screen name="ExcuseForm" component={ExcuseFormScreen} />
    <Stack.Screen name="ExcuseReview" component={ExcuseReviewScreen} />
  </>
);
