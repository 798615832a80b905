import { createLazyLoader } from '../lazyLoader';

test('concurrent calls share one load', async () => {
  const load = jest.fn().mockResolvedValue('network');
  const loadOnce = createLazyLoader(load);

  expect(await Promise.all([loadOnce(), loadOnce()])).toEqual(['network', 'network']);
  expect(load).toHaveBeenCalledTimes(1);
});

test('a failed load is tried again', async () => {
  const loadOnce = createLazyLoader(jest.fn().mockRejectedValueOnce(new Error('EIO')).mockResolvedValue('network'));

  await expect(loadOnce()).rejects.toThrow('EIO');
  expect(await loadOnce()).toBe('network');
});
