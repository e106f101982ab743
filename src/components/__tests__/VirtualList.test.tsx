import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '..';

function createList(names: string[]) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getLayoutHandler(element) {
  return element.props.onLayout ?? getLayoutHandler(element.parent);
}

test('ignores the layout of a row that arrives after the list has shrunk', async () => {
  await renderAsync(createList(['Ana', 'Luis', 'Marta']));
  const reportLayout = getLayoutHandler(screen.getByText('Marta'));
  const layoutEvent = { nativeEvent: { layout: { height: 100, width: 100, x: 0, y: 0 } } };

  await screen.rerenderAsync(createList(['Ana']));

  expect(() => reportLayout(layoutEvent)).not.toThrow();
});
