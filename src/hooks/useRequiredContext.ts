import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, providerName: string) {
  const value = useContext(context);
  if (value === null) throw new Error(`No ${providerName} is mounted above this component.`);
  return value;
}
