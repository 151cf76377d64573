import { execSync } from 'node:child_process';

import { beforeAll, describe, expect, it } from 'vitest';

import { readFms } from '../../test/support/planReaders.ts';

const REQUEST_LINES = [
  '\uFEFF{"dep":" egll","dest":"LFPG","aircraft":"a320"}',
  '',
  '{"dep":"EGL","dest":"LFPG","aircraft":"A320"}',
  'not JSON',
  '{"dep":"KDEN","dest":"KCOS","aircraft":"C172","rules":"vfr"}',
];

describe('npm run plan', () => {
  let replies;
  beforeAll(() => {
    const output = execSync('npm run -s plan', {
      input: REQUEST_LINES.join('\r\n'),
      encoding: 'utf8',
    });
    replies = output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  });

  it('exports the waypoints that it lists', () => {
    const { waypoints, files } = replies[0];
    expect(readFms(files.xplane).points.map(({ name }) => name)).toEqual(
      waypoints.map(({ ident }) => ident),
    );
  });

  it('answers invalid input with the message of the app', () => {
    expect(replies[1]).toEqual({ error: 'Enter a 4-letter ICAO' });
  });

  it('reports a malformed line', () => {
    expect(replies[2].error).toMatch(/JSON/);
  });

  it('plans VFR on direct legs by default', () => {
    expect(new Set(replies[3].waypoints.map(({ via }) => via))).toEqual(new Set([null]));
  });
});
