import { createContext, use } from 'react';
import type { AppStores } from '../../stores/appStores';

export const StoresContext = createContext<AppStores | undefined>(undefined);

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('A screen was rendered outside the app');
  return stores;
}
