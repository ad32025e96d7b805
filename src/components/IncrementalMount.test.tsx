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
  const mountedCounts = [];

  render(createList(6, (mountedCount) => mountedCounts.push(mountedCount)));

  expect(mountedCounts).toEqual([1, 3, 5, 6]);
});

test('mounts children that are added after the last batch in one commit', () => {
  render(createList(3, () => undefined));
  const mountedCounts = [];

  screen.rerender(createList(9, (mountedCount) => mountedCounts.push(mountedCount)));

  expect(mountedCounts).toEqual([9]);
});
