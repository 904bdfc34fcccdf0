export { useContracts } from './api';
export { GiveBackPreview } from './components/GiveBackPreview';
export { useDryRun } from './hooks/useDryRun';
export { useGiveBack } from './hooks/useGiveBack';
