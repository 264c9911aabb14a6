import { interleaveByFocus } from '../../frontend/domain/library';

test('focuses take turns, and each keeps the order of its items', () => {
  const items = ['stress', 'stress', 'stress', 'sleep', 'sleep'].map((focus, id) => ({
    id,
    focus,
  }));
  expect(interleaveByFocus(items).map((item) => item.id)).toEqual([0, 3, 1, 4, 2]);
});
