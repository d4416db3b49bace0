import { buildAuthorizationHeaders } from "@/shared/api/client";

import { browserTokenStore } from "../browserTokenStore";

async function downloadToObjectUrl(url: string): Promise<string> {
  const headers = buildAuthorizationHeaders((await browserTokenStore.readToken()) ?? "");
  const response = await fetch(url, { headers });
  return URL.createObjectURL(await response.blob());
}

/**
 * A phone's player sends the Authorization header and a video element cannot. So a video element
 * that is given a `src` downloads it with the session token, then plays the downloaded copy.
 */
export function emulateVideoAuthorization(): void {
  HTMLVideoElement.prototype.setAttribute = function setAttribute(name, value) {
    if (name !== "src") return Element.prototype.setAttribute.call(this, name, value);
    downloadToObjectUrl(value).then(
      (objectUrl) => (this.src = objectUrl),
      () => this.dispatchEvent(new Event("error")),
    );
  };
}
