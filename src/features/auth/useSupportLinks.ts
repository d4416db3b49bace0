import { useOpenUrl } from "@/shared/services/useOpenUrl";
import { useServices } from "@/shared/services/useServices";

interface SupportLinks {
  supportEmail: string;
  openPrivacyPolicy: () => void;
  contactSupport: () => void;
}

export function useSupportLinks(): SupportLinks {
  const { privacyPolicyUrl, supportEmail } = useServices();
  const openUrl = useOpenUrl();

  return {
    supportEmail,
    openPrivacyPolicy: () => openUrl(privacyPolicyUrl),
    contactSupport: () => openUrl(`mailto:${supportEmail}`),
  };
}
