import { expect, test } from 'vitest';
import { describeContract } from './backends';

describeContract('chords', (getBackend) => {
  const listShapes = (symbol) => getBackend().guestApi.chords.listShapes(symbol);

  test('a guest gets guitar and piano shapes', async () => {
    const { items } = await listShapes('Am');
    expect(items[0]).toMatchObject({
      instrument: 'guitar',
      frets: [-1, 0, 2, 2, 1, 0],
      baseFret: 1,
    });
    expect(items.at(-1)).toEqual({ symbol: 'Am', instrument: 'piano', notes: ['A', 'C', 'E'] });
  });

  test('a symbol may hold a sharp and a slash', async () => {
    const { items } = await listShapes('D/F#');
    expect(items.at(-1).notes).toEqual(['F#', 'D', 'A']);
  });

  test.each(['Chorus', "%'", '\u0000', 'A'.repeat(5000)])(
    'text that is not a chord answers 404 (%#)',
    async (text) => {
      await expect(listShapes(text)).rejects.toMatchObject({ status: 404, code: 'not_found' });
    },
  );
});
