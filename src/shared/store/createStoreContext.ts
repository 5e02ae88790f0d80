import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useRequiredContext } from './useRequiredContext';

/** Creates the context through which one zustand store reaches components, with its two hooks. */
export function createStoreContext<State>(name: string) {
  const Context = createContext<StoreApi<State> | null>(null);

  /** Returns the store without subscribing, for reads inside event handlers. */
  function useStoreApi(): StoreApi<State> {
    return useRequiredContext(Context, name);
  }

  /** Returns the selected value and re-renders when it changes. */
  function useSelector<Value>(selector: (state: State) => Value): Value {
    return useStore(useStoreApi(), selector);
  }

  return { Context, useStoreApi, useSelector };
}
