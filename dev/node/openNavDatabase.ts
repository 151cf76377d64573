import { createNavDatabase, type NavDatabase, type SqlQuery } from '@thirty-west/core/navdata';

import { openDatabaseCopy } from '../../navdata/src/openDatabaseCopy.ts';

function openBundledFile(fileName: string): SqlQuery {
  const selectRows = openDatabaseCopy(
    new URL(`../../mobile/assets/navdata/${fileName}`, import.meta.url),
  );
  return async (sql, params) => selectRows(sql, params);
}

let navDatabase: NavDatabase | undefined;

/** The app's bundled navigation data under Node. All callers in a process share one instance. */
export function openNavDatabase(): NavDatabase {
  navDatabase ??= createNavDatabase({
    airports: openBundledFile('airports.db'),
    airways: openBundledFile('airways.db'),
  });
  return navDatabase;
}
