export * from './chart.ts';
export * from './pdf.ts';
