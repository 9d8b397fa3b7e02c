import {useMutation} from '@tanstack/react-query';
import {ApiError} from '../../api/ApiError';
import {MAX_IMPORT_BYTE_COUNT, parseDataExport} from '../../domain/parseDataExport';
import {createImportChanges, planImport} from '../../domain/planImport';
import {useServices} from '../../services/ServicesContext';
import {useSession, useSessionManager} from '../../session/SessionContext';

/** Returns two mutations: `preview` selects a file and plans its import, and `confirmation` saves the records. */
export function useDataImport() {
  const {documentPicker} = useServices();
  const {connectivity} = useSessionManager();
  const {userId, store, syncEngine} = useSession();

  /** Only a completed sync guarantees that the store has every id of the account. */
  async function planAfterSync(dataExport) {
    if (connectivity.getState().isOffline) {
      throw new ApiError({code: 'network', message: 'The device is offline.'});
    }
    await syncEngine.requestSync();
    const {error} = syncEngine.status.getState();
    if (error) {
      throw error;
    }
    return planImport(dataExport, {userId, store});
  }

  async function previewFile() {
    const file = await documentPicker.selectTextFile({maxByteCount: MAX_IMPORT_BYTE_COUNT});
    if (!file) {
      return null;
    }
    const dataExport = parseDataExport(file.text);
    return {fileName: file.name, dataExport, plan: await planAfterSync(dataExport)};
  }

  /** Plans again, because another device may have imported the same file since the preview. */
  async function importRecords(dataExport) {
    await store.saveRecords(await createImportChanges(await planAfterSync(dataExport)));
  }

  const preview = useMutation({mutationFn: previewFile});
  const confirmation = useMutation({mutationFn: importRecords});
  return {preview, confirmation};
}
