import {findDevModules} from '../findDevModules';

test("a module from the project's dev directory is found", () => {
  expect(findDevModules(['/app/index.js', '/app/dev/fakes/storage.js'], '/app')).toEqual(['dev/fakes/storage.js']);
});

test('a directory named dev above the project or inside a library is ignored', () => {
  const sources = ['/dev/app/index.js', '/dev/app/node_modules/library/dev/index.js'];

  expect(findDevModules(sources, '/dev/app')).toEqual([]);
});

test('a source map whose paths are outside the project is refused', () => {
  expect(() => findDevModules(['/other/index.js'], '/app')).toThrow('lists no index.js');
});
