import type { ReactNode } from 'react';
import type { TerminalDetail } from '@/contract/terminals';
import { useGetEditableTerminalQuery } from '@/src/api/terminals';
import { QueryScreen } from '@/src/components/common';

interface TerminalLoaderProps {
  terminalId: string;
  title: string;
  /** Renders the whole screen. */
  children: (terminal: TerminalDetail) => ReactNode;
}

/** Shows the loading or error state until a form has the terminal's current values. */
export function TerminalLoader({ terminalId, title, children }: TerminalLoaderProps) {
  const query = useGetEditableTerminalQuery({ params: { id: terminalId } });
  return (
    <QueryScreen title={title} query={query}>
      {children}
    </QueryScreen>
  );
}
