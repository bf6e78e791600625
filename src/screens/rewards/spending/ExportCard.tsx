import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import MenuRow from '../../../components/MenuRow';
import RowGroup from '../../../components/RowGroup';
import {useServices} from '../../../context/RuntimeContext';
import {usePalette} from '../../../context/theme';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useToday} from '../../../hooks/useToday';

function ExportRow({
  subject,
  subtitle,
  url,
}: {
  subject: string;
  subtitle: string;
  url: string;
}): ReactElement {
  const {media} = useServices();
  const palette = usePalette();
  const today = useToday();
  const [handleExport, isExporting] = useExclusiveAction(() =>
    media.shareDownload(url, {
      fileName: `cartpenny-${subject}-${today}.csv`,
      mimeType: 'text/csv',
    }),
  );
  return (
    <MenuRow
      icon="file-download"
      title={`Export ${subject}`}
      subtitle={subtitle}
      trailingElement={
        isExporting ? (
          <ActivityIndicator color={palette.link} aria-label="Exporting" />
        ) : undefined
      }
      onPress={handleExport}
    />
  );
}

export default function ExportCard(): ReactElement {
  const {spending} = useServices().api;
  return (
    <RowGroup title="For a spreadsheet">
      <ExportRow
        subject="receipts"
        subtitle="All your receipts, as CSV"
        url={spending.downloadReceipts.getUrl({})}
      />
      <ExportRow
        subject="items"
        subtitle="Every item on them, as CSV"
        url={spending.downloadLines.getUrl({})}
      />
    </RowGroup>
  );
}
