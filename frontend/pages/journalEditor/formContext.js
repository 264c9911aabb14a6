import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const FormStoreContext = createContext(null);

/** Each part of the editor selects only what it shows, so a keystroke renders only its field. */
export function useFormStore(selector) {
  return useStore(useContext(FormStoreContext), selector);
}
