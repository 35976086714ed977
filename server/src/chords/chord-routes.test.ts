import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../../test/support/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function insertGuitarShape(symbol, frets) {
  return server.database.query(
    `INSERT INTO chord_shapes (symbol, instrument, frets, fingers, base_fret)
     VALUES ($1, 'guitar', $2, '{0,1,3,4,0,0}', 4)`,
    [symbol, frets],
  );
}

test('a stored shape is served under an enharmonic symbol', async () => {
  await insertGuitarShape('C#m7', [-1, 1, 3, 3, 0, 0]);
  const response = await fetch(`${server.url}/api/chords/Dbm7`);
  expect((await response.json()).items).toContainEqual({
    symbol: 'C#m7',
    instrument: 'guitar',
    frets: [-1, 1, 3, 3, 0, 0],
    fingers: [0, 1, 3, 4, 0, 0],
    baseFret: 4,
  });
});

test('the table refuses a shape without six strings', async () => {
  await expect(insertGuitarShape('C', [0, 1, 0])).rejects.toThrow('chord_shapes_frets_check');
});
