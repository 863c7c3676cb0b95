import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { listPageItems } from '@/services/api/pagination';
import { queryClient } from '@/services/api/queryClient';

import { renderScreen } from '../support/renderScreen';

function buildNumberedPage(label, pageNumber) {
  return { items: [`${label} ${pageNumber}`], next_cursor: String(pageNumber + 1) };
}

function ListScreen() {
  const { data } = useScreenInfiniteQuery({
    queryKey: ['list'],
    queryFn: async ({ pageParam }) => buildNumberedPage('new', Number(pageParam || 1)),
  });
  return <Text>{listPageItems(data.pages).join(', ')}</Text>;
}

beforeEach(() => {
  const staleData = {
    pages: [buildNumberedPage('old', 1), buildNumberedPage('old', 2)],
    pageParams: ['', '2'],
  };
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
