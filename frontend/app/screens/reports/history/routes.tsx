import { Stack } from '@/app/navigation/stack';

import { PupilDetailScreen } from './PupilDetailScreen';

export type HistoryParamList = {
  PupilDetail: { pupilId: string };
};

export const historyScreens = <Stack.Screen name="PupilDetail" component={PupilDetailScreen} />;
