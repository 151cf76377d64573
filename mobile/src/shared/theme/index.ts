export * from './palette';
export * from './ThemeScope';
export * from './tokens';
export * from './useAppFonts';
export * from './useColors';
