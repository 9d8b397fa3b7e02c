import {screen} from '@testing-library/react-native';
import {renderComponent} from '../../../dev/testing/renderComponent';
import {setFontScale} from '../../../dev/testing/setFontScale';
import {Fact} from '../application/ApplicationFacts';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {EmptyState} from '../states';

describe.each([
  ['Button', <Button label="Add" icon="plus" />],
  ['ListRow', <ListRow title="Add" icon="plus" />],
])('%s', (componentName, element) => {
  test.each([
    [1.49, 1],
    [1.5, 0],
  ])('at a font scale of %d has %d icons', async (fontScale, iconCount) => {
    setFontScale(fontScale);

    await renderComponent(element);

    expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(iconCount);
  });
});

test('tests use a font scale of 1 unless they set another', async () => {
  await renderComponent(<Button label="Add" icon="plus" />);

  expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(1);
});

test.each([
  [1, '50%'],
  [2, '100%'],
])('at a font scale of %d a fact has the width %s', async (fontScale, width) => {
  setFontScale(fontScale);

  await renderComponent(<Fact label="Batch" value="L2291" />);

  expect(screen.UNSAFE_getByType(Fact).children[0]).toHaveProperty('props.style.width', width);
});

test.each([
  [1, 44],
  [3, 32],
])("at a font scale of %d an empty state's icon has the size %d", async (fontScale, size) => {
  setFontScale(fontScale);

  await renderComponent(<EmptyState icon="plus" title="Empty" />);

  expect(screen.UNSAFE_getByType(Icon).props.size).toBe(size);
});
