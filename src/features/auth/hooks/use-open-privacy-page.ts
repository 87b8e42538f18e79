import { useServices } from '../../../services';

export function useOpenPrivacyPage(): () => void {
  const { apiUrl, browser, reportError } = useServices();
  return () => void browser.openPage(`${apiUrl}/privacy`).catch(reportError);
}
