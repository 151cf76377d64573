export * from './ui/ExportSheet';
