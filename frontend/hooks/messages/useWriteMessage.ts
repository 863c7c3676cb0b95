import { useNavigation } from '@react-navigation/native';
import { usePrefetchQuery } from '@tanstack/react-query';

import { listMessageRecipientsOptions } from '@/services/api/generated';

/** Returns a function that opens the pupil's conversations. The prefetch lets it work offline. */
export function useWriteMessage(pupilId: string): () => void {
  const navigation = useNavigation();
  usePrefetchQuery(listMessageRecipientsOptions({ path: { pupil_id: pupilId } }));
  return () => navigation.navigate('NewMessage', { pupilId });
}
