export { TerminalsScreen } from './TerminalsScreen';
