import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";

import { createApiClient } from "@/shared/api/client";
import { createQueryClient } from "@/shared/api/queryClient";
import { ApiClientContext } from "@/shared/api/useApiClient";
import { useServices } from "@/shared/services/useServices";

interface SignedOutProvidersProps {
  children: ReactNode;
}

export function SignedOutProviders({ children }: SignedOutProvidersProps): ReactElement {
  const { apiUrl, crashReporter } = useServices();
  const [apiClient] = useState(() => createApiClient({ apiUrl }));
  const [queryClient] = useState(() =>
    createQueryClient({ onUnexpectedError: crashReporter.reportError }),
  );

  return (
    <ApiClientContext value={apiClient}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiClientContext>
  );
}
