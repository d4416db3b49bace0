import type { ChangeFrame, PushFrame, ReadFrame, ReadyFrame } from "./schema.generated";

/** A message from the server's `/ws` endpoint. */
export type ServerFrame = ReadyFrame | ChangeFrame | PushFrame | ReadFrame;
