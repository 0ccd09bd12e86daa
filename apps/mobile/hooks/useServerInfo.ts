import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerInfo } from '@tjt/core/model/api';
import { useServices } from '../context/ServicesContext';

export function useServerInfo(): UseQueryResult<ServerInfo | null> {
  const { api } = useServices();
  return useQuery({ queryKey: ['server-info'], queryFn: () => api.getServerInfo() });
}
