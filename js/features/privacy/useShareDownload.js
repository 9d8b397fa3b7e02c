import {useMutation} from '@tanstack/react-query';
import {fetchProfile} from '../../api/accounts';
import {getToday} from '../../domain/calendarDates';
import {useServices} from '../../services/ServicesContext';
import {useSession} from '../../session/SessionContext';

/** Returns a mutation that sends the queued changes, downloads the API's `path`, and opens the share sheet. */
export function useShareDownload({path, extension, mimeType}) {
  const {exportFiles} = useServices();
  const {apiUrl, client, refreshData} = useSession();

  async function shareDownload() {
    await refreshData();
    // A download cannot refresh an expired access token, and this request does.
    await fetchProfile(client);
    const file = await exportFiles.downloadFile({
      url: apiUrl + path,
      headers: {Authorization: `Bearer ${client.getAccessToken()}`},
      fileName: `semblante-${getToday()}.${extension}`,
      mimeType,
    });
    try {
      await exportFiles.shareFile(file);
    } finally {
      exportFiles.removeFile(file);
    }
  }

  return useMutation({mutationFn: shareDownload});
}
