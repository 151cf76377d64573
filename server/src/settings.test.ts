import { describe, expect, it } from 'vitest';

import { parseSettings } from './settings.ts';

const DATABASE_URL = 'postgres://127.0.0.1/thirty_west';

describe('parseSettings', () => {
  it('needs only DATABASE_URL, and listens on loopback by default', () => {
    expect(parseSettings({ DATABASE_URL })).toMatchObject({ HOST: '127.0.0.1', PORT: 8787 });
  });

  it('treats an empty variable as unset', () => {
    expect(parseSettings({ DATABASE_URL, PORT: '' }).PORT).toBe(8787);
  });

  it('removes the trailing slash of a base URL', () => {
    expect(parseSettings({ DATABASE_URL, GFS_URL: 'http://127.0.0.1/gfs/' }).GFS_URL).toBe(
      'http://127.0.0.1/gfs',
    );
  });

  it('names every invalid variable in one error', () => {
    expect(() => parseSettings({ PORT: 'http', NAT_TRACKS_URL: 'nat.json' })).toThrow(
      /DATABASE_URL.*PORT.*NAT_TRACKS_URL/s,
    );
  });
});
