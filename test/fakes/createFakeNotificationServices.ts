import { FakeBackgroundFetcher } from "@dev/fakes/FakeBackgroundFetcher";
import { FakeNotificationPresenter } from "@dev/fakes/FakeNotificationPresenter";
import { FakePushGateway } from "@dev/fakes/FakePushGateway";

export function createFakeNotificationServices() {
  return {
    pushGateway: new FakePushGateway(),
    notificationPresenter: new FakeNotificationPresenter(),
    backgroundFetcher: new FakeBackgroundFetcher(),
  };
}
