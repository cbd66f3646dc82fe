import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider, useSelector } from 'react-redux';
import type { Lane } from '../providers/lane';
import type { DataRuntime, Providers } from './create-data-runtime';
import type { AppState } from './create-store';

const RuntimeContext = createContext<DataRuntime | null>(null);

interface DataProviderProps {
  runtime: DataRuntime;
  children: ReactNode;
}

export function DataProvider({ runtime, children }: DataProviderProps): ReactElement {
  useEffect(() => runtime.start(), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>{children}</Provider>
    </RuntimeContext>
  );
}

export const useAppSelector = useSelector.withTypes<AppState>();

export function useRuntime(): DataRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('Data hooks require a DataProvider ancestor');
  return runtime;
}

export function useApiUrl(): string {
  return useRuntime().apiUrl;
}

export function useProviders(): Providers {
  return useRuntime().providers;
}

export function useCatchUp(): () => Promise<void> {
  return useRuntime().catchUp;
}

export function useLane(name: string): Lane {
  const { getLane } = useRuntime();
  return useMemo(() => getLane(name), [getLane, name]);
}
