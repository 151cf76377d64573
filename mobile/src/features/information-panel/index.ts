export { useInformationPanel } from './model/useInformationPanel';
export { InformationPanel, PANEL_HEIGHT_FRACTION } from './ui/InformationPanel';
