import {useApiUrl} from '../../api/ApiUrlContext';
import {useLinks} from '../../hooks/useLinks';
import {useLanguage} from '../../i18n/useLanguage';

/** Returns the function that opens one of the server's pages in the browser, in the app's language. */
export function useOpenLegalPage() {
  const apiUrl = useApiUrl();
  const language = useLanguage();
  const {openUrl} = useLinks();
  return (page: 'privacy' | 'account-deletion') =>
    openUrl(`${apiUrl}/${page}?language=${language}`);
}
