export * from './ui/PasteResultNotice';
export * from './ui/PasteTracksSheet';
export * from './ui/RemovePastedTracksButton';
