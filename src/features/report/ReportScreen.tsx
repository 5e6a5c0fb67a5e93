import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useServices } from '../../services/ServicesContext';
import { usePreparedBy, useProfileName, useStorage } from '../../storage';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ToastHost } from '../../ui/toast';
import { createReportFileName } from './createReportFileName';
import { buildReport } from './model/buildReport';
import { ReportPreview } from './preview/ReportPreview';
import { ReportActions } from './ReportActions';

/** Built once, so that the preview and the PDF cannot differ. */
function useReportSnapshot() {
  const storage = useStorage();
  const { clock } = useServices();
  const profileName = useProfileName();
  const preparedBy = usePreparedBy();
  const [snapshot] = useState(() => {
    const preparedAt = clock.getCurrentDate();
    const { saleWorksheet } = storage.draft.getDraft();
    return {
      report: buildReport({
        planState: storage.getPlanState(),
        profileName,
        saleWorksheet,
        preparedBy,
        preparedAt,
      }),
      fileName: createReportFileName(profileName, preparedAt),
    };
  });
  return snapshot;
}

export function ReportScreen() {
  const navigation = useNavigation();
  const { report, fileName } = useReportSnapshot();
  return (
    // Measures the modal's own insets: an iOS sheet starts below the status bar, and an Android modal under it.
    <SafeAreaProvider>
      <Screen
        title="Report"
        actions={<Button label="Close" variant="plain" isCompact onPress={navigation.goBack} />}
      >
        <ReportPreview report={report} />
        <ReportActions report={report} fileName={fileName} />
      </Screen>
      <ToastHost />
    </SafeAreaProvider>
  );
}
