import writeExcelFile, {type Row} from 'write-excel-file/universal';

/** Writes with another library than the importer reads with. */
export async function createTestWorkbook(
  rowsBySheetName: Record<string, Row[]>,
) {
  const blob = await writeExcelFile(
    Object.entries(rowsBySheetName).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })),
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}
