import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServerInfo } from '@tjt/core/model/api';
import { useServices } from '../../context/ServicesContext';
import { fetchServerInfo } from '../../services/server-info';

export function useServerInfo(): UseQueryResult<ServerInfo | null> {
  const services = useServices();
  return useQuery({ queryKey: ['server-info'], queryFn: () => fetchServerInfo(services) });
}
