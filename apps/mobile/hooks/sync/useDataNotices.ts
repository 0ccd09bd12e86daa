import { useQuery } from '@tanstack/react-query';
import type { DataNotice } from '@tjt/core/model/api';
import { useServices } from '../../context/ServicesContext';
import { readKeptNotices } from '../../services/server-info';
import { useServerInfo } from './useServerInfo';

/** The credits of the server's data. While it cannot be reached, they are those that it last named, if any. */
export function useDataNotices(): { serverNotices: DataNotice[] | null; isUnreachable: boolean } {
  const services = useServices();
  const info = useServerInfo();
  const kept = useQuery({ queryKey: ['kept-notices'], queryFn: () => readKeptNotices(services) });
  return { serverNotices: info.data?.notices ?? kept.data ?? null, isUnreachable: info.isError };
}
