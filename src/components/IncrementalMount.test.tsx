import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text, View } from 'react-native';

import { IncrementalMount } from './IncrementalMount';

function createList(rowCount, onCommit) {
  const mountedIndices = new Set();
  return (
    <Profiler id="list" onRender={() => onCommit(mountedIndices.size)}>
      <View>
        <IncrementalMount initialCount={1} batchSize={2}>
          {Array.from({ length: rowCount }, (_, index) => (
            <Row key={index} index={index} onRender={() => mountedIndices.add(index)} />
          ))}
        </IncrementalMount>
      </View>
    </Profiler>
  );
}

function Row({ index, onRender }) {
  onRender();
  return <Text>Row {index}</Text>;
}

test('mounts initialCount children, then batchSize more in each commit', () => {
  const rowCounts = [];

  render(createList(6, (rowCount) => rowCounts.push(rowCount)));

  expect(rowCounts).toEqual([1, 3, 5, 6]);
});

test('mounts children that are added after the last batch in one commit', () => {
  render(createList(3, () => undefined));
  const rowCounts = [];

  screen.rerender(createList(9, (rowCount) => rowCounts.push(rowCount)));

  expect(rowCounts).toEqual([9]);
});
