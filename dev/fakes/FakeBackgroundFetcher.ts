import type { BackgroundFetcher } from "@/shared/services/notifications";

export class FakeBackgroundFetcher implements BackgroundFetcher {
  isEnabled = false;

  async enableFetch(): Promise<void> {
    this.isEnabled = true;
  }

  async disableFetch(): Promise<void> {
    this.isEnabled = false;
  }
}
