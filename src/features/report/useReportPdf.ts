import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { hideToast, showToast } from '../../ui/toast';
import type { Report } from './model/report';
import { printReport, type PrintResult } from './printReport';

const FAILURE_MESSAGES = {
  FAILED: 'The PDF couldn’t be made. Check your phone’s free space, then tap Retry.',
  TIMED_OUT: 'The PDF is taking too long. Tap Retry to start again.',
};

/** Prints `report` on mount and on each retry. `result` is null while it prints. */
export function useReportPdf(report: Report, fileName: string) {
  const services = useServices();
  const [result, setResult] = useState<PrintResult | null>(null);
  const isPrinting = result === null;

  useEffect(() => {
    if (!isPrinting) return;
    let isMounted = true;
    void printReport(report, fileName, services).then((printResult) => {
      if (!isMounted) return;
      setResult(printResult);
      if (printResult.status !== 'READY') showToast('error', FAILURE_MESSAGES[printResult.status]);
    });
    return () => {
      isMounted = false;
    };
  }, [isPrinting, report, fileName, services]);

  function retryPrint() {
    hideToast();
    setResult(null);
  }

  return { result, retryPrint };
}
