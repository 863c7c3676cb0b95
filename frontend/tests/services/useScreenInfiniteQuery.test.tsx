import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { queryClient } from '@/services/api/queryClient';

import { renderScreen } from '../support/renderScreen';

function ListScreen() {
  const { data } = useScreenInfiniteQuery({
    queryKey: ['list'],
    queryFn: async ({ pageParam }) => `new ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
  });
  return <Text>{data.pages.join(', ')}</Text>;
}

beforeEach(() => {
  const staleData = { pages: ['old 1', 'old 2'], pageParams: [1, 2] };
  queryClient.setQueryData(['list'], staleData, { updatedAt: 1 });
});

it('downloads only the first page when a stale list reopens', async () => {
  renderScreen(ListScreen);

  expect(await screen.findByText('new 1')).toBeOnTheScreen();
});

it('keeps every cached page offline', async () => {
  onlineManager.setOnline(false);

  renderScreen(ListScreen);

  expect(await screen.findByText('old 1, old 2')).toBeOnTheScreen();
});
