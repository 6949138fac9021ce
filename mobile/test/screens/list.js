import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { Text } from 'react-native';
import List from '../../src/components/List.js';
import { CoreContext } from '../../src/context/CoreContext.js';

const NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

const Suspend = ({ until }) => use(until);

/** A press on a row adds a second one, in a transition that commits when `commitPromise` resolves. */
function GrowingList({ commitPromise, onRenderRow }) {
  const [rows, setRows] = useState([{ id: 'first' }]);

  function renderRow({ item }) {
    onRenderRow(item.id);
    return <Text onPress={() => startTransition(() => setRows([...rows, { id: 'second' }]))}>{item.id}</Text>;
  }

  return (
    <Suspense>
      <List data={rows} renderItem={renderRow} />
      {rows.length > 1 && <Suspend until={commitPromise} />}
    </Suspense>
  );
}

test("passes a transition's rows to FlashList only once it commits", async () => {
  let commitTransition;
  const commitPromise = new Promise((resolve) => (commitTransition = resolve));
  const onRenderRow = jest.fn();
  render(
    <CoreContext value={{ services: {} }}>
      <NavigationContext value={NAVIGATION}>
        <GrowingList commitPromise={commitPromise} onRenderRow={onRenderRow} />
      </NavigationContext>
    </CoreContext>,
  );

  await act(async () => fireEvent.press(screen.getByText('first')));
  expect(onRenderRow).not.toHaveBeenCalledWith('second');

  await act(async () => commitTransition());
  expect(screen.getByText('second')).toBeOnTheScreen();
});
