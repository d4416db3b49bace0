import type { PushGateway, PushMessage, PushMessageHandler } from "@/shared/services/notifications";

/** Records its calls and fires messages on demand. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  isRegistered = false;
  private readonly handlers = new Set<PushMessageHandler>();

  register(token: string): void {
    this.registeredTokens.push(token);
    this.isRegistered = true;
  }

  unregister(): void {
    this.isRegistered = false;
  }

  onMessage(handler: PushMessageHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  fireMessage(message: PushMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}
