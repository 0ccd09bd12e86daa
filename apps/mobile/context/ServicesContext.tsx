import type { Clock } from '@tjt/core/time/clock';
import { createContext, use } from 'react';
import type { Services } from '../services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('ServicesContext is missing above this component');
  return services;
}

export function useClock(): Clock {
  return useServices().clock;
}
