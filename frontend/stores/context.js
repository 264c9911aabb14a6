import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);
export const StoresContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

/** Creates the selector hook for the store that createStores registers under storeName. */
export function createStoreHook(storeName) {
  return function useNamedStore(selector) {
    return useStore(useContext(StoresContext)[storeName], selector);
  };
}
