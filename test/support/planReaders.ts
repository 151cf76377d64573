/** Strict readers of the simulators' formats. They share no code with the exporters. */
import assert from 'node:assert/strict';

import { DOMParser } from '@xmldom/xmldom';

function readPlnAngle(text: string) {
  const match = /^([NSEW])(\d+)° (\d+)' (\d+(?:\.\d+)?)"$/.exec(text.trim());
  assert(match, `Malformed angle ${text}`);
  const [degrees, minutes, seconds] = match.slice(2).map(Number);
  assert(minutes < 60 && seconds < 60, `Minutes or seconds out of range in ${text}`);
  return (degrees + minutes / 60 + seconds / 3600) * ('SW'.includes(match[1]) ? -1 : 1);
}

function readPlnPosition(text: string | undefined) {
  if (text === undefined) return {};
  const [lat, lon, altitude] = text.split(',');
  assert.match(altitude.trim(), /^[+-]\d{6}\.\d\d$/);
  return { lat: readPlnAngle(lat), lon: readPlnAngle(lon), altFt: Number(altitude) };
}

export function readPln(content: string) {
  const parser = new DOMParser({ errorHandler: (_level, message) => assert.fail(message) });
  const root = parser.parseFromString(content.replace(/^\uFEFF/, ''), 'text/xml').documentElement;
  assert.equal(root.tagName, 'SimBase.Document');
  const readText = (parent: Element, tagName: string) =>
    parent.getElementsByTagName(tagName)[0]?.textContent;
  return {
    dep: readText(root, 'DepartureID'),
    dest: readText(root, 'DestinationID'),
    depName: readText(root, 'DepartureName'),
    rules: readText(root, 'FPType'),
    cruiseFt: Number(readText(root, 'CruisingAlt')),
    majorVersion: Number(readText(root, 'AppVersionMajor')),
    points: Array.from(root.getElementsByTagName('ATCWaypoint'), (element) => ({
      name: readText(element, 'ICAOIdent'),
      type: readText(element, 'ATCWaypointType'),
      ...readPlnPosition(readText(element, 'WorldPosition')),
    })),
  };
}

export function readFms(content: string) {
  const lines = content
    .trim()
    .split(/\r?\n/)
    .map((line) => line.trim().split(/\s+/));
  assert.match(lines[0][0], /^[IA]$/);
  assert.equal(lines[1][0], '1100');
  assert.match(lines[2].join(' '), /^CYCLE \d{4}$/);
  const countIndex = lines.findIndex(([keyword]) => keyword === 'NUMENR');
  const header = Object.fromEntries(lines.slice(2, countIndex + 1));
  const rows = lines.slice(countIndex + 1);
  assert.equal(rows.length, Number(header.NUMENR), 'NUMENR differs from the row count');
  return {
    dep: header.ADEP ?? header.DEP,
    dest: header.ADES ?? header.DES,
    cycle: header.CYCLE,
    points: rows.map((fields) => {
      assert.equal(fields.length, 6);
      assert.match(fields[0], /^(1|2|3|11|28)$/);
      const [altFt, lat, lon] = fields.slice(3).map(Number);
      return { type: fields[0], name: fields[1], via: fields[2], altFt, lat, lon };
    }),
  };
}
