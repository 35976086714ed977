import { createContext, use } from 'react';
import type { Api } from './api/api';
import type { Realtime } from './realtime/realtime';
import type { SessionManager } from './session/session-manager';

/** The parts that an entry point hands to the app. */
export interface Services {
  api: Api;
  realtime: Realtime;
  session: SessionManager;
  /** The origin of links that users share, without a trailing slash. */
  publicUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext.');
  return services;
}
