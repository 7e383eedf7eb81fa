import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { RecordList } from '../../src/components/RecordList.jsx';
import { UserContext } from '../../src/services/api/session.js';
import { expectText } from '../support/userActions.js';

// FlashList's Jest setup measures every row as this height.
const ROW_HEIGHT = 100;

async function scrollToRow(rowNumber) {
  fireEvent.scroll(screen.getAllByText(/^Row/)[0], {
    nativeEvent: { contentOffset: { x: 0, y: (rowNumber - 1) * ROW_HEIGHT } },
  });
  await expectText(`Row ${rowNumber}`);
}

test('scrolls past the first 300 records of a long list', async () => {
  const records = Array.from({ length: 1000 }, (_, index) => ({
    id: `Row ${index + 1}`,
  }));
  render(
    <UserContext value={{ userData: { syncState: createStore(() => ({})) } }}>
      <RecordList
        records={records}
        renderItem={({ item }) => <Text>{item.id}</Text>}
      />
    </UserContext>,
  );

  // FlashList lays out only the rows near the visible ones, so a single jump would find none.
  for (let rowNumber = 10; rowNumber <= 310; rowNumber += 20) {
    await scrollToRow(rowNumber);
  }

  expect(screen.queryAllByText('Row 310')).toHaveLength(1);
});
