import Mail from 'lucide-react-native/icons/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/tokens';
import type { Report } from './model/report';
import { emailReport, shareReport } from './sendReport';
import { useReportPdf } from './useReportPdf';

const MIN_BOTTOM_PADDING = 12;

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
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isSending = useRef(false);

  async function sendOnce(sendReport: () => Promise<void>) {
    if (isSending.current) return;
    isSending.current = true;
    await sendReport();
    isSending.current = false;
  }

  return (
    <View className="flex-row gap-3">
      <Button
        label="Email"
        variant="tinted"
        glyph={Mail}
        isDisabled={!canEmail}
        onPress={() => sendOnce(() => emailReport(uri, report, services))}
        className="flex-1"
      />
      <Button
        label="Share"
        glyph={Share}
        onPress={() => sendOnce(() => shareReport(uri, services))}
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
  const insets = useSafeAreaInsets();
  const isMailAvailable = useIsMailAvailable();
  const { result, retryPrint } = useReportPdf(report, fileName);
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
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
      {result === null && <Button label="Making the PDF…" variant="secondary" isBusy onPress={retryPrint} />}
      {result?.status === 'READY' && (
        <SendButtons uri={result.uri} report={report} canEmail={isMailAvailable === true} />
      )}
      {result && result.status !== 'READY' && <RetryRow onRetry={retryPrint} />}
    </View>
  );
}
