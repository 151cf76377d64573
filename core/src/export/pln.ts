import { escapeText } from 'entities/escape';
import XmlBuilder from 'fast-xml-builder';
import removeAccents from 'remove-accents';

import type { FlightPlan } from '../plan/index.ts';
import { listExportPoints, type ExportPoint } from './exportPoints.ts';
import { formatPlnPosition } from './plnPosition.ts';

/** Both simulators write a byte order mark and CRLF. */
const PROLOG = '\uFEFF<?xml version="1.0" encoding="UTF-8"?>\n';

/** Add-ons depend on this exact number. */
const APP_VERSION_BUILD = 282174;

// The builder's own escaping also covers quotes, which some readers need literally in a position.
const xmlBuilder = new XmlBuilder({
  format: true,
  indentBy: '    ',
  ignoreAttributes: false,
  processEntities: false,
  tagValueProcessor: (_, value) => escapeText(String(value)),
});

function formatDocument(root: object): string {
  return (PROLOG + xmlBuilder.build({ 'SimBase.Document': root })).replace(/\n/g, '\r\n');
}

/** A name outside ASCII is reported to stop MSFS 2020 from loading the plan. */
function convertToAscii(text: string): string {
  return removeAccents(text)
    .replace(/[^\x21-\x7E]+/g, ' ')
    .trim();
}

/** Points between the airports are `User` points, so they don't depend on the simulator's data. */
function createWaypointElement(type: 'Airport' | 'User', point: ExportPoint): object {
  return {
    '@_id': point.name,
    ATCWaypointType: type,
    WorldPosition: formatPlnPosition(point),
    ICAO: { ICAOIdent: point.name },
  };
}

export function formatPln2020(plan: FlightPlan): string {
  const { dep, enroute, dest } = listExportPoints(plan);
  return formatDocument({
    '@_Type': 'AceXML',
    '@_version': '1,0',
    Descr: 'AceXML Document',
    'FlightPlan.FlightPlan': {
      Title: `${dep.name} to ${dest.name}`,
      FPType: plan.rules,
      RouteType: 'Direct',
      CruisingAlt: plan.cruiseFt,
      DepartureID: dep.name,
      DepartureLLA: formatPlnPosition(dep),
      DestinationID: dest.name,
      DestinationLLA: formatPlnPosition(dest),
      Descr: `${dep.name} to ${dest.name}`,
      DepartureName: convertToAscii(plan.airports.dep.name),
      DestinationName: convertToAscii(plan.airports.dest.name),
      AppVersion: { AppVersionMajor: 11, AppVersionBuild: APP_VERSION_BUILD },
      ATCWaypoint: [
        createWaypointElement('Airport', dep),
        ...enroute.map((point) => createWaypointElement('User', point)),
        createWaypointElement('Airport', dest),
      ],
    },
  });
}

/** Unlike MSFS 2020, this layout does not list the airports as waypoints. */
export function formatPln2024(plan: FlightPlan): string {
  const { dep, enroute, dest } = listExportPoints(plan);
  return formatDocument({
    'FlightPlan.FlightPlan': {
      DepartureID: dep.name,
      DestinationID: dest.name,
      Title: `${dep.name} - ${dest.name}`,
      Descr: `Flight from ${dep.name} to ${dest.name}`,
      FPType: plan.rules,
      CruisingAlt: plan.cruiseFt.toFixed(3),
      AppVersion: { AppVersionMajor: 12, AppVersionMinor: 1, AppVersionBuild: APP_VERSION_BUILD },
      ATCWaypoint: enroute.map((point) => createWaypointElement('User', point)),
    },
  });
}
