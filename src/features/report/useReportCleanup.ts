import { useEffect } from 'react';
import { deleteExpiredFiles } from '../../services/deleteExpiredFiles';
import { useServices } from '../../services/ServicesContext';

/** Deletes the expired reports of earlier launches. */
export function useReportCleanup() {
  const services = useServices();
  useEffect(() => {
    void deleteExpiredFiles(services, 'reports');
  }, [services]);
}
