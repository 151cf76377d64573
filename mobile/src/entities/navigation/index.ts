export * from './model/navigationQueries';
