import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Refreshes a trip on opening, quietly, and whenever the traveller asks. */
export function useRefresh(tripId: string): { isRefreshing: boolean; refresh(): void } {
  const { sync } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => void sync.refresh(tripId), [sync, tripId]);

  const refresh = (): void => {
    setIsRefreshing(true);
    void sync.refresh(tripId).then(() => setIsRefreshing(false));
  };
  return { isRefreshing, refresh };
}
