import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Returns the entry point's services and the open `database`. */
export function useServices() {
  return useContext(ServicesContext);
}
