import { createContext } from 'react';

export const AppServicesContext = createContext(null);
export const KitchenServicesContext = createContext(null);
