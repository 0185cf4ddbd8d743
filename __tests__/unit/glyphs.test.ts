import allGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import glyphs from '../../src/device/glyphs.json';

test('each icon has the number that the installed font gives its name', () => {
  const inFont = Object.keys(glyphs).map(name => [name, allGlyphs[name]]);
  expect(glyphs).toEqual(Object.fromEntries(inFont));
});
