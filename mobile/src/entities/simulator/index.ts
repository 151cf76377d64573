export type { SimConnection } from './model/simulatorStore';
export { useSimulator } from './model/useSimulator';
export { SimulatorProvider } from './ui/SimulatorProvider';
