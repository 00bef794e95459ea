import { createTestCatalog } from './testCatalog';

/** Returns the rows of one camp, each of which adds about 2 KB to its document. */
function createLargeCampRows(name, rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    name,
    register: `example.com/${index}/${'x'.repeat(1900)}`,
  }));
}

it('skips a camp over 256 KiB and loads the others', async () => {
  const catalog = createTestCatalog();

  const { exitCode, output } = await catalog.importRows([
    ...createLargeCampRows('Large', 150),
    { name: 'Small' },
  ]);

  expect(exitCode).toBe(2);
  expect(output).toContain('it would exceed 256 KiB');
  expect(await catalog.listCamps()).toMatchObject([{ name: 'Small' }]);
});

it('writes 20 camps of 240 KB in two requests', async () => {
  const catalog = createTestCatalog();
  const createSpy = jest.spyOn(Object.getPrototypeOf(catalog.firestore.batch()), 'create');

  await catalog.importRows(
    Array.from({ length: 20 }, (_, index) => createLargeCampRows(`Camp ${index}`, 120)).flat(),
  );

  const campBatches = createSpy.mock.contexts.filter(
    (_, index) => createSpy.mock.calls[index][0].parent.id === 'camps',
  );
  expect([campBatches.length, new Set(campBatches).size]).toEqual([20, 2]);
});
