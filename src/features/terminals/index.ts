export { TerminalDetailScreen } from './detail/TerminalDetailScreen';
export { StaffTerminalsScreen } from './staff/StaffTerminalsScreen';
export { TerminalEditorScreen } from './staff/TerminalEditorScreen';
export { TerminalNoticeScreen } from './staff/TerminalNoticeScreen';
export { TerminalsScreen } from './TerminalsScreen';
