import searchCases from '../../testdata/search.json';
import { getInitials, normalizeSearchText } from './text';

test.each(searchCases)('normalizes "$input" as the server does', ({ input, expected }) => {
  expect(normalizeSearchText(input)).toBe(expected);
});

test.each([
  ['Nguyễn Thị Lan', 'NL'],
  ['王芳', '王'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
