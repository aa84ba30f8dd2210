import { orderFiles } from './orderFiles';

test('moves files of more than 4 segments to the front and keeps the order otherwise', () => {
  const files = [10, 400, 401, 30, 900].map((sizeBytes) => ({ sizeBytes }));

  expect(orderFiles(files, 100).map((file) => file.sizeBytes)).toEqual([401, 900, 10, 400, 30]);
});
