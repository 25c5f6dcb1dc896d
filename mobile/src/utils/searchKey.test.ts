import { createSearchKey } from './searchKey';

test.each([
  ['Crème', 'creme'],
  ['Cre\u0300me', 'creme'],
  ['WEIßWURST', 'weisswurst'],
  ['Smørrebrød', 'smorrebrod'],
  ['Phở', 'pho'],
  ['БОРЩ', 'борщ'],
  ['Shepherd’s  pie ', "shepherd's pie"],
])('createSearchKey folds %j to %j', (text, expected) => {
  expect(createSearchKey(text)).toBe(expected);
});
