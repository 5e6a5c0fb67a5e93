import Mail from 'lucide-react-native/icons/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import { useExclusiveAction } from '../../ui/useExclusiveAction';
import type { Report } from './model/report';
import { emailReport, shareReport } from './sendReport';
import { useReportPdf } from './useReportPdf';

/** null until the phone has answered. */
function useIsMailAvailable(): boolean | null {
  const { mail } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  useEffect(() => {
    mail.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [mail]);
  return isAvailable;
}

function SendButtons({ uri, report, canEmail }: { uri: string; report: Report; canEmail: boolean }) {
  const services = useServices();
  const runExclusively = useExclusiveAction();
  return (
    <View className="flex-row gap-3">
      <Button
        label="Email"
        variant="tinted"
        glyph={Mail}
        isDisabled={!canEmail}
        onPress={() => runExclusively(() => emailReport(uri, report, services))}
        className="flex-1"
      />
      <Button
        label="Share"
        glyph={Share}
        onPress={() => runExclusively(() => shareReport(uri, services))}
        className="flex-1"
      />
    </View>
  );
}

function RetryRow({ onRetry }: { onRetry: () => void }) {
  return (
    <View className="flex-row items-center gap-3">
      <Text weight="medium" color="danger" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="flex-1">
        No PDF was made.
      </Text>
      <Button label="Retry" glyph={RotateCw} onPress={onRetry} className="flex-1" />
    </View>
  );
}

export function ReportActions({ report, fileName }: { report: Report; fileName: string }) {
  const isMailAvailable = useIsMailAvailable();
  const { result, retryPrint } = useReportPdf(report, fileName);
  return (
    <BottomBar>
      <View className="gap-2 pt-2">
        {result?.status === 'READY' && isMailAvailable === false && (
          <Text
            size="label"
            color="secondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="text-center"
          >
            No mail account is set up. Use Share instead.
          </Text>
        )}
        {result === null && (
          <Button label="Making the PDF…" variant="secondary" isBusy onPress={retryPrint} />
        )}
        {result?.status === 'READY' && (
          <SendButtons uri={result.uri} report={report} canEmail={isMailAvailable === true} />
        )}
        {result && result.status !== 'READY' && <RetryRow onRetry={retryPrint} />}
      </View>
    </BottomBar>
  );
}
