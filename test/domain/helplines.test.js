import { listHelplines } from '../../frontend/domain/helplines';

test.each([
  ['US', ['911', '988']],
  ['AU', ['000', '13 11 14']],
  ['JP', ['119']],
  ['PL', ['112']],
  [null, ['112']],
])('region %s lists %j', (regionCode, expectedNumbers) => {
  expect(listHelplines(regionCode).map((helpline) => helpline.number)).toEqual(expectedNumbers);
});
