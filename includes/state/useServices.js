import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useLibrary = selector => useStore(useServices().library.store, selector);
export const useSetting = name => useLibrary(state => state.settings[name]);
export const useVoices = selector => useStore(useServices().voices.store, selector);
